import { linear, oval, shape, stroke, type Context } from './brush';

export const SKIN = '#f6cfb2';
export const HAIR = '#2a1b1c';

/** An invented face and neck, centred on x = 0 in a picture 288 px tall. Hair or a helmet goes over it. */
export function drawFace(context: Context): void {
  shape(context, '#dfab8e', 'M-19 170h38v42q-19 26-38 0z');
  for (const side of [-1, 1]) oval(context, '#e9b89b', [side * 49, 126, 7, 13]);
  const skin = linear(context, [-50, 0, 100, 0], ['#ffe2cb', SKIN, '#e7b499']);
  shape(context, skin, 'M-49 100c0-62 98-62 98 0c1 48-18 84-49 89c-31-5-50-41-49-89z');
  for (const side of [-1, 1]) {
    const x = side * 21;
    oval(context, '#f0908a38', [side * 30, 146, 12, 7]);
    oval(context, '#fff', [x, 123, 10, 5.5]);
    oval(context, '#38221c', [x, 122.5, 5.4]);
    oval(context, '#fff', [x - 2, 120.5, 1.5]);
    stroke(context, HAIR, 2.4, `M${x - 11} 123q11-11 22 0`);
    stroke(context, '#4a322c', 2.8, `M${side * 10} 108q${side * 13}-6 ${side * 25} 0`);
  }
  stroke(context, '#cf9678', 2, 'M3 134l2 11q-4 4-9 1');
}
