import { mapValues, pickBy, times } from 'remeda';
import { fault, within } from './fault';
import { labelsIn, numbersIn, seriesOf } from './notation/series';
import type { BandSource, StandSource } from './schema';

const BAY_DEFAULTS = {
  level: '',
  side: '',
  block: '',
  zone: '',
  gate: '',
  aisle: '',
  supporters: '',
  colour: '',
  firstRow: '',
  lastRow: '',
  first: '1',
  last: '',
  seats: 'fit',
  align: 'centre',
  numbering: 'along',
  mirror: '',
  add: '0',
  seatWidth: '0.48',
  aisleWidth: '1',
  tag: '',
};

/** What a band's series say of one bay. */
export type BaySource = typeof BAY_DEFAULTS;

/** Rows of one rake, with everything that they inherit filled in. */
export interface Band {
  source: BandSource;
  rowLabels: string[];
  /** From the stand's edge to the front of the first tread. */
  frontM: number;
  floorY: number;
  riseM: number;
  depthM: number;
  walkwayM: number;
  /** Null for a bay that the band skips. */
  bays: (BaySource | null)[];
}

const merged = (...layers: (object | undefined)[]): BandSource =>
  Object.assign({}, ...layers.map((layer) => pickBy(layer ?? {}, (value) => value !== undefined)));

function baySourcesOf(source: BandSource, bayCount: number): Band['bays'] {
  const series = mapValues(BAY_DEFAULTS, (usual, key) => seriesOf(key, source[key] ?? usual, bayCount));
  const skipped = numbersIn(source.skip ?? '');
  return times(bayCount, (bay) =>
    skipped.includes(bay + 1) || series.seats[bay] === '' ? null : mapValues(series, (values) => values[bay]),
  );
}

/** A stand's bands from front to back. Each starts where the one before it ends, a step higher. */
export function bandsOf(stand: StandSource, copy: Partial<StandSource>, bayCount: number): Band[] {
  let frontM = stand.setback;
  let lastFloorY: number | undefined;
  return (stand.bands ?? [undefined]).map((own, index) => {
    const source = merged(stand, own, copy, copy.bands?.[index]);
    const {
      rows = fault('rows is missing'),
      rise = fault('rise is missing'),
      depth = 0.8,
      walkway = 0,
    } = source;
    const rowLabels = labelsIn(rows);
    const floorY =
      lastFloorY === undefined
        ? (source.height ?? fault('height is missing'))
        : (merged(own, copy.bands?.[index]).height ?? lastFloorY + rise);
    const bays = within(`rows ${rows}`, () => baySourcesOf(source, bayCount));
    const band = { source, rowLabels, frontM, floorY, riseM: rise, depthM: depth, walkwayM: walkway, bays };
    frontM += rowLabels.length * depth + walkway;
    lastFloorY = floorY + (rowLabels.length - 1) * rise;
    return band;
  });
}
