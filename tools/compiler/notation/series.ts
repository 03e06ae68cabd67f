import { range, times } from 'remeda';
import { fault, within } from '../fault';

/** Stands for "nothing here" in a series. */
const NONE = '-';

export function numberOf(text: string): number {
  const value = Number(text);
  return text.trim() !== '' && Number.isFinite(value) ? value : fault(`"${text}" is not a number`);
}

export const wordsIn = (text: string) => text.split(/\s+/).filter(Boolean);

function count(from: number, to: number, step: number): number[] {
  const steps = Math.abs(to - from) / step;
  if (!Number.isInteger(steps)) fault(`steps of ${step} from ${from} miss ${to}`);
  return range(0, steps + 1).map((index) => from + Math.sign(to - from) * step * index);
}

/** Every label from one to the other, up or down: `A09` to `A01`, `1L` to `7L`, `A` to `H`. */
function labelsBetween(from: string, to: string, step = 1): string[] {
  const [a, b] = [from, to].map((label) => /^(.*?)(\d+)(\D*)$/.exec(label));
  if (a && b && a[1] === b[1] && a[3] === b[3]) {
    const digits = Math.min(a[2].length, b[2].length);
    return count(+a[2], +b[2], step).map((value) => a[1] + String(value).padStart(digits, '0') + a[3]);
  }
  if (from.slice(1) !== to.slice(1)) fault(`cannot count from "${from}" to "${to}"`);
  return count(from.charCodeAt(0), to.charCodeAt(0), step).map(
    (code) => String.fromCharCode(code) + from.slice(1),
  );
}

/** `1-3 7 A-C` */
export const labelsIn = (text: string) =>
  wordsIn(text).flatMap((word) => {
    const [from, to] = word.split('-');
    return to ? labelsBetween(from, to) : [word];
  });

export const numbersIn = (text: string) => labelsIn(text).map(numberOf);

/** `a, b x3, 1..81/20, (c, d) x2, -` */
export function seriesIn(text: string): string[] {
  return text.split(/,(?![^(]*\))/).flatMap((untrimmed) => {
    const item = untrimmed.trim();
    const repeat = /^\(?(.+?)\)? x(\d+)$/s.exec(item);
    if (repeat) return times(+repeat[2], () => seriesIn(repeat[1])).flat();
    const run = /^(\S+)\.\.([^/\s]+)(?:\/(\d+))?(?: each (\d+))?$/.exec(item);
    if (!run) return [item === NONE ? '' : item];
    return labelsBetween(run[1], run[2], +(run[3] ?? 1)).flatMap((label) =>
      times(+(run[4] ?? 1), () => label),
    );
  });
}

/** A value for each of `length` things. A single value serves them all, and `&` joins series side by side. */
export function seriesOf(name: string, text: string, length: number): string[] {
  const layers = text.split(' & ').map((layer) =>
    within(name, () => {
      const values = seriesIn(layer);
      if (values.length === 1) return times(length, () => values[0]);
      return values.length === length ? values : fault(`${values.length} values, where ${length} are needed`);
    }),
  );
  return times(length, (index) => wordsIn(layers.map((values) => values[index]).join(' ')).join(' '));
}

/** `6`, `6>11` (evenly from front to back) or `2 3 4*2` (one for each). */
export function rampOf(text: string, length: number): number[] {
  const words = wordsIn(text);
  if (words.length > 1 || text.includes('*')) {
    const values = words.flatMap((word) => {
      const [value, repeats = 1] = word.split('*').map(numberOf);
      return times(repeats, () => value);
    });
    return values.length === length
      ? values
      : fault(`"${text}" has ${values.length} values for ${length} rows`);
  }
  const [from, to = from] = text.split('>').map(numberOf);
  return times(length, (index) => from + ((to - from) * index) / Math.max(1, length - 1));
}
