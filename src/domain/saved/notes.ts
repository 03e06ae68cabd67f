import { countGraphemes } from 'unicode-segmenter/grapheme';
import { number, object, string, type ObjectSchema } from 'yup';
import type { Notes } from './types';

export const MAX_MEMO_LENGTH = 100;
export const MAX_PRICE_YEN = 9_999_999;

/** Combining marks can stack without end. The longest emoji takes 15 code units. */
const MAX_UNITS_PER_CHARACTER = 20;

/** Characters as a person counts them: a family emoji is one. */
export function memoLengthOf(memo: string): number {
  const fewest = Math.ceil(memo.length / MAX_UNITS_PER_CHARACTER);
  return fewest > MAX_MEMO_LENGTH ? memo.length : countGraphemes(memo);
}

export const memoSchema = string()
  .defined()
  // SQLite's bindings end text at a NUL.
  .transform((memo: string) => memo.replaceAll('\0', '').trim())
  .test('length', (memo) => memoLengthOf(memo) <= MAX_MEMO_LENGTH);

/** Takes a price as it is typed or pasted, such as `￥１２,０００` or `12000円`. Empty text is no price. */
export const priceSchema = number()
  .transform((value: number, typed: unknown) => {
    if (typeof typed !== 'string') return value;
    const text = typed.normalize('NFKC').trim();
    const digits = /^¥?\s*(\d+|\d{1,3}(?:,\d{3})+)\s*円?$/.exec(text)?.[1];
    return text === '' ? null : Number(digits?.replaceAll(',', ''));
  })
  .integer()
  .min(0)
  .max(MAX_PRICE_YEN)
  .nullable()
  .defined();

export const notesSchema: ObjectSchema<Notes> = object({ memo: memoSchema, priceYen: priceSchema });
