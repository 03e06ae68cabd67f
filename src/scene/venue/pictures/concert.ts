import { times } from 'remeda';
import { fill, stroke, type Pen } from '../../pen';
import { chanceOf } from '../chance';
import type { Show } from '../shows';
import { box, disc, linear, radial } from './brush';
import { drawFace, HAIR, SKIN } from './portrait';

function drawSparks(pen: Pen, width: number, count: number, largest: number): void {
  for (let index = 0; index < count; index++) {
    disc(pen, '#ffffff40', [
      width * chanceOf(index, 1),
      288 * chanceOf(index, 2),
      largest * (0.3 + chanceOf(index, 3)),
    ]);
  }
}

export function drawSinger(pen: Pen, { ground }: Show): void {
  box(pen, radial(pen, [256, 120, 440], ground), [0, 0, 512, 288]);
  drawSparks(pen, 512, 26, 13);
  pen.translate(256, 0);
  const hair = 'M-62 110c-10-104 134-104 124 0q6 44-8 76q-54 12-108 0q-14-32-8-76z';
  stroke(pen, '#bff1ff', 5, hair);
  fill(pen, HAIR, hair);
  const jacket = linear(pen, [-110, 0, 220, 0], ['#ffffff', '#f1ecff', '#b9b4ec']);
  fill(pen, jacket, 'M-116 288q4-58 42-68l54-18h40l54 18q38 10 42 68z');
  fill(pen, '#23204a', 'M-26 204h52l-14 84h-24z');
  stroke(pen, '#e6b84c', 5, 'M-29 206l-16 30l29 52M29 206l16 30l-29 52M-92 232l32-13M92 232l-32-13');
  drawFace(pen);
  fill(pen, '#8f2c3a', 'M-14 159q14 3 28 0q-3 17-14 17t-14-17z');
  fill(pen, '#fff', 'M-12 160q12 3 24 0l-2 5h-20z');
  fill(
    pen,
    HAIR,
    'M-55 128c-16-112 126-112 110 0q-8-22-17-38l-3 13q-14-10-22-28q-10 22-30 29l2-15q-24 12-40 39z',
  );
  stroke(pen, '#7a5560', 3, 'M-36 64q14-16 34-17M12 48q16 3 26 16');
  stroke(pen, '#15151c', 12, 'M22 194l28 50');
  disc(pen, radial(pen, [13, 182, 16], ['#f4f6ff', '#5c6075']), [17, 186, 12]);
  stroke(pen, '#dcd8f6', 36, 'M62 256l22 40');
  stroke(pen, SKIN, 27, 'M38 220l9 17');
  stroke(pen, '#d7a183', 1.5, 'M27 222l16-8M31 230l16-8M35 238l16-8');
}

export function drawBackdrop(pen: Pen, { ground, lights, sides }: Show): void {
  const middle = [512, 180, 520];
  box(pen, radial(pen, middle, ground), [0, 0, 1024, 416]);
  const toward = (turn: number, radius: number) =>
    `${512 + radius * Math.sin(2 * Math.PI * turn)} ${180 - radius * Math.cos(2 * Math.PI * turn)}`;
  const rays = times(28, (ray) => `M512 180L${toward(ray / 28, 600)}L${toward((ray + 0.35) / 28, 600)}z`);
  fill(pen, radial(pen, middle, ['#ffffff50', `${lights[1]}40`, `${lights[1]}08`]), rays.join(''));
  [62, 118, 196, 296, 420].forEach((radius, index) => {
    const figure = `M${times(sides, (corner) => toward(corner / sides, radius)).join('L')}z`;
    stroke(pen, `${lights[index % 2]}70`, 12, figure);
    stroke(pen, '#ffffffc0', 3, figure);
  });
  disc(pen, radial(pen, [512, 180, 70], ['#ffffff', '#ffffff66', '#ffffff00']), [512, 180, 70]);
  drawSparks(pen, 1024, 90, 3);
  // Performers stand against the foot of this picture, and show best on a dark ground.
  box(pen, linear(pen, [0, 260, 0, 156], ['#0b0a2e00', '#0b0a2eb0', '#0b0a2ef0']), [0, 260, 1024, 156]);
}

export function drawEqualiser(pen: Pen, { lights }: Show): void {
  box(pen, '#0d0c2c', [0, 0, 512, 288]);
  const bars = linear(pen, [0, 30, 0, 228], [...lights, lights[0]]);
  for (let bar = 0; bar < 32; bar++) {
    const height = 30 + 190 * chanceOf(bar) * Math.sin(((bar + 0.5) * Math.PI) / 32);
    box(pen, bars, [bar * 16 + 3, 144 - height / 2, 10, height]);
  }
}
