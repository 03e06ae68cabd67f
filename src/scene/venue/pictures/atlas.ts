import { entries } from 'remeda';
import { CanvasTexture, LinearMipmapNearestFilter } from 'three';
import { chanceOf } from '../chance';
import { box, linear, oval, radial, shape, type Context } from './brush';
import { drawBackdrop, drawEqualiser, drawSinger } from './concert';
import { drawBall, drawBatter, drawScoreboard } from './game';
import { ATLAS, REGIONS, type RegionName } from './regions';

/** In greys, for each ribbon's own colour to tint. */
function drawRibbon(context: Context): void {
  box(context, linear(context, [0, 0, 1024, 0], ['#555', '#bbb', '#444', '#aaa', '#555']), [0, 0, 1024, 40]);
  for (let left = 0; left < 1024; left += 256) {
    for (let arrow = 0; arrow < 4; arrow++)
      shape(context, '#fff', `M${left + 16 + arrow * 24} 6h12l12 14l-12 14h-12l12-14z`);
    box(context, '#fff', [left + 132, 17, 104, 6]);
  }
}

function drawHalo(context: Context): void {
  const fading = ['ff', '90', '48', '24', '10', '06', '00'].map((alpha) => `#ffffff${alpha}`);
  oval(context, radial(context, [64, 64, 60], fading), [64, 64, 60]);
}

/** A cone with soft sides that opens upward and fades as it goes. */
function drawBeam(context: Context): void {
  for (let row = 2; row < 126; row++) {
    const travelled = (126 - row) / 124;
    const half = 5 + 54 * travelled;
    const across = [0, 0.6, 1, 0.6, 0].map((share) => `rgba(255,255,255,${share * (1 - travelled) ** 1.7})`);
    box(context, linear(context, [64 - half, 0, 2 * half, 0], across), [64 - half, row, 2 * half, 1]);
  }
}

const cloudOf = (seed: number, heightPx: number) => (context: Context) => {
  for (let puff = 0; puff < 64; puff++) {
    const across = chanceOf(puff, seed);
    const fullness = Math.sin(Math.PI * across);
    const rise = (puff / 64) * (0.5 + 0.5 * chanceOf(Math.floor(across * 6), seed + 1));
    const place = [
      26 + 204 * across,
      96 - heightPx * rise * fullness,
      8 + 16 * fullness * chanceOf(puff, seed + 2),
    ];
    const colour = puff < 18 ? '#d3dcea' : puff < 30 ? '#edf1f8' : '#ffffff';
    oval(context, radial(context, place, [`${colour}d0`, `${colour}90`, `${colour}00`]), place);
  }
};

function drawFlag(context: Context): void {
  box(context, '#fff', [0, 0, 192, 128]);
  oval(context, '#bc002d', [96, 64, 38]);
}

/** Every picture in the venue, drawn in code. All of them are invented. */
export function createAtlas(isConcert: boolean): CanvasTexture {
  const painters: Record<RegionName, (context: Context) => void> = {
    closeUp: isConcert ? drawSinger : drawBatter,
    graphic: isConcert ? drawEqualiser : drawBall,
    wide: isConcert ? drawBackdrop : drawScoreboard,
    ribbon: drawRibbon,
    halo: drawHalo,
    beam: drawBeam,
    cloud: cloudOf(1, 72),
    wisp: cloudOf(5, 34),
    flag: drawFlag,
    white: (context) => box(context, '#fff', [0, 0, 64, 128]),
  };
  const canvas = Object.assign(document.createElement('canvas'), ATLAS);
  // This keeps the canvas on the CPU. On the GPU, each kind of fill would compile a shader first.
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('No 2D canvas for the venue’s pictures');
  for (const [name, paint] of entries(painters)) {
    const [left, top, width, height] = REGIONS[name];
    context.save();
    context.translate(left, top);
    context.clip(new Path2D(`M0 0h${width}v${height}H0z`));
    paint(context);
    context.restore();
  }
  const texture = new CanvasTexture(canvas);
  texture.flipY = false;
  texture.premultiplyAlpha = true;
  texture.minFilter = LinearMipmapNearestFilter;
  return texture;
}
