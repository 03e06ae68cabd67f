import { unique } from 'remeda';
import type { Block, Venue } from '../venue/model';
import { cached } from './cached';

/** The printed name of a block, row, gate or aisle, taken apart: `B31`, `12`, `K`, `321A`. */
export interface Code {
  label: string;
  prefix: string;
  number: number | null;
  suffix: string;
}

export type CodeField = 'blocks' | 'rows' | 'gates' | 'aisles';

export function codeOf(label: string): Code {
  const [, prefix, digits, suffix] = /^(\D*)(\d*)([^]*)$/.exec(label.toUpperCase())!;
  return { label, prefix: prefix.replace(/-$/, ''), number: digits ? +digits : null, suffix };
}

const compareLetters = (a: string, b: string) => a.length - b.length || (a < b ? -1 : a > b ? 1 : 0);

/** Bare letters come first, because lettered rows stand in front of numbered ones. */
export const compareCodes = (a: Code, b: Code) =>
  +(a.number !== null) - +(b.number !== null) ||
  compareLetters(a.prefix, b.prefix) ||
  (a.number ?? 0) - (b.number ?? 0) ||
  compareLetters(a.suffix, b.suffix);

const sortedCodes = (labels: string[]) => unique(labels).filter(Boolean).map(codeOf).sort(compareCodes);

/** A block's rows under every name: its own, and those counted through the whole floor. */
export const rowLabelsOf = ({ floorPlace, rowLabels }: Block) =>
  floorPlace?.numberedThrough
    ? rowLabels.flatMap((row, index) => [row, `${floorPlace.rowsBefore + index + 1}`])
    : rowLabels;

/** Every code that a venue prints, in order. */
export const codesOf = cached(({ blocks }: Venue): Record<CodeField, Code[]> => ({
  blocks: sortedCodes(blocks.map((block) => block.label)),
  rows: sortedCodes(blocks.flatMap(rowLabelsOf)),
  gates: sortedCodes(blocks.flatMap((block) => block.gates)),
  aisles: sortedCodes(blocks.flatMap((block) => block.aisles)),
}));

const isLetters = (code: Code) => code.number === null && /^[A-Z]+$/.test(code.prefix);

const inOneSeries = (a: Code, b: Code) =>
  a.number === null || b.number === null
    ? isLetters(a) && isLetters(b) && a.prefix.length === b.prefix.length
    : a.prefix === b.prefix;

const ordinalOf = ({ number, prefix }: Code) => number ?? prefix.charCodeAt(prefix.length - 1);

/** How many steps apart two codes are; Infinity where they are not of one series. */
export const stepsBetween = (a: Code, b: Code) =>
  inOneSeries(a, b) ? Math.abs(ordinalOf(a) - ordinalOf(b)) : Infinity;

/**
 * The fewest ranges that cover the `wanted` labels. A range may pass over labels that are `harmless`, and
 * over no other of the venue's. With none harmless, rows also break where the venue skips a letter or number.
 */
export function codeRangesOf(
  venue: Venue,
  field: CodeField,
  wanted: string[],
  harmless: string[] = [],
): [string, string][] {
  const all = codesOf(venue)[field];
  const [wantedLabels, harmlessLabels] = [new Set(wanted), new Set(harmless)];
  // The floor's A5 and the stand's A05 are one code to the reader.
  const isTwinOfWanted = (code: Code, other?: Code) =>
    other && wantedLabels.has(other.label) && compareCodes(code, other) === 0;
  const ranges: [Code, Code][] = [];
  let open: [Code, Code] | null = null;
  all.forEach((code, index) => {
    if (wantedLabels.has(code.label)) {
      const steps = open ? stepsBetween(open[1], code) : Infinity;
      if (open && steps < (field === 'rows' && harmless.length === 0 ? 2 : Infinity)) open[1] = code;
      else ranges.push((open = [code, code]));
    } else if (open && !harmlessLabels.has(code.label)) {
      if (!isTwinOfWanted(code, all[index - 1]) && !isTwinOfWanted(code, all[index + 1])) open = null;
    }
  });
  return ranges.map(([first, last]) => [first.label, last.label]);
}
