import { toKatakana } from 'wanakana';
import { fold } from '../seat-text/fold';
import { cached } from '../seats/cached';
import type { VenueSummary } from '../venue/model';

/** Width, case, spaces and punctuation make no difference to a name. */
export const plainOf = (text: string) => fold(text).replace(/[\s!-/:-@[-`{-~・、。’]+/g, '');

/** Nor, in a search, do the kana script and long-vowel marks. */
export const soundOf = (text: string) => plainOf(toKatakana(text, { passRomaji: true })).replace(/ー/g, '');

export const namesOf = cached((venue: VenueSummary) => {
  const names = [venue.name, venue.reading, venue.nameEn, ...venue.aliases];
  return { plain: names.map(plainOf), sounds: names.map(soundOf).join(' ') };
});
