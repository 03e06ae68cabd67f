import { groupBy, unique } from 'remeda';
import { cached } from '../seats/cached';
import { codeOf, codesOf, compareCodes, type Code, type CodeField } from '../seats/codes';
import { writeRanges } from '../seats/label';
import type { SeatQuery, Span } from '../seats/types';
import type { Venue } from '../venue/model';
import { joinSpans, standsOf, type Clue } from './clue';
import type { Shape } from './keywords';
import type { Values } from './mentions';
import { levelsOf } from './venue-words';

type CodeRange = [first: Code, last: Code];

/** 30列前後 is rows 27 to 33. */
const ABOUT = 3;
/** Above every row and seat number. */
const OPEN_END = 9999;

/** 400番台 can be ten seats or a hundred. The wide reading is safe, since a block then cuts it. */
const decadeEndOf = (value: number) =>
  value > 0 && value % 100 === 0 ? value + 99 : value - (value % 10) + 9;

function halfOf([min, last]: Span, half: 0 | 1): Span {
  const max = min === last ? decadeEndOf(last) : last;
  const middle = Math.ceil((min + max) / 2);
  return half === 0 ? [min, middle] : [middle, max];
}

/** A bound says nothing more about a range that has both its ends: 10~15列まで. */
const SHAPES: Record<Shape, (span: Span) => Span> = {
  decade: ([min, max]) => [min, min === max || max % 10 === 0 ? decadeEndOf(max) : max],
  upTo: ([min, max]) => [min === max ? Math.min(1, min) : min, max],
  onward: ([min, max]) => [min, min === max ? OPEN_END : max],
  about: ([min, max]) => (min === max ? [Math.max(1, min - ABOUT), max + ABOUT] : [min, max]),
  firstHalf: (span) => halfOf(span, 0),
  secondHalf: (span) => halfOf(span, 1),
};

const withNumber = ({ prefix, suffix }: Code, number: number) => codeOf(`${prefix}${number}${suffix}`);

const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** G列以内 and M列前後, counted through the alphabet. */
function widenedLetters(range: CodeRange, shapes: Shape[]): CodeRange {
  const [first, last] = range.map(({ label }) => (label.length === 1 ? LETTERS.indexOf(label) + 1 : 0));
  if (!first || !last) return range;
  const [min, max] = shapes
    .filter((shape) => shape === 'upTo' || shape === 'onward' || shape === 'about')
    .reduce<Span>((wide, shape) => SHAPES[shape](wide), [first, last]);
  return [codeOf(LETTERS[min - 1]), codeOf(LETTERS[Math.min(max, LETTERS.length) - 1])];
}

function codeRangesIn({ ranges, shapes, quantity }: Values): CodeRange[] {
  const isPlace = quantity === 'block' || quantity === 'gate' || quantity === 'aisle';
  const widenings = unique(shapes).filter((shape) => !isPlace || shape === 'decade');
  return ranges.map((range) => {
    const [from, to] = range.map(codeOf);
    // A1~5 leaves out the second letter, and O~N runs backwards.
    const end = from.prefix && !to.prefix ? codeOf(from.prefix + to.label) : to;
    const [first, last] = compareCodes(from, end) <= 0 ? [from, end] : [end, from];
    if (widenings.length === 0) return [first, last];
    if (first.number === null || last.number === null) return widenedLetters([first, last], widenings);
    const span = widenings.reduce<Span>((wide, shape) => SHAPES[shape](wide), [first.number, last.number]);
    return [withNumber(first, span[0]), withNumber(last, span[1])];
  });
}

const lettersOf = (code: Code): Code => ({ ...code, number: null, suffix: '' });
const digitsOf = (code: Code): Code => ({ ...code, prefix: '' });
const withoutSuffix = (code: Code): Code => ({ ...code, suffix: '' });
const isBetween = (code: Code, first: Code, last: Code) =>
  compareCodes(first, code) <= 0 && compareCodes(code, last) <= 0;

/** A1~B3 is a rectangle of floor blocks: letters A to B, numbers 1 to 3. */
function isWithin(code: Code, [first, last]: CodeRange): boolean {
  if (first.prefix === last.prefix) return code.prefix === first.prefix && isBetween(code, first, last);
  const isAlike = (end: Code) => end.prefix !== '' && (end.number === null) === (code.number === null);
  if (!isAlike(first) || !isAlike(last)) return false;
  if (code.number === null || first.number === null || last.number === null)
    return isBetween(code, first, last);
  return (
    isBetween(lettersOf(code), lettersOf(first), lettersOf(last)) &&
    (code.number - first.number) * (code.number - last.number) <= 0
  );
}

const keyOf = ({ prefix, number, suffix }: Code): string => `${prefix}/${number}/${suffix}`;
const byKey = cached((codes: Code[]) => groupBy(codes, keyOf));

function labelsIn(venue: Venue, field: CodeField, ranges: CodeRange[], seenAs?: (code: Code) => Code) {
  const codes = codesOf(venue)[field];
  const isOne = !seenAs && ranges.length === 1 && ranges[0][0].label === ranges[0][1].label;
  const found = isOne
    ? (byKey(codes)[keyOf(ranges[0][0])] ?? [])
    : codes.filter((code) => ranges.some((range) => isWithin(seenAs?.(code) ?? code, range)));
  return found.map(({ label }) => label);
}

const mapRanges = (ranges: CodeRange[], change: (code: Code) => Code) =>
  ranges.map(([first, last]): CodeRange => [change(first), change(last)]);

