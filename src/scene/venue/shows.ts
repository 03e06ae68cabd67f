import type { Colour, Venue } from '../../domain/venue/model';
import type { Rgb } from './colour';

/** The design of an invented show. */
export interface Show {
  /** The two colours of its beams and graphics. */
  lights: [Colour, Colour];
  /** The ground of its screens, from the middle out. */
  ground: Colour[];
  /** The light that the stage throws back on the house. */
  spill: Rgb;
  /** How many sides the backdrop's figure has. */
  sides: number;
}

const SHOWS: Show[] = [
  {
    lights: ['#ff4dbf', '#40b3ff'],
    ground: ['#e0449f', '#4d1cae', '#151a78', '#090b33'],
    spill: [0.7, 0.46, 0.74],
    sides: 4,
  },
  {
    lights: ['#ffb03d', '#4f8dff'],
    ground: ['#ffb347', '#b8402e', '#2c1a66', '#0a0c30'],
    spill: [0.5, 0.46, 0.86],
    sides: 48,
  },
  {
    lights: ['#2fe6d0', '#9a66ff'],
    ground: ['#39e0d0', '#1466b8', '#1b1f7a', '#070b30'],
    spill: [0.32, 0.62, 0.74],
    sides: 6,
  },
  {
    lights: ['#ff4a55', '#ffd27a'],
    ground: ['#ff7a59', '#b3164f', '#40104f', '#14082b'],
    spill: [0.9, 0.48, 0.42],
    sides: 3,
  },
  {
    lights: ['#cfe6ff', '#3d7bff'],
    ground: ['#8fd0ff', '#2757e0', '#141c80', '#070a2e'],
    spill: [0.48, 0.58, 0.8],
    sides: 8,
  },
];

/** Each venue always has the same show, so that two seats in it compare fairly. */
export const showAt = ({ id }: Venue): Show =>
  SHOWS[[...id].reduce((sum, letter) => (31 * sum + letter.charCodeAt(0)) % 9973, 0) % SHOWS.length];
