// The colours of LOOK.md. The screens share them with the 3D page, which paints the shared image.

export const LIGHT = {
  paper: '#ffffff',
  wash: '#f1f5fd',
  tint: '#dbe5fb',
  hairline: '#c5d2ee',
  ink: '#0b1b42',
  inkSoft: '#4c5c85',
  cobalt: '#1442d6',
  onCobalt: '#ffffff',
  marker: '#d1350f',
  danger: '#b3122c',
  caution: '#7a5200',
  scrim: '#08163380',
};

export type Tone = keyof typeof LIGHT;
export type Palette = Record<Tone, string>;

export const DARK: Palette = {
  paper: '#081633',
  wash: '#0f2248',
  tint: '#1b356b',
  hairline: '#2a457f',
  ink: '#f1f5ff',
  inkSoft: '#a8b9e0',
  cobalt: '#8fb2ff',
  onCobalt: '#081633',
  marker: '#ff9270',
  danger: '#ff9aa8',
  caution: '#ffd479',
  scrim: '#02071599',
};
