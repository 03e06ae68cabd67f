import { randomLcg } from 'd3-random';
import { CanvasTexture, LinearMipmapNearestFilter } from 'three';
import { createPen, fill, oval, stroke, type Pen } from '../pen';

/** Draws something and its mirror image about a vertical line. */
function bothSides(pen: Pen, middle: number, draw: () => void) {
  for (const side of [1, -1]) {
    pen.save();
    pen.transform(side, 0, 0, 1, middle, 0);
    draw();
    pen.restore();
  }
}

/** Drawn in millimetres from the middle of the hairline: a cell wraps 470 mm round and 200 mm down. */
function face(pen: Pen, { singing, madeUp }: { singing: boolean; madeUp: boolean }) {
  pen.transform(100 / 470, 0, 0, 100 / 200, 50, 0);
  bothSides(pen, 0, () => {
    for (let ring = 1; ring <= 5; ring++)
      fill(pen, madeUp ? '#f0506410' : '#d8604808', oval(46, 124, 5 * ring, 3.4 * ring));
    fill(pen, '#70382818', oval(33, 88, 20, 11));
    const eye = 'M18 95Q23 85 34 85Q44 85 49 93Q43 101 33 101Q24 101 18 95';
    fill(pen, '#f6f1ee', eye);
    fill(pen, '#38221a', oval(32.5, 92.5, 7.6, 8));
    fill(pen, '#0e0908', oval(32.5, 92.5, 4, 4.2));
    fill(pen, '#ffffff', oval(35, 89.5, 1.8, 1.8));
    stroke(pen, '#1c1210', madeUp ? 3.4 : 2.4, 'M18 94Q23 85 34 85Q44 85 51 93');
    stroke(pen, '#2e1e18d8', madeUp ? 3 : 4.6, 'M16 73Q34 66 53 73');
    stroke(pen, '#8a4a3420', 4, 'M9 100Q8 116 13 128');
    fill(pen, '#6e342478', oval(7, 134, 4, 2));
  });
  const lips = madeUp ? '#d4485c' : '#b8665e';
  if (singing) {
    const mouth = 'M-22 152Q0 155 22 152Q15 172 0 172Q-15 172 -22 152';
    fill(pen, '#5c1a20', mouth);
    fill(pen, '#fbf7f2', 'M-20 153Q0 155 20 153L16 160Q0 162 -16 160');
    stroke(pen, lips, 3.2, mouth);
  } else {
    fill(pen, lips, 'M-21 155Q-7 151 0 154Q7 151 21 155Q11 167 0 167Q-11 167 -21 155');
    stroke(pen, '#5e2824', 1.6, 'M-23 154Q0 163 23 154');
  }
}

function strands(pen: Pen) {
  const random = randomLcg(1);
  for (let strand = 0; strand < 520; strand++) {
    const [x, y, sway] = [100 * random(), 110 * random() - 30, 3 * random() - 1.5];
    const colour = strand % 3 === 0 ? '#c8a88c1a' : '#00000038';
    stroke(pen, colour, 0.2 + 0.5 * random(), `M${x} ${y}q${sway} 25 ${sway / 2} ${30 + 40 * random()}`);
  }
}

function folds(pen: Pen) {
  const random = randomLcg(2);
  for (let fold = 0; fold < 14; fold++) {
    const crease = `M${7 * fold + 4 * random()} ${35 + 30 * random()}q${8 * random() - 4} 20 ${10 * random() - 5} 45`;
    for (const width of [1, 2.5, 4.5]) stroke(pen, '#0a0c2009', width, crease);
  }
}

// On a shirt, the middle of the chest is at x = 25 and the spine at x = 75.
const CHEST = 25;
const SPINE = 75;

function plain(pen: Pen) {
  folds(pen);
  stroke(pen, '#00000038', 1, 'M0 5H100');
  fill(pen, '#00000018', 'M0 0H100V5H0');
}

function lettering(pen: Pen, text: string, x: number, y: number, size: number) {
  pen.save();
  pen.transform(0.72, 0, 0, 1, x, y);
  pen.font = `900 ${size}px sans-serif`;
  pen.textAlign = 'center';
  pen.lineWidth = size / 9;
  pen.strokeStyle = '#f4f4f0';
  pen.strokeText(text, 0, 0);
  pen.fillStyle = '#181a24';
  pen.fillText(text, 0, 0);
  pen.restore();
}

