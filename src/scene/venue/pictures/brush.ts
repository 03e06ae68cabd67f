export type Context = CanvasRenderingContext2D;
type Fill = string | CanvasGradient;
type Box = readonly [left: number, top: number, width: number, height: number];

function withStops(gradient: CanvasGradient, colours: string[]): CanvasGradient {
  colours.forEach((colour, index) => gradient.addColorStop(index / (colours.length - 1), colour));
  return gradient;
}

export const linear = (context: Context, line: Box, colours: string[]) =>
  withStops(context.createLinearGradient(line[0], line[1], line[0] + line[2], line[1] + line[3]), colours);

export const radial = (context: Context, [x, y, radius]: readonly number[], colours: string[]) =>
  withStops(context.createRadialGradient(x, y, 0, x, y, radius), colours);

export function box(context: Context, fill: Fill, place: Box): void {
  context.fillStyle = fill;
  context.fillRect(...place);
}

export function oval(context: Context, fill: Fill, [x, y, across, down = across]: readonly number[]): void {
  context.fillStyle = fill;
  context.beginPath();
  context.ellipse(x, y, across, down, 0, 0, 2 * Math.PI);
  context.fill();
}

/** Fills SVG path data. */
export function shape(context: Context, fill: Fill, path: string): void {
  context.fillStyle = fill;
  context.fill(new Path2D(path));
}

export function stroke(context: Context, colour: Fill, width: number, path: string): void {
  context.strokeStyle = colour;
  context.lineWidth = width;
  context.lineCap = 'round';
  context.stroke(new Path2D(path));
}

/** Centred on the place. */
export function write(
  context: Context,
  colour: string,
  words: string,
  [x, y, size]: readonly number[],
): void {
  context.fillStyle = colour;
  context.font = `bold ${size}px sans-serif`;
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  context.fillText(words, x, y);
}
