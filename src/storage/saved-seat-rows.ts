import { heightSchema } from '@/domain/saved/settings';
import type { SavedSeat, SeatChoice, SeatDescription } from '@/domain/saved/types';
import type { SeatQuery } from '@/domain/seats/types';
import { SOLE_RANGE_CM, usualViewer, type Posture } from '@/domain/sight/viewer';
import { PLAIN_SETUP } from '@/domain/venue/stage-setup';
import { array, boolean, mixed, number, object, string, tuple } from 'yup';
import { parseJson } from './json';

type JsonColumn = 'query' | 'setup' | 'names' | 'readouts';

export type SavedSeatRow = Omit<SavedSeat, JsonColumn | 'missing' | 'viewer'> &
  SavedSeat['viewer'] &
  Record<JsonColumn, string> & { missing: number };

const figure = number().required();
const flag = boolean().required();
const pair = tuple([figure, figure]);
const texts = array(string().defined());
const words = object({ ja: string().defined(), en: string().defined() }).required();

const choiceSchema = object({
  query: object({
    levels: texts,
    sides: array(string().nullable().defined()),
    blocks: texts,
    rows: texts,
    numbers: array(pair.required()),
    spots: array(pair.required()),
    fromFront: pair,
    fromBack: pair,
    zones: texts,
    gates: texts,
    aisles: texts,
    ground: string().oneOf(['infield', 'outfield'] as const),
  } satisfies Record<keyof SeatQuery, unknown>).required(),
  setup: object({
    runway: flag,
    centreStage: pair.nullable().defined(),
    backStage: pair.nullable().defined(),
    trolley: flag,
  }).required(),
  viewer: object({
    selfHeightCm: heightSchema,
    frontHeightCm: heightSchema,
    posture: mixed<Posture>().oneOf(['seated', 'standing']).required(),
    soleCm: number().min(SOLE_RANGE_CM.min).max(SOLE_RANGE_CM.max).required(),
  }),
}).strict();

const descriptionSchema = object({
  names: object({ venue: words, layout: words, seat: words }).required(),
  readouts: array(
    object({ distanceM: figure, angleDeg: figure, blockedPct: figure, hiddenPct: figure, nobodyAhead: flag }),
  )
    .min(1)
    .required(),
}).strict();

/** It selects no seat, so an entry whose choice cannot be read stays listed as changed. */
const LOST_CHOICE: Pick<SeatChoice, 'query' | 'setup' | 'viewer'> = {
  query: { numbers: [[0, -1]] },
  setup: PLAIN_SETUP,
  viewer: usualViewer('seated'),
};

const NO_WORDS = { ja: '', en: '' };

const LOST_DESCRIPTION: Pick<SeatDescription, 'names' | 'readouts'> = {
  names: { venue: NO_WORDS, layout: NO_WORDS, seat: NO_WORDS },
  readouts: [],
};

/** Never drops a row. One whose description cannot be read loses its data version, and so is described anew. */
export function seatOfRow({ selfHeightCm, frontHeightCm, posture, soleCm, ...row }: SavedSeatRow): SavedSeat {
  const viewer = { selfHeightCm, frontHeightCm, posture, soleCm };
  const choice = { query: parseJson(row.query), setup: parseJson(row.setup), viewer };
  const description = { names: parseJson(row.names), readouts: parseJson(row.readouts) };
  return {
    ...row,
    missing: row.missing === 1,
    ...(choiceSchema.isValidSync(choice) ? choice : { ...LOST_CHOICE, missing: true }),
    ...(descriptionSchema.isValidSync(description)
      ? description
      : { ...LOST_DESCRIPTION, missing: true, dataVersion: null }),
  };
}

export const rowOfSeat = ({ viewer, ...seat }: SavedSeat): SavedSeatRow => ({
  ...seat,
  selfHeightCm: viewer.selfHeightCm,
  frontHeightCm: viewer.frontHeightCm,
  posture: viewer.posture,
  soleCm: viewer.soleCm,
  query: JSON.stringify(seat.query),
  setup: JSON.stringify(seat.setup),
  names: JSON.stringify(seat.names),
  readouts: JSON.stringify(seat.readouts),
  missing: Number(seat.missing),
});