function jersey(pen: Pen, number: string, pinstriped = false) {
  folds(pen);
  if (pinstriped) for (let x = 1; x < 100; x += 3) stroke(pen, '#14162460', 0.3, `M${x} 0V100`);
  stroke(pen, '#181a24', 2.4, 'M0 3H100');
  stroke(pen, '#181a24c0', 0.5, `M${CHEST - 1} 3V100M${CHEST + 1} 3V100`);
  lettering(pen, number, SPINE, 72, 28);
  lettering(pen, number, CHEST + 7, 66, 12);
}

/** Each fills a square 100 units across, laid over the colour of whatever wears it. */
const PRINTS = {
  blank: () => {},
  strands,
  folds,
  plain,
  calm: (pen) => face(pen, { singing: false, madeUp: false }),
  smiling: (pen) => face(pen, { singing: false, madeUp: true }),
  shouting: (pen) => face(pen, { singing: true, madeUp: false }),
  singing: (pen) => face(pen, { singing: true, madeUp: true }),
  striped(pen) {
    plain(pen);
    for (let y = 30; y < 100; y += 7) stroke(pen, '#f2f0eab0', 2.4, `M0 ${y}H100`);
  },
  hooded(pen) {
    plain(pen);
    bothSides(pen, SPINE, () => {
      fill(pen, '#00000030', 'M0 0H20Q16 48 0 56');
      fill(pen, '#ffffff20', 'M0 0H19Q15 42 0 50');
    });
    bothSides(pen, CHEST, () => stroke(pen, '#f2f0ea', 0.6, 'M4 12L3 55'));
  },
  jersey: (pen) => jersey(pen, '7'),
  jerseyTens: (pen) => jersey(pen, '24'),
  pinstripes: (pen) => jersey(pen, '51', true),
  braided(pen) {
    folds(pen);
    const random = randomLcg(3);
    for (let sequin = 0; sequin < 260; sequin++)
      fill(pen, '#ffffff90', oval(100 * random(), 100 * random(), 0.25, 0.4));
    bothSides(pen, CHEST, () => {
      fill(pen, '#fbfaf6', 'M0 0H11L5 40L0 62');
      fill(pen, '#1a1626', 'M11 0L15 24L9 36L10 42L0 66V62L5 38ZM0 22L4 16V32L0 26');
      stroke(pen, '#f2cc66', 0.9, 'M15 22L9 36L10 42L0 66V100M2 70H8M2 77H8M2 84H8M16 20H25');
    });
    stroke(pen, '#f2cc66', 3, 'M0 97H100');
  },
} satisfies Record<string, (pen: Pen) => void>;
export type Print = keyof typeof PRINTS;

const COLUMNS = 4;
const CELL_PX = 256;
/** Keeps one print from bleeding into the next in the smaller mipmaps. */
const GUTTER_PX = 6;
const SHEET_PX = COLUMNS * CELL_PX;

/** The side of a print, in texture coordinates. */
export const PRINT_SIZE = (CELL_PX - 2 * GUTTER_PX) / SHEET_PX;

const NAMES = Object.keys(PRINTS) as Print[];

/** The bottom left of a print, in texture coordinates. */
export function printCorner(print: Print): [u: number, v: number] {
  const index = NAMES.indexOf(print);
  const gutter = GUTTER_PX / SHEET_PX;
  return [(index % COLUMNS) / COLUMNS + gutter, Math.floor(index / COLUMNS) / COLUMNS + gutter];
}

export function createPrintSheet(): CanvasTexture {
  const density = window.devicePixelRatio > 1.5 ? 2 : 1;
  const pen = createPen({ widthPx: density * SHEET_PX, heightPx: density * SHEET_PX });
  pen.scale(density, density);
  pen.lineCap = pen.lineJoin = 'round';
  const scale = (PRINT_SIZE * SHEET_PX) / 100;
  for (const print of NAMES) {
    const [u, v] = printCorner(print);
    pen.save();
    pen.transform(scale, 0, 0, scale, u * SHEET_PX, (1 - v - PRINT_SIZE) * SHEET_PX);
    pen.clip(new Path2D('M-1 -1H101V101H-1'));
    PRINTS[print](pen);
    pen.restore();
  }
  const sheet = new CanvasTexture(pen.canvas);
  sheet.premultiplyAlpha = true;
  sheet.minFilter = LinearMipmapNearestFilter;
  return sheet;
}
