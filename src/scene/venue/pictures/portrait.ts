import { fill, stroke, type Pen } from '../../pen';
import { disc, linear } from './brush';

export const SKIN = '#f6cfb2';
export const HAIR = '#2a1b1c';

/** An invented face and neck, centred on x = 0 in a picture 288 px tall. Hair or a helmet goes over it. */
export function drawFace(pen: Pen): void {
  fill(pen, '#dfab8e', 'M-19 170h38v42q-19 26-38 0z');
  for (const side of [-1, 1]) disc(pen, '#e9b89b', [side * 49, 126, 7, 13]);
  const skin = linear(pen, [-50, 0, 100, 0], ['#ffe2cb', SKIN, '#e7b499']);
  fill(pen, skin, 'M-49 100c0-62 98-62 98 0c1 48-18 84-49 89c-31-5-50-41-49-89z');
  for (const side of [-1, 1]) {
    const x = side * 21;
    disc(pen, '#f0908a38', [side * 30, 146, 12, 7]);
    disc(pen, '#fff', [x, 123, 10, 5.5]);
    disc(pen, '#38221c', [x, 122.5, 5.4]);
    disc(pen, '#fff', [x - 2, 120.5, 1.5]);
    stroke(pen, HAIR, 2.4, `M${x - 11} 123q11-11 22 0`);
    stroke(pen, '#4a322c', 2.8, `M${side * 10} 108q${side * 13}-6 ${side * 25} 0`);
  }
  stroke(pen, '#cf9678', 2, 'M3 134l2 11q-4 4-9 1');
}
