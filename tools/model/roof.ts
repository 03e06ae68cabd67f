import { boundsOf, centroidOf, edgesOf, rayToOutline, type Polygon } from '@/domain/geometry/polygon';
import {
  at,
  between,
  facingOf,
  forwardOf,
  move,
  raised,
  subtract,
  type Vec2,
} from '@/domain/geometry/vector';
import type { House } from '@/domain/venue/house';
import type { Roof } from '@/domain/venue/model';
import { ceilingOf, hasRidge, outwardOfRidge } from '@/domain/venue/roof';
import { rgbOf, tinted } from '@/scene/venue/colour';
import { roofFinishOf } from '@/scene/venue/finishes';
import type { Uv } from '@/scene/venue/quad';
import { gridIndices, type Shapes } from '@/scene/venue/shapes';
import { range, sortBy, unique } from 'remeda';
import type { Parts } from './parts';
import { addLattice } from './solids';

const SECTORS = 48;
const RINGS = 10;
/** A pale crown up to this share of the roof is lit from behind. */
const WIDEST_SKYLIGHT = 0.3;
const GIRDER_SPACING_M = 16;

/** A point of the roof, with how far it is from the middle to the eave, and how many ribs round or along. */
interface Knot {
  point: Vec2;
  outward: number;
  ribs: number;
}

/** The knots at one share of the way out. A ridged roof has two slopes, and so two of these. */
type Slope = (outward: number) => Knot[];

const ascending = (values: number[]) => sortBy(unique(values), (value) => value);

function roundSlopeOf(rim: Polygon): Slope {
  const middle = centroidOf(rim);
  const cornersDeg = rim.map((corner) => (facingOf(subtract(corner, middle)) + 360) % 360);
  const eave = ascending([
    ...range(0, SECTORS + 1).map((sector) => (360 * sector) / SECTORS),
    ...cornersDeg,
  ]).map((bearingDeg) => ({
    end: move(middle, forwardOf(bearingDeg), rayToOutline(middle, forwardOf(bearingDeg), rim)),
    ribs: (SECTORS * bearingDeg) / 360,
  }));
  return (outward) => eave.map(({ end, ribs }) => ({ point: between(middle, end, outward), outward, ribs }));
}

/** Where a line along Z enters and leaves the rim. */
function crossingAt(rim: Polygon, x: number): Vec2[] {
  const zs = edgesOf(rim).flatMap(([from, to]) => {
    const share = (x - from[0]) / (to[0] - from[0]);
    return share > -1e-6 && share < 1 + 1e-6 ? [between(from, to, share)[1]] : [];
  });
  return [
    [x, Math.min(...zs)],
    [x, Math.max(...zs)],
  ];
}

function ridgedSlopesOf(rim: Polygon): Slope[] {
  const { minX, maxX } = boundsOf(rim);
  return [minX, maxX].map(
    (eaveX) => (outward) =>
      crossingAt(rim, ((minX + maxX) / 2) * (1 - outward) + eaveX * outward).map((point) => ({
        point,
        outward,
        ribs: point[1] / 4.5,
      })),
  );
}

const CELLS: Record<Roof['pattern'], (offset: Vec2, knot: Knot) => Uv> = {
  quilt: ([x, z]) => [(x + z) / 12, (x - z) / 12],
  triangles: ([x, z]) => [(x - z / Math.sqrt(3)) / 10, (2 * z) / Math.sqrt(3) / 10],
  rings: (_, { ribs, outward }) => [ribs, outward * 8],
  ribs: (_, { ribs, outward }) => [ribs, outward * 8],
  trusses: ([x, z]) => [x / 8, z / 8],
  panels: ([x, z]) => [x / 5, z / 5],
};

function addGirders(shapes: Shapes, roof: Roof, rim: Polygon): void {
  const ceilingAt = ceilingOf(roof, rim);
  const middle = centroidOf(rim);
  const { minX, maxX, minZ, maxZ } = boundsOf(rim);
  const toRim = (from: Vec2, direction: Vec2) => move(from, direction, rayToOutline(from, direction, rim));
  const bays = Math.round((maxZ - minZ) / GIRDER_SPACING_M);
  const [ridgeStart, ridgeEnd] = crossingAt(rim, (minX + maxX) / 2);
  const girders =
    roof.shape === 'dome' || roof.shape === 'cone'
      ? range(0, 20).map((index) => [
          move(middle, forwardOf(index * 18), 6),
          toRim(middle, forwardOf(index * 18)),
        ])
      : range(1, bays).flatMap((bay) => {
          const onRidge = between(ridgeStart, ridgeEnd, bay / bays);
          return [-1, 1].map((hand) => [onRidge, toRim(onRidge, [hand, 0])]);
        });
  const depthM = Math.min(3.5, (maxX - minX) / 55);
  for (const [from, to] of girders) {
    const chord = range(0, 6)
      .map((step) => between(from, to, step / 5.5))
      .map((point) => at(point, ceilingAt(point)));
    chord.slice(1).forEach((end, index) => {
      addLattice(
        shapes,
        [raised(chord[index], -depthM), raised(end, -depthM), end, chord[index]],
        rgbOf(roof.lineColour),
      );
    });
  }
}

export function addRoof(parts: Parts, { venue, layout: { rim } }: House): void {
  const { roof } = venue.building;
  if (!roof) return;
  const ceilingAt = ceilingOf(roof, rim);
  const middle = centroidOf(rim);
  const corners = hasRidge(roof) ? rim.map((corner) => outwardOfRidge(boundsOf(rim), corner)) : [];
  const crownShare = roof.crown?.share ?? 0;
  const shares = ascending([...range(0, RINGS + 1).map((ring) => ring / RINGS), ...corners, crownShare]);

  const addBand = (slope: Slope, band: number[], colour: string, finish = roofFinishOf(roof)) => {
    const knots = band.flatMap(slope);
    parts.of('roof').mesh(
      knots.map(({ point }) => at(point, ceilingAt(point))),
      gridIndices(band.length, knots.length / band.length),
      {
        colour: (_, index) => tinted(rgbOf(colour), 1.04 - 0.26 * knots[index].outward ** 3),
        finish,
      },
      knots.map((knot) => CELLS[roof.pattern](subtract(knot.point, middle), knot)),
    );
  };
  for (const slope of hasRidge(roof) ? ridgedSlopesOf(rim) : [roundSlopeOf(rim)]) {
    addBand(
      slope,
      shares.filter((share) => share >= crownShare),
      roof.colour,
    );
    if (!roof.crown) continue;
    const isSkylight = crownShare < WIDEST_SKYLIGHT && Math.min(...rgbOf(roof.crown.colour)) > 0.8;
    addBand(
      slope,
      shares.filter((share) => share <= crownShare),
      roof.crown.colour,
      isSkylight ? 'lightWall' : undefined,
    );
  }
  if (roof.pattern === 'trusses') addGirders(parts.of('decoration'), roof, rim);
}
