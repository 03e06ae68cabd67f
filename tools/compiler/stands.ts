import { dot, facingOf, subtract } from '@/domain/geometry/vector';
import type { Block } from '@/domain/venue/model';
import { range } from 'remeda';
import { bandsOf, type Band, type BaySource } from './bands';
import { baysOf, stripOf, type Bay } from './bays';
import { withId } from './block-id';
import { fault, within } from './fault';
import type { Frame } from './frame';
import { wordsIn } from './notation/series';
import { rowTableOf, seatingOf, type Row, type Seating } from './rows';
import type { StandSource, VenueSource } from './schema';

/** A block, and the name by which layouts close its stand. */
export interface StandBlock {
  standName: string;
  block: Block;
}

/** Unbroken rows of one band in one bay: what becomes a block. */
interface Piece extends Seating {
  bayIndex: number;
  band: Band;
  source: BaySource;
  frontM: number;
}

const nameOf = (bayIndex: number, { block }: BaySource) =>
  block ? `block ${block} (bay ${bayIndex + 1})` : `bay ${bayIndex + 1}`;

function unbrokenRunsOf(rows: Row[]): Row[][] {
  const runs: Row[][] = [];
  rows.forEach((row, nth) => {
    if (rows[nth - 1]?.index !== row.index - 1) runs.push([]);
    runs[runs.length - 1].push(row);
  });
  return runs;
}

function piecesOf(band: Band, bays: Bay[], standRows: string[]): Piece[] {
  const { numbers, omit } = band.source;
  const numbering = { standRows, kept: rowTableOf(numbers), omitted: rowTableOf(omit), reached: new Map() };
  const order = range(0, bays.length);
  if (band.bays.every((source) => source?.numbering !== 'along')) order.reverse();
  return order.flatMap((bayIndex) => {
    const source = band.bays[bayIndex];
    if (!source) return [];
    const seating = within(nameOf(bayIndex, source), () =>
      seatingOf(bays[bayIndex], band, source, numbering),
    );
    return unbrokenRunsOf(seating.rows).map((rows) => {
      return { ...seating, rows, bayIndex, band, source, frontM: band.frontM + rows[0].index * band.depthM };
    });
  });
}

function addressOf(source: BaySource, venue: VenueSource) {
  const declared = (table: 'levels' | 'sides' | 'zones') => (id: string) =>
    venue[table]?.[id] ? id : fault(`"${id}" is not among the venue's ${table}`);
  const supporters = source.supporters || null;
  if (supporters !== null && supporters !== 'home' && supporters !== 'visitor') {
    fault('supporters must be home, visitor or -');
  }
  if (!/^(#?[0-9a-f]{6})?$/i.test(source.colour)) fault(`"${source.colour}" is not a colour`);
  return {
    label: source.block,
    floor: declared('levels')(source.level),
    side: source.side ? declared('sides')(source.side) : null,
    zones: wordsIn(source.zone).map(declared('zones')),
    gates: wordsIn(source.gate),
    aisles: wordsIn(source.aisle),
    supporters,
    seatColour: source.colour ? source.colour.replace(/^#?/, '#') : venue.building.seatColour,
  } satisfies Partial<Block>;
}

function shapeOf({ band, rows, seatWidthM, sense, frontM }: Piece, bay: Bay, nextFrontM?: number) {
  const origin = rows[0].seats[0].at;
  const backM = nextFrontM ?? frontM + rows.length * band.depthM + band.walkwayM;
  return {
    originX: origin[0],
    originY: band.floorY + rows[0].index * band.riseM,
    originZ: origin[1],
    facingDeg: facingOf(subtract([0, 0], bay.backward)),
    rowDepth: band.depthM,
    rowRise: band.riseM,
    seatWidth: seatWidthM,
    direction: sense === bay.hand ? 1 : -1,
    rowCount: rows.length,
    rowLabels: rows.map(({ index }) => band.rowLabels[index]),
    seatsPerRow: rows.map(({ seats }) => seats[seats.length - 1].number - seats[0].number + 1),
    firstNumbers: rows.map(({ seats }) => seats[0].number),
    rowOffsets: rows.map(({ seats }) => sense * dot(subtract(seats[0].at, origin), bay.along)),
    gaps: rows.flatMap(({ seats }, rowIndex) => {
      const columns = seats.map(({ number }) => number - seats[0].number);
      return columns.flatMap((column, nth): Block['gaps'] =>
        columns[nth + 1] > column + 1 ? [[rowIndex, column + 1, columns[nth + 1] - 1]] : [],
      );
    }),
    deck: { outline: stripOf(bay, frontM, backM), thicknessM: band.source.thickness ?? null },
  } satisfies Partial<Block>;
}

/** Sweeps a stand's rows along its edge, and along that of each of its copies. */
export function blocksOfStand(
  stand: StandSource,
  venueId: string,
  venue: VenueSource,
  frame: Frame,
): StandBlock[] {
  const copies: Partial<StandSource['copies'][number]>[] = [{}, ...stand.copies];
  return copies.flatMap((copy, nth) =>
    within(`stand "${stand.name}"${nth > 0 ? `, copy ${nth}` : ''}`, () => {
      const bays = baysOf(
        frame.path(stand.edge, copy),
        stand.faces ? frame.point(stand.faces, copy) : frame.middle,
        stand.back ? frame.path(stand.back, copy) : undefined,
      );
      const bands = bandsOf(stand, copy, bays.length);
      const standRows = bands.flatMap(({ rowLabels }) => rowLabels);
      const pieces = bands.flatMap((band) => piecesOf(band, bays, standRows));
      return pieces.map((piece) => {
        const { bayIndex, source, band } = piece;
        const behind = pieces.find((other) => other.bayIndex === bayIndex && other.frontM > piece.frontM);
        const block = withId({
          venueId,
          ...within(nameOf(bayIndex, source), () => addressOf(source, venue)),
          layoutIds: band.source.layouts ? wordsIn(band.source.layouts) : null,
          knownTo: band.source.knownTo ?? 'seat',
          ...shapeOf(piece, bays[bayIndex], behind?.frontM),
          floorPlace: null,
        });
        return { standName: copy.name ?? stand.name, block };
      });
    }),
  );
}
