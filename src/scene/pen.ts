import type { PictureSize } from './messages';

export type Pen = CanvasRenderingContext2D;

export function createPen({ widthPx, heightPx }: PictureSize): Pen {
  const canvas = Object.assign(document.createElement('canvas'), { width: widthPx, height: heightPx });
  // Each of these is painted once and read back, which is quickest where its pixels stay off the GPU.
  const pen = canvas.getContext('2d', { willReadFrequently: true });
  if (!pen) throw new Error('No 2D canvas is available');
  return pen;
}

/** Paths are SVG path data. */
export function fill(pen: Pen, colour: string | CanvasGradient, path: string) {
  pen.fillStyle = colour;
  pen.fill(new Path2D(path));
}

export function stroke(pen: Pen, colour: string, width: number, path: string) {
  pen.strokeStyle = colour;
  pen.lineWidth = width;
  pen.stroke(new Path2D(path));
}

export const oval = (x: number, y: number, rx: number, ry = rx) =>
  `M${x - rx} ${y}a${rx} ${ry} 0 1 0 ${2 * rx} 0a${rx} ${ry} 0 1 0 ${-2 * rx} 0`;
