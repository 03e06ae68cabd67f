import type { Colour } from '../../domain/venue/model';

export type Rgb = readonly [red: number, green: number, blue: number];

/** `0xrrggbb`, in sRGB. */
export type Hex = number;

export const hexOf = (colour: Colour): Hex => parseInt(colour.slice(1), 16);

export function rgbOf(colour: Colour): Rgb {
  const value = hexOf(colour);
  return [(value >> 16) / 255, ((value >> 8) & 255) / 255, (value & 255) / 255];
}

export const tinted = (colour: Rgb, by: number): Rgb => [colour[0] * by, colour[1] * by, colour[2] * by];
