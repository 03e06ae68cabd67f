import { CanvasTexture, LinearMipmapNearestFilter } from 'three';
import type { House } from '../../../domain/venue/house';
import { createPen, fill, type Pen } from '../../pen';
import { showAt, type Show } from '../shows';
import { box, disc, linear, radial } from './brush';
import { drawClouds } from './clouds';
import { drawBackdrop, drawEqualiser, drawSinger } from './concert';
import { drawBall, drawBatter, drawScoreboard } from './game';
import { ATLAS, REGIONS, type RegionName } from './regions';

/** In greys, for each ribbon's own colour to tint. */
function drawRibbon(pen: Pen): void {
  box(pen, linear(pen, [0, 0, 1024, 0], ['#555', '#bbb', '#444', '#aaa', '#555']), [0, 0, 1024, 40]);
  for (let left = 0; left < 1024; left += 256) {
    for (let arrow = 0; arrow < 4; arrow++)
      fill(pen, '#fff', `M${left + 16 + arrow * 24} 6h12l12 14l-12 14h-12l12-14z`);
    box(pen, '#fff', [left + 132, 17, 104, 6]);
  }
}

/** A disc of light, by its alphas from the middle out. */
const glowOf = (alphas: string[]) => (pen: Pen) =>
  disc(
    pen,
    radial(
      pen,
      [64, 64, 60],
      alphas.map((alpha) => `#ffffff${alpha}`),
    ),
    [64, 64, 60],
  );

/** A cone with soft sides that opens upward and fades as it goes. */
function drawBeam(pen: Pen): void {
  for (let row = 2; row < 126; row++) {
    const travelled = (126 - row) / 124;
    const half = 5 + 54 * travelled;
    const across = [0, 0.6, 1, 0.6, 0].map((share) => `rgba(255,255,255,${share * (1 - travelled) ** 1.7})`);
    box(pen, linear(pen, [64 - half, 0, 2 * half, 0], across), [64 - half, row, 2 * half, 1]);
  }
}

function drawFlag(pen: Pen): void {
  box(pen, '#fff', [0, 0, 192, 128]);
  disc(pen, '#bc002d', [96, 64, 38]);
}

/** Every picture in the venue, drawn in code. All of them are invented. */
export function createAtlas({ venue, layout }: House): CanvasTexture {
  const pen = createPen({ widthPx: ATLAS.width, heightPx: ATLAS.height });
  pen.lineCap = 'round';
  const paint = (name: RegionName, draw: (pen: Pen, show: Show) => void, drawnWidth = REGIONS[name][2]) => {
    const [left, top, width, height] = REGIONS[name];
    pen.save();
    pen.translate(left, top);
    pen.clip(new Path2D(`M0 0h${width}v${height}H0z`));
    pen.scale(width / drawnWidth, width / drawnWidth);
    draw(pen, showAt(venue));
    pen.restore();
  };
  paint('closeUp', layout.stage ? drawSinger : drawBatter, 512);
  paint('graphic', layout.stage ? drawEqualiser : drawBall, 512);
  if (layout.stage) paint('backdrop', drawBackdrop);
  else paint('scoreboard', drawScoreboard);
  if (venue.site) paint('clouds', drawClouds);
  paint('ribbon', drawRibbon);
  paint('halo', glowOf(['ff', '90', '48', '24', '10', '06', '00']));
  paint('pool', glowOf(['b0', '9c', '68', '28', '00']));
  paint('lamp', glowOf(['ff', 'ff', '40', '1c', '0c', '04', '00']));
  paint('beam', drawBeam);
  paint('flag', drawFlag);
  box(pen, '#fff', REGIONS.white);

  const texture = new CanvasTexture(pen.canvas);
  texture.flipY = false;
  texture.premultiplyAlpha = true;
  texture.minFilter = LinearMipmapNearestFilter;
  return texture;
}
