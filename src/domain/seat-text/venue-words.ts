import { partition, unique } from 'remeda';
import { cached } from '../seats/cached';
import { codesOf } from '../seats/codes';
import { blocksWithSeats } from '../seats/select';
import type { SeatQuery } from '../seats/types';
import type { Block, Venue } from '../venue/model';
import type { Clue } from './clue';
import {
  ARENA,
  CENTRE_LINE,
  FIRST_BASE,
  INFIELD,
  isCode,
  isNumberedLevel,
  LEFT_FIELD,
  likelySpellingsOf,
  OUTFIELD,
  RIGHT_FIELD,
  sameSpellingsOf,
  spellingKeyOf,
  STAND,
  THIRD_BASE,
} from './spellings';

/** The terms that share one spelling. */
type Named = Partial<Record<'levels' | 'sides' | 'zones' | 'gates', string[]>> & Pick<SeatQuery, 'ground'>;

const HALVES = [
  { base: FIRST_BASE, field: RIGHT_FIELD },
  { base: THIRD_BASE, field: LEFT_FIELD },
];

function termsBySpelling(
  venue: Venue,
  spellingsOf: (spelling: string, isNickname: boolean) => string[],
): Map<string, Named> {
  const names = new Map<string, Named>();
  for (const kind of ['levels', 'sides', 'zones'] as const) {
    for (const { id, ja, en, aliases } of venue[kind]) {
      const isNumbered = isNumberedLevel(spellingKeyOf(ja));
      const keys = [ja, en, ...aliases].flatMap((word) =>
        spellingsOf(word, isNumbered && aliases.includes(word)),
      );
      for (const key of keys) {
        const named = names.get(key);
        names.set(key, { ...named, [kind]: unique([...(named?.[kind] ?? []), id]) });
      }
    }
  }
  return names;
}

/** The ids of the levels of loose chairs, and of the others. */
export const levelsOf = cached(({ blocks }: Venue) => {
  const [floor, stands] = partition(blocks, (block) => block.floorPlace !== null).map((part) =>
    unique(part.map((block) => block.floor)),
  );
  return { floor, stands };
});

function namesOf(venue: Venue): Map<string, Named> {
  const names = new Map([
    ...termsBySpelling(venue, likelySpellingsOf),
    ...termsBySpelling(venue, sameSpellingsOf),
  ]);
  const fillIn = (keys: string[], named: Named) =>
    keys.forEach((key) => names.has(key) || names.set(key, named));

  fillIn(ARENA, { levels: levelsOf(venue).floor });
  fillIn(STAND, {
    levels: levelsOf(venue).stands.filter((id) => !names.get(ARENA[0])?.levels?.includes(id)),
  });
  const numbered = [...names].flatMap(([key, { levels = [] }]) => (isNumberedLevel(key) ? levels : []));
  const unnumbered = venue.levels.map(({ id }) => id).filter((id) => !numbered.includes(id));
  if (numbered.length > 0) fillIn(sameSpellingsOf('1階'), { levels: unnumbered });

  if (venue.field) {
    fillIn(INFIELD, { ground: 'infield' });
    fillIn(OUTFIELD, { ground: 'outfield' });
  }
  for (const { base, field } of HALVES) {
    const sides = names.get(base[0])?.sides;
    if (sides) fillIn(field, { sides });
  }
  for (const { label } of codesOf(venue).gates) {
    if (isCode(label)) continue;
    const formats = [...Object.values(venue.ticket.gateFormat), '{}ゲート'];
    fillIn(
      formats.map((format) => spellingKeyOf(format.replace('{}', label))),
      { gates: [label] },
    );
  }
  return names;
}

const meaningsOf = (named: Named): SeatQuery[][] => [
  Object.entries(named).map(([key, ids]) => ({ [key]: ids })),
];

/** Every word of a venue, by its spelling, with what it says of a seat. */
export function venueWordsOf(venue: Venue): Map<string, Clue[]> {
  const names = namesOf(venue);
  const halves = HALVES.map(({ base, field }) =>
    unique([base, field].flatMap(([key]) => names.get(key)?.sides ?? [])),
  );
  const { floor, stands } = levelsOf(venue);
  const hint = (text: string, named: Named, force: Clue['force'] = 'hint'): Clue => ({
    field: named.gates ? 'gate' : 'zone',
    text: named.gates?.[0] ?? text,
    force,
    meanings: meaningsOf(named),
  });

  function widerLevelsOf(text: string): string[] {
    if (ARENA.includes(text)) return floor;
    if (text.endsWith('ネット裏')) return names.get(INFIELD[0])?.levels ?? stands;
    return /[内外]野|(?:ライト|レフト)側?$|スタンド/.test(text) ? stands : [];
  }

  function cluesOf(text: string, named: Named): Clue[] {
    const { levels, sides, zones } = named;
    if (!levels && !sides) return [hint(text, named)];
    // A zone inside the level of the same name narrows it. One that reaches beyond adds to it.
    const isInside = ({ floor, side }: Block) => levels?.includes(floor) || sides?.some((id) => id === side);
    const narrows = zones && blocksWithSeats(venue, venue.blocks, { zones }).every(isInside);
    const orZones = zones && !narrows && !(levels && sides) ? { zones } : {};
    const clues: Clue[] = [];
    if (levels) {
      const wider = widerLevelsOf(text);
      const loosely = wider.some((id) => !levels.includes(id)) ? { levels: wider } : undefined;
      clues.push({
        field: 'level',
        text,
        force: 'firm',
        meanings: meaningsOf({ levels, ...orZones }),
        loosely,
      });
    }
    if (sides) {
      const half = halves.find((ids) => ids.length > sides.length && sides.every((id) => ids.includes(id)));
      const loosely = half && { sides: half };
      clues.push({
        field: 'side',
        text,
        force: 'firm',
        meanings: meaningsOf({ sides, ...orZones }),
        loosely,
      });
      const outfield = names.get(OUTFIELD[0]);
      const sharesInfield = HALVES.some(
        ({ base, field }) =>
          field.includes(text) && names.get(base[0])?.sides?.some((id) => sides.includes(id)),
      );
      if (outfield && sharesInfield) clues.push(hint(text, outfield, 'implied'));
    }
    return narrows ? [...clues, hint(text, { zones })] : clues;
  }

  const words = new Map([...names].map(([key, named]) => [key, cluesOf(key, named)]));
  for (const text of Object.values(CENTRE_LINE).map(spellingKeyOf)) {
    words.set(text, [{ field: 'side', text, force: 'firm', meanings: [[{ sides: [null] }]] }]);
  }
  // Resale sites file every listing under 内野側 or 外野側, and not always rightly.
  for (const [key] of [INFIELD, OUTFIELD]) {
    const named = names.get(key);
    const clues = named && [hint(`${key}側`, named, 'implied')];
    for (const team of ['', 'ホーム', 'ビジター']) if (clues) words.set(`${team}${key}側`, clues);
  }
  return words;
}
