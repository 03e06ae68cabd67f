import { toKatakana } from 'wanakana';
import { cached } from '../seats/cached';
import type { VenueSummary } from '../venue/model';

/** Width, case, spaces and punctuation make no difference to a name. */
export const plainOf = (text: string) =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s!-/:-@[-`{-~・、。‐-―’]+/g, '');

/** Nor, in a search, do the kana script and long-vowel marks. */
export const soundOf = (text: string) => toKatakana(plainOf(text), { passRomaji: true }).replace(/ー/g, '');

export const namesOf = cached((venue: VenueSummary) => {
  const names = [venue.name, venue.reading, venue.nameEn, ...venue.aliases];
  return { plain: names.map(plainOf), sounds: names.map(soundOf).join(' ') };
});
