import { MathUtils } from 'three';
import { between3 } from '../../domain/geometry/vector';
import type { Rgb } from './colour';

/** Lights multiply sRGB colours directly: the scene is lit by eye, with no tone mapping to pay for. */
export interface Mood {
  /** Ambient light on what faces up, and on what faces down. */
  above: Rgb;
  below: Rgb;
  /** The sun, or indoors and at night the lamps overhead. */
  key: Rgb;
  /** Light that comes back from the stage or the field, and fades with distance from it. */
  spill: Rgb;
  haze: Rgb;
  /** The distance at which haze has taken half of a colour. */
  hazeM: number;
  zenith: Rgb;
  horizon: Rgb;
  cloud: Rgb;
  /** 0 in daylight or with the house lights up, 1 when penlights and beams show in full. */
  darkness: number;
}

const NIGHT_SKY = {
  zenith: [0.02, 0.035, 0.1],
  horizon: [0.12, 0.14, 0.26],
  cloud: [0.14, 0.15, 0.24],
} as const;
const DUSK_SKY = {
  zenith: [0.09, 0.18, 0.47],
  horizon: [1, 0.67, 0.55],
  cloud: [0.4, 0.33, 0.56],
} as const;

const DAY: Mood = {
  above: [0.65, 0.68, 0.77],
  below: [0.56, 0.57, 0.56],
  key: [0.48, 0.41, 0.28],
  spill: [0.06, 0.07, 0.05],
  haze: [0.76, 0.85, 0.94],
  hazeM: 1700,
  zenith: [0.2, 0.45, 0.85],
  horizon: [0.76, 0.87, 0.97],
  cloud: [1, 1, 1],
  darkness: 0,
};

const LOW_SUN: Mood = {
  above: [0.66, 0.66, 0.76],
  below: [0.52, 0.49, 0.5],
  key: [0.66, 0.43, 0.16],
  spill: [0.14, 0.14, 0.11],
  haze: [0.92, 0.79, 0.68],
  hazeM: 1600,
  zenith: [0.25, 0.42, 0.73],
  horizon: [1, 0.81, 0.6],
  cloud: [1, 0.86, 0.76],
  darkness: 0.1,
};

const FLOODLIT_NIGHT: Mood = {
  above: [0.55, 0.57, 0.64],
  below: [0.33, 0.36, 0.42],
  key: [0.14, 0.14, 0.13],
  spill: [0.5, 0.5, 0.44],
  haze: [0.12, 0.14, 0.24],
  hazeM: 900,
  ...NIGHT_SKY,
  darkness: 0.7,
};

const FLOODLIT_DUSK: Mood = {
  ...FLOODLIT_NIGHT,
  above: [0.62, 0.6, 0.69],
  below: [0.42, 0.39, 0.45],
  haze: [0.45, 0.36, 0.45],
  ...DUSK_SKY,
  darkness: 0.5,
};

export const HOUSE_LIGHTS: Mood = {
  ...DAY,
  above: [0.8, 0.81, 0.83],
  below: [0.8, 0.8, 0.82],
  key: [0.16, 0.155, 0.14],
  spill: [0.16, 0.16, 0.15],
  haze: [0.7, 0.75, 0.82],
  hazeM: 2400,
};

/** Laid over a sky's mood where a roof has open sides or a glass wall: the key light is then the sun's. */
export const LAMPS_UNDER_ROOF: Partial<Mood> = {
  above: [0.92, 0.92, 0.93],
  below: [0.74, 0.74, 0.77],
  spill: HOUSE_LIGHTS.spill,
};

export const SHOW: Mood = {
  above: [0.27, 0.27, 0.38],
  below: [0.16, 0.16, 0.24],
  key: [0.04, 0.05, 0.08],
  spill: [0.4, 0.4, 0.4],
  haze: [0.06, 0.06, 0.2],
  hazeM: 420,
  ...NIGHT_SKY,
  darkness: 1,
};

const SHOW_AT_DUSK: Mood = {
  ...SHOW,
  above: [0.34, 0.33, 0.48],
  below: [0.17, 0.16, 0.28],
  haze: [0.2, 0.17, 0.34],
  hazeM: 700,
  ...DUSK_SKY,
  darkness: 0.85,
};

/** Open-air moods by the sun's height, lowest first. */
export const SKIES: Record<'game' | 'concert', [altitudeDeg: number, mood: Mood][]> = {
  game: [
    [-10, FLOODLIT_NIGHT],
    [-2, FLOODLIT_DUSK],
    [5, LOW_SUN],
    [22, DAY],
  ],
  concert: [
    [-10, SHOW],
    [-2, SHOW_AT_DUSK],
    [5, LOW_SUN],
    [22, DAY],
  ],
};

export function blendMoods(from: Mood, to: Mood, share: number): Mood {
  const colour = (name: Exclude<keyof Mood, 'hazeM' | 'darkness'>) => between3(from[name], to[name], share);
  return {
    above: colour('above'),
    below: colour('below'),
    key: colour('key'),
    spill: colour('spill'),
    haze: colour('haze'),
    hazeM: MathUtils.lerp(from.hazeM, to.hazeM, share),
    zenith: colour('zenith'),
    horizon: colour('horizon'),
    cloud: colour('cloud'),
    darkness: MathUtils.lerp(from.darkness, to.darkness, share),
  };
}