/** Letters alone name a whole band of blocks, B1 to B12; 321 names 321A and 321B, and 329A is in 329. */
const bandOf = (venue: Venue, ranges: CodeRange[]) =>
  labelsIn(
    venue,
    'blocks',
    mapRanges(ranges, withoutSuffix),
    ranges[0][0].number === null ? lettersOf : withoutSuffix,
  );

/** A12 as block A, row 12. */
function blockAndRow(venue: Venue, ranges: CodeRange[]): SeatQuery[] {
  if (!ranges[0][0].prefix || ranges[0][0].number === null) return [];
  const blocks = labelsIn(venue, 'blocks', mapRanges(ranges, lettersOf));
  return blocks.length > 0 ? [{ blocks, rows: labelsIn(venue, 'rows', mapRanges(ranges, digitsOf)) }] : [];
}

function blockMeanings(venue: Venue, ranges: CodeRange[], values: Values): SeatQuery[][] {
  const exact = { blocks: labelsIn(venue, 'blocks', ranges) };
  const { label, prefix, number } = ranges[0][0];
  if (!prefix || number === null) return [[exact], [{ blocks: bandOf(venue, ranges) }]];
  const isShortForm = !values.unit && values.ranges[0][0].includes('-');
  if (isShortForm) return [[exact, ...blockAndRow(venue, ranges)]];
  // Floor blocks are not called エリア, nor written B07, unless the text says that they are on the floor.
  const isStandLike = values.doubtful || (/[A-Z]0/.test(label) && exact.blocks.includes(label));
  return [
    isStandLike ? [{ ...exact, levels: levelsOf(venue).stands }] : [],
    [exact],
    blockAndRow(venue, ranges),
  ];
}

/** People join a side's letter to the row or to the number, whichever the ticket does. */
const sidesWith = (venue: Venue, letter: string) =>
  venue.sides
    .filter(({ rowSuffix, numberPrefix }) => rowSuffix === letter || numberPrefix === letter)
    .map(({ id }) => id);

function rowMeanings(venue: Venue, ranges: CodeRange[]): SeatQuery[][] {
  const exact = [{ rows: labelsIn(venue, 'rows', ranges) }];
  const { prefix, number, suffix } = ranges[0][0];
  const sides = number === null ? [] : sidesWith(venue, ranges[0][1].suffix || suffix || prefix);
  if (sides.length > 0) {
    return [
      [
        {
          rows: labelsIn(
            venue,
            'rows',
            mapRanges(ranges, (code) => withoutSuffix(digitsOf(code))),
          ),
          sides,
        },
      ],
    ];
  }
  if (!prefix || number === null) return [exact];
  if (codesOf(venue).rows.some((row) => row.prefix === prefix && row.number !== null)) return [exact];
  // The letter is a block's; or, where blocks have no such name, something that cannot be placed.
  const asBlock = blockAndRow(venue, ranges);
  return [asBlock.length > 0 ? asBlock : [{ rows: labelsIn(venue, 'rows', mapRanges(ranges, digitsOf)) }]];
}

const spansOf = (ranges: CodeRange[]) =>
  joinSpans(
    ranges.flatMap(([first, last]): Span[] =>
      first.number === null || last.number === null || last.suffix ? [] : [[first.number, last.number]],
    ),
  );

function numberMeanings(venue: Venue, ranges: CodeRange[]): SeatQuery[][] {
  const numbers = spansOf(ranges);
  const { prefix } = ranges[0][0];
  return [[prefix ? { numbers, sides: sidesWith(venue, prefix) } : { numbers }]];
}

/** A way in that is not the seat's own still tells its stand, or at least its level. */
function wayMeanings(venue: Venue, field: 'gates' | 'aisles', ranges: CodeRange[]): SeatQuery[][] {
  const labels = labelsIn(venue, field, ranges);
  const served = venue.blocks.filter((block) => block[field].some((label) => labels.includes(label)));
  const stands = standsOf(served);
  return [[{ [field]: labels }], [stands], [{ levels: stands.levels }]];
}

const canMatch = (query: SeatQuery) => Object.values(query).every((values) => values.length > 0);

/** What some values say, taken as `quantity`. It has no meanings where the venue has nothing so named. */
export function clueOf(venue: Venue, values: Values, quantity: NonNullable<Values['quantity']>): Clue {
  const ranges = codeRangesIn({ ...values, quantity });
  const text = writeRanges(
    ranges.map(([first, last]) => [first.label, last.number === OPEN_END ? '' : last.label]),
    '〜',
    '・',
  );
  const clue = (field: Clue['field'], force: Clue['force'], meanings: SeatQuery[][]): Clue => ({
    field,
    text,
    force,
    meanings: meanings.map((group) => group.filter(canMatch)).filter((group) => group.length > 0),
  });
  switch (quantity) {
    case 'level':
      return { ...clue('level', 'firm', []), text: text + values.unit };
    case 'block':
      return clue('block', 'firm', blockMeanings(venue, ranges, values));
    case 'row':
      return clue('row', 'firm', rowMeanings(venue, ranges));
    case 'number':
      return clue('number', 'firm', numberMeanings(venue, ranges));
    case 'spot':
      return { ...clue('number', 'firm', [[{ spots: spansOf(ranges) }]]), text: `≈${text}` };
    case 'gate':
    case 'aisle':
      return clue(quantity, 'hint', wayMeanings(venue, `${quantity}s`, ranges));
    case 'fromFront':
    case 'fromBack':
      return clue('row', 'hint', [
        spansOf(ranges)
          .slice(0, 1)
          .map((span) => ({ [quantity]: span })),
      ]);
  }
}
