import { fill, oval, type Pen } from '../../pen';

type Ink = string | CanvasGradient;
type Box = readonly [left: number, top: number, width: number, height: number];

function withStops(gradient: CanvasGradient, colours: string[]): CanvasGradient {
  colours.forEach((colour, index) => gradient.addColorStop(index / (colours.length - 1), colour));
  return gradient;
}

export const linear = (pen: Pen, line: Box, colours: string[]) =>
  withStops(pen.createLinearGradient(line[0], line[1], line[0] + line[2], line[1] + line[3]), colours);

export const radial = (pen: Pen, [x, y, radius]: readonly number[], colours: string[]) =>
  withStops(pen.createRadialGradient(x, y, 0, x, y, radius), colours);

export function box(pen: Pen, ink: Ink, place: Box): void {
  pen.fillStyle = ink;
  pen.fillRect(...place);
}

export const disc = (pen: Pen, ink: Ink, [x, y, across, down = across]: readonly number[]) =>
  fill(pen, ink, oval(x, y, across, down));

/** Centred on the place. */
export function write(pen: Pen, colour: string, words: string, [x, y, size]: readonly number[]): void {
  pen.fillStyle = colour;
  pen.font = `bold ${size}px sans-serif`;
  pen.textAlign = 'center';
  pen.textBaseline = 'middle';
  pen.fillText(words, x, y);
}
