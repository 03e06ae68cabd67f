import { extentOf } from '../seats/address';
import { codeRangesOf, codesOf, type CodeField } from '../seats/codes';
import { writeRanges } from '../seats/label';
import type { Term, Venue } from '../venue/model';
import { FIELD_ORDER, formCluesOf } from './form';
import { applyHints, meetAll, type Candidate } from './narrow';
import { placesFor } from './places';
import type { FieldGuide, FieldName, SeatFields } from './types';
import { inShort, rowsOf } from './valid-values';

/** A field offers what the fields before it leave. */
function leftBefore(venue: Venue, fields: SeatFields, name: FieldName): Candidate[] {
  const earlier = FIELD_ORDER.slice(0, FIELD_ORDER.indexOf(name));
  const clues = formCluesOf(venue, fields, earlier);
  const met = meetAll(
    venue,
    clues.filter(({ force }) => force === 'firm'),
  );
  const hints = clues.filter(({ force }) => force === 'hint');
  return applyHints(venue, Array.isArray(met) ? met : [met.before], hints).candidates;
}

function guideFor(venue: Venue, fields: SeatFields, name: FieldName): FieldGuide {
  const candidates = leftBefore(venue, fields, name);
  const blocks = candidates.flatMap((candidate) => candidate.blocks);
  const ofTerms = (terms: Term[], ids: (string | null)[]): FieldGuide => ({
    name,
    options: terms
      .filter(({ id }) => ids.includes(id))
      .map(({ id, ja, en }) => ({ value: id, label: { ja, en } })),
    range: '',
  });
  const ofCodes = (field: CodeField, labels: string[]): FieldGuide => {
    const present = new Set(labels);
    const values = codesOf(venue)
      [field].map(({ label }) => label)
      .filter((label) => present.has(label));
    return {
      name,
      options: values.map((value) => ({ value, label: { ja: value, en: value } })),
      range: inShort(codeRangesOf(venue, field, values)).en,
    };
  };

  switch (name) {
    case 'level':
      return ofTerms(
        venue.levels,
        blocks.map((block) => block.floor),
      );
    case 'side':
      return ofTerms(
        venue.sides,
        blocks.map((block) => block.side),
      );
    case 'gate':
    case 'aisle':
      return ofCodes(
        `${name}s`,
        blocks.flatMap((block) => block[`${name}s`]),
      );
    case 'block':
      return ofCodes(
        'blocks',
        blocks.map((block) => block.label),
      );
    case 'row':
      return ofCodes('rows', rowsOf(candidates));
    case 'number': {
      const hasRow = candidates.every(({ query }) => query.rows);
      const runs = hasRow ? placesFor(venue, candidates).flatMap(({ seats }) => seats.runs) : [];
      const isKnown = runs.length > 0 && runs.every(({ block }) => block.knownTo === 'seat');
      return { name, options: [], range: isKnown ? writeRanges([extentOf(runs).numbers], '–', '') : '' };
    }
  }
}

/** The fields that tickets print for the part of the venue chosen so far. One that holds text always stays. */
export const guidesFor = (venue: Venue, fields: SeatFields): FieldGuide[] =>
  FIELD_ORDER.map((name) => guideFor(venue, fields, name)).filter(
    ({ name, options }) =>
      name === 'number' ||
      (name === 'level'
        ? options.length > 1
        : options.length > 0 || (name !== 'side' && fields[name] !== '')),
  );
