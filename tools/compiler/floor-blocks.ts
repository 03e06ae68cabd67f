import { contains, rectangle, type Polygon } from '@/domain/geometry/polygon';
import { facingFrom, forwardOf, move, rightOf, type Vec2 } from '@/domain/geometry/vector';
import type { Block, FloorPlace, Layout, Stage } from '@/domain/venue/model';
import { range, sum } from 'remeda';
import { withId } from './block-id';
import { numberOf, seriesIn, seriesOf, wordsIn } from './notation/series';
import type { FloorSource } from './schema';

const GANGWAY_M = 0.7;
const STAGE_MOAT_M = 1.8;
const MIN_ROWS = 3;

/** One rectangle of the floor's grid, filled with chairs. */
interface Cell {
  label: string;
  centre: Vec2;
  facingDeg: number;
  rows: number;
  seats: number;
  place: Omit<FloorPlace, 'numberedThrough'>;
}

function gridOf(source: FloorSource, front: Vec2, facingDeg: number): Cell[] {
  const rows = seriesOf('rows', source.rows, source.bands.length).map(numberOf);
  const seats = seriesOf('seats', source.seats, source.bands.length).map(numberOf);
  return source.bands.flatMap((text, band) => {
    const labels = seriesIn(text);
    const rowsBefore = sum(rows.slice(0, band));
    const backM = (rowsBefore + rows[band] / 2) * source.depth + band * source.walkway;
    const pitchM = seats[band] * source.seatWidth + source.aisleWidth;
    const middle = move(front, forwardOf(facingDeg), -backM);
    return labels.map((label, column) => {
      const blocksBefore = source.numbering === 'rightward' ? column : labels.length - 1 - column;
      return {
        label,
        centre: move(middle, rightOf(facingDeg), (column - (labels.length - 1) / 2) * pitchM),
        facingDeg,
        rows: rows[band],
        seats: seats[band],
        place: {
          rowsBefore,
          seatsBefore: blocksBefore * seats[band],
          seatsAcross: labels.length * seats[band],
        },
      };
    });
  });
}

/** Turns a cell's chairs by quarters to face a point, and refills the same rectangle. */
function turnedToward(point: Vec2, cell: Cell, { seatWidth, depth }: FloorSource): Cell {
  const quarters = Math.round((facingFrom(cell.centre, point) - cell.facingDeg) / 90);
  const facingDeg = cell.facingDeg + 90 * quarters;
  if (quarters % 2 === 0) return { ...cell, facingDeg };
  const rows = Math.floor((cell.seats * seatWidth) / depth);
  return { ...cell, facingDeg, rows, seats: Math.floor((cell.rows * depth) / seatWidth) };
}

/** Sets out a show's loose chairs. A block keeps the whole rows that fit on the floor, clear of the stage. */
export function floorBlocksOf(
  source: FloorSource,
  front: Vec2,
  layout: Layout,
  stage: Stage,
  posts: Polygon[],
): Block[] {
  const { seatWidth, depth } = source;
  const moat = rectangle(
    stage.centre,
    stage.facingDeg,
    stage.widthM + 2 * STAGE_MOAT_M,
    stage.depthM + 2 * STAGE_MOAT_M,
  );
  const direction = source.numbering === 'rightward' ? 1 : -1;

  return gridOf(source, front, stage.facingDeg + 180).flatMap((square) => {
    const cell = layout.type === 'concertCenter' ? turnedToward(stage.centre, square, source) : square;
    const { facingDeg, seats } = cell;
    const at = (row: number, column = (seats - 1) / 2) => {
      const middle = move(cell.centre, forwardOf(facingDeg), ((cell.rows - 1) / 2 - row) * depth);
      return move(middle, rightOf(facingDeg), direction * (column - (seats - 1) / 2) * seatWidth);
    };
    const fits = range(0, cell.rows).map((row) => {
      const room = rectangle(at(row), facingDeg, seats * seatWidth + 2 * GANGWAY_M, depth + 2 * GANGWAY_M);
      const isTaken = (column: number) =>
        [moat, ...posts].some((outline) => contains(outline, at(row, column)));
      return room.every((corner) => contains(layout.floor, corner)) && !range(0, seats).some(isTaken);
    });
    const firstRow = fits.indexOf(true);
    const rowCount = [...fits, false].indexOf(false, firstRow) - firstRow;
    if (firstRow < 0 || rowCount < MIN_ROWS) return [];

    const [originX, originZ] = at(firstRow, 0);
    const rows = range(0, rowCount);
    const [a, b, c, d] = rectangle(
      at(firstRow + (rowCount - 1) / 2),
      facingDeg,
      seats * seatWidth,
      rowCount * depth,
    );
    return withId({
      venueId: layout.venueId,
      label: cell.label,
      floor: source.level,
      side: null,
      zones: wordsIn(source.zone),
      gates: wordsIn(source.gate),
      aisles: [],
      supporters: null,
      seatColour: source.colour,
      layoutIds: [layout.id],
      knownTo: 'seat',
      originX,
      originY: 0,
      originZ,
      facingDeg,
      rowDepth: depth,
      rowRise: 0,
      seatWidth,
      direction,
      rowCount,
      rowLabels: rows.map((row) => String(row + 1)),
      seatsPerRow: rows.map(() => seats),
      firstNumbers: rows.map(() => 1),
      rowOffsets: rows.map(() => 0),
      gaps: [],
      deck: { outline: [a, b, c, d], thicknessM: null },
      floorPlace: {
        ...cell.place,
        rowsBefore: cell.place.rowsBefore + firstRow,
        numberedThrough: source.numberedThrough,
      },
    });
  });
}
