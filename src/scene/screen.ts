import { isDeepEqual } from 'remeda';
import { toDegrees } from '../domain/geometry/vector';
import { listenToControls } from './controls';
import { aimedCamera, lensOf, STRAIGHT_AHEAD, turned, type Gaze } from './lens';
import { PARKED_PX, type FromPage, type PictureSize, type Shot } from './messages';
import type { Painter } from './painter';
import { createPanorama } from './panorama';
import type { World } from './world';

/** Past these, more pixels cost memory and battery for nothing that shows. */
const MAX_PIXEL_RATIO = 2.5;
const MAX_PIXELS = 2_200_000;

/** Where a sharp frame takes longer than this, a change of height or power is answered with a draft first. */
const DRAFT_FROM_MS = 80;
const REST_MS = 120;

/** A phone's size brings out the finest figures. A draft cannot be cut to one pixel, so it is small. */
const WARM_UP_SIZES = { sharp: { widthPx: 400, heightPx: 500 }, draft: { widthPx: 40, heightPx: 50 } };

type Finish = 'cached' | 'draft' | 'sharp';

/** What the head's turn is measured from. The turn lasts for as long as this stays the same. */
const aimOf = (world: World, { blockId, rowIndex, column, lookAt }: Shot) =>
  [world.house.layout.modelAsset, blockId, rowIndex, column, lookAt].join();

/** The live view. It draws only after a change: cached pictures while it turns, one sharp frame at rest. */
export function createScreen(painter: Painter, post: (message: FromPage) => void) {
  const { renderer } = painter;
  const canvas = renderer.domElement;
  const panorama = createPanorama(painter);
  let showing: { world: World; shot: Shot; id: number } | null = null;
  let aim = '';
  let gaze = STRAIGHT_AHEAD;
  let isTurning = false;
  let isAdjusting = false;
  /** How long the last sharp frame at each power took. A wider view holds more people. */
  const sharpMs = new Map<number, number>();
  let sharpening = 0;
  let isStale = false;
  let isBusy = false;

  function sizeOnScreen(): PictureSize {
    const { innerWidth, innerHeight, devicePixelRatio } = window;
    const ratio = Math.min(
      devicePixelRatio,
      MAX_PIXEL_RATIO,
      Math.sqrt(MAX_PIXELS / (innerWidth * innerHeight)),
    );
    return {
      widthPx: Math.max(1, Math.round(innerWidth * ratio)),
      heightPx: Math.max(1, Math.round(innerHeight * ratio)),
    };
  }

  function draw(world: World, shot: Shot, finish: Finish, size = sizeOnScreen()) {
    if (canvas.width !== size.widthPx || canvas.height !== size.heightPx) {
      renderer.setSize(size.widthPx, size.heightPx, false);
      panorama.forget();
    }
    const lens = lensOf(shot.optics, size);
    const outlook = world.outlookOf(shot);
    renderer.setViewport(lens.leftPx, lens.bottomPx, lens.widthPx, lens.heightPx);
    if (finish === 'sharp') return painter.drawSharp(outlook, lens, gaze, null);
    const drawQuickly = finish === 'draft' ? panorama.draft : panorama.draw;
    drawQuickly(outlook, lens, aimedCamera(outlook, lens, gaze));
    painter.drawVignette(lens);
  }

  // Changes that arrive while the GPU works on a frame merge into one next frame.
  async function catchUp() {
    isBusy = true;
    while (isStale) {
      await new Promise(requestAnimationFrame);
      isStale = false;
      if (!showing || window.innerWidth <= PARKED_PX) continue;
      const { world, shot, id } = showing;
      const isSlow = (sharpMs.get(shot.optics.power) ?? Math.max(...sharpMs.values())) > DRAFT_FROM_MS;
      const finish = isTurning ? 'cached' : isAdjusting && isSlow ? 'draft' : 'sharp';
      const startMs = performance.now();
      isAdjusting = false;
      window.clearTimeout(sharpening);
      draw(world, shot, finish);
      canvas.style.display = '';
      if (finish === 'cached') continue;
      await painter.finished();
      if (isStale) continue;
      if (finish === 'draft') {
        sharpening = window.setTimeout(redraw, REST_MS);
      } else if (!renderer.getContext().isContextLost()) {
        sharpMs.set(shot.optics.power, performance.now() - startMs);
        post({ type: 'drawn', id });
      }
    }
    isBusy = false;
  }

  function redraw() {
    isStale = true;
    if (!isBusy) void catchUp();
  }

  function rest(at: Gaze) {
    if (isTurning || !isDeepEqual(at, gaze)) redraw();
    gaze = at;
    isTurning = false;
  }

  const recentre = () => rest(STRAIGHT_AHEAD);

  listenToControls(canvas, {
    recentre,
    release: () => rest(gaze),
    zoom: (step) => post({ type: 'zoom', step }),
    pull(rightPx, downPx) {
      if (!showing || (rightPx === 0 && downPx === 0)) return;
      const { focalPx } = lensOf(showing.shot.optics, {
        widthPx: window.innerWidth,
        heightPx: window.innerHeight,
      });
      gaze = turned(gaze, { yawDeg: toDegrees(-rightPx / focalPx), pitchDeg: toDegrees(downPx / focalPx) });
      isTurning = true;
      redraw();
    },
  });
  window.addEventListener('resize', redraw);
  canvas.addEventListener('webglcontextrestored', () => {
    panorama.forget();
    redraw();
  });

  const gazeFor = (world: World, shot: Shot) => (aimOf(world, shot) === aim ? gaze : STRAIGHT_AHEAD);

  return {
    recentre,
    /** Where the user has turned to, if this is the seat on screen. */
    gazeFor,
    show(world: World, shot: Shot, id: number) {
      isAdjusting = aimOf(world, shot) === aim;
      gaze = gazeFor(world, shot);
      aim = aimOf(world, shot);
      showing = { world, shot, id };
      panorama.forget();
      redraw();
    },
    /** Readies the shaders of each kind of frame. */
    warmUp: (world: World, shot: Shot) =>
      painter.rehearse(() => {
        draw(world, shot, 'sharp', WARM_UP_SIZES.sharp);
        draw(world, shot, 'draft', WARM_UP_SIZES.draft);
      }),
    /** Keeps the last frame, but lets go of its world. */
    freeze() {
      showing = null;
    },
  };
}
