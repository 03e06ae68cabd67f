import type { ZoomStep } from './messages';

interface Controls {
  /** The picture was pulled this far, in CSS pixels. */
  pull(rightPx: number, downPx: number): void;
  release(): void;
  recentre(): void;
  zoom(step: ZoomStep): void;
}

const PINCH_RATIO = 1.45;
const WHEEL_STEP_PX = 50;
/** A trackpad's flick goes on sending for a while, and should not run through every power. */
const WHEEL_REST_MS = 250;
/** A trackpad's pinch arrives as a wheel with Ctrl held, and a wheel that counts lines, in small numbers. */
const SMALL_WHEEL_GAIN = 17;

const KEY_PULL_PX = 32;
const KEY_PULLS: Record<string, [number, number] | undefined> = {
  ArrowLeft: [KEY_PULL_PX, 0],
  ArrowRight: [-KEY_PULL_PX, 0],
  ArrowUp: [0, KEY_PULL_PX],
  ArrowDown: [0, -KEY_PULL_PX],
};
const KEY_ZOOMS: Record<string, ZoomStep | undefined> = { '+': 1, '=': 1, '-': -1 };

function listenToPointers(canvas: HTMLCanvasElement, { pull, release, zoom }: Controls) {
  const pointers = new Map<number, PointerEvent>();
  let pinchPx = 0;
  const spreadPx = () => {
    const [first, second] = pointers.values();
    return Math.hypot(first.clientX - second.clientX, first.clientY - second.clientY);
  };

  canvas.addEventListener('pointerdown', (event) => {
    if (event.button !== 0) return;
    canvas.setPointerCapture(event.pointerId);
    pointers.set(event.pointerId, event);
    if (pointers.size === 2) pinchPx = spreadPx();
  });
  canvas.addEventListener('pointermove', (event) => {
    const last = pointers.get(event.pointerId);
    if (!last) return;
    pointers.set(event.pointerId, event);
    if (pointers.size === 1) return pull(event.clientX - last.clientX, event.clientY - last.clientY);
    const ratio = spreadPx() / pinchPx;
    if (ratio > PINCH_RATIO || ratio < 1 / PINCH_RATIO) {
      zoom(ratio > 1 ? 1 : -1);
      pinchPx = spreadPx();
    }
  });
  for (const type of ['pointerup', 'pointercancel'] as const) {
    canvas.addEventListener(type, ({ pointerId }) => {
      if (pointers.delete(pointerId) && pointers.size === 0) release();
    });
  }
}

function listenToWheel(canvas: HTMLCanvasElement, { zoom }: Controls) {
  let rolledPx = 0;
  let steppedAtMs = -Infinity;
  const onWheel = (event: WheelEvent) => {
    event.preventDefault();
    if (event.timeStamp - steppedAtMs < WHEEL_REST_MS) return;
    rolledPx +=
      event.deltaY * (event.ctrlKey || event.deltaMode !== event.DOM_DELTA_PIXEL ? SMALL_WHEEL_GAIN : 1);
    if (Math.abs(rolledPx) < WHEEL_STEP_PX) return;
    zoom(rolledPx < 0 ? 1 : -1);
    rolledPx = 0;
    steppedAtMs = event.timeStamp;
  };
  canvas.addEventListener('wheel', onWheel, { passive: false });
}

function listenToKeys(canvas: HTMLCanvasElement, { pull, release, recentre, zoom }: Controls) {
  canvas.tabIndex = 0;
  canvas.addEventListener('keydown', (event) => {
    if (event.ctrlKey || event.metaKey || event.altKey) return;
    const [pulled, step] = [KEY_PULLS[event.key], KEY_ZOOMS[event.key]];
    if (pulled) pull(...pulled);
    else if (step) zoom(step);
    else if (event.key === 'Home') recentre();
    else return;
    event.preventDefault();
  });
  canvas.addEventListener('keyup', release);
  canvas.addEventListener('blur', release);
}

export function listenToControls(canvas: HTMLCanvasElement, controls: Controls) {
  listenToPointers(canvas, controls);
  listenToWheel(canvas, controls);
  listenToKeys(canvas, controls);
}
