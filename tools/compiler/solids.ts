import { hullOf } from '@/domain/geometry/polygon';
import { prismOf, type Prism } from '@/domain/geometry/prism';
import { between, distance, facingFrom, facingOf, type Vec2 } from '@/domain/geometry/vector';
import type { Screen, Solid } from '@/domain/venue/model';
import { baysOf, stripOf } from './bays';
import { fault, within } from './fault';
import type { Frame } from './frame';
import { numberOf, rampOf, seriesIn, seriesOf, wordsIn } from './notation/series';
import { POST_SHAPES } from './prisms';
import type { Placement, SolidSource, VenueSource } from './schema';

type Strip = Pick<SolidSource, 'setback' | 'depth' | 'bottom' | 'top'>;

/** For each piece of a path, the front and back heights at its start and at its end. */
function heightsAlong(name: string, text: string, pieceCount: number): [number[], number[]][] {
  const isByPoint = seriesIn(text).length === pieceCount + 1;
  const heights = seriesOf(name, text, pieceCount + Number(isByPoint)).map((value) => rampOf(value, 2));
  return heights.slice(0, pieceCount).map((start, piece) => [start, heights[piece + Number(isByPoint)]]);
}

function stripsAlong(path: Vec2[], faces: Vec2, { setback, depth, bottom, top }: Strip): Prism[] {
  const bays = baysOf(path, faces);
  const levels = [heightsAlong('bottom', bottom, bays.length), heightsAlong('top', top, bays.length)];
  return bays.flatMap((bay, piece) => {
    const [bottoms, tops] = levels.map((heights) => {
      const [left, right] = bay.hand === 1 ? heights[piece] : [heights[piece][1], heights[piece][0]];
      return [left[0], right[0], right[1], left[1]];
    });
    const prism: Prism = stripOf(bay, setback, setback + depth).map(([x, z], at) => [
      x,
      z,
      bottoms[at],
      tops[at],
    ]);
    // A deep strip that also slopes along its path is not flat, but each of its two triangles is.
    const isWarped = depth > 1 && [bottoms, tops].some(([a, b, c, d]) => a !== b || c !== d);
    return isWarped ? [prism.slice(0, 3), [prism[2], prism[3], prism[0]]] : [prism];
  });
}

function prismsOf(source: SolidSource, frame: Frame, placement: Placement): Prism[] {
  const faces = source.faces ? frame.point(source.faces, placement) : frame.middle;
  if (source.along) return stripsAlong(frame.path(source.along, placement), faces, source);
  if (source.outline) {
    return [
      prismOf(hullOf(frame.path(source.outline, placement)), numberOf(source.bottom), numberOf(source.top)),
    ];
  }
  const points = frame.path(source.at ?? fault('needs along, at or outline'), placement);
  const bottoms = seriesOf('bottom', source.bottom, points.length).map(numberOf);
  const tops = seriesOf('top', source.top, points.length).map(numberOf);
  return points.flatMap((at, nth) =>
    POST_SHAPES[source.shape]({
      at,
      facingDeg: facingFrom(at, faces),
      widthM: source.width,
      depthM: source.depth,
      bottomY: bottoms[nth],
      topY: tops[nth],
    }),
  );
}

export const solidOf = (source: SolidSource, frame: Frame): Solid =>
  within(`solid "${source.name}"`, () => {
    const prisms = [{}, ...source.copies].flatMap((placement) => prismsOf(source, frame, placement));
    if (prisms.flat().some(([, , bottomY, topY]) => topY <= bottomY))
      fault('its top is not above its bottom');
    const layoutIds = source.layouts ? wordsIn(source.layouts) : null;
    return { kind: source.kind, colour: source.colour, layoutIds, prisms };
  });

/** The outfield fence and the two foul poles. */
export function solidsOfField(field: NonNullable<VenueSource['field']>, frame: Frame): Solid[] {
  const fence = frame.path(field.fence);
  const panels = stripsAlong(fence, frame.middle, {
    setback: 0,
    depth: 0.2,
    bottom: '0',
    top: field.fenceHeight,
  });
  const poles = [fence[0], fence[fence.length - 1]].flatMap((at) =>
    POST_SHAPES.round({ at, facingDeg: 0, widthM: 0.35, depthM: 0.35, bottomY: 0, topY: field.poleHeight }),
  );
  return [
    { kind: 'fence', colour: field.fenceColour, layoutIds: null, prisms: panels },
    { kind: 'pole', colour: field.poleColour, layoutIds: null, prisms: poles },
  ];
}

/** The front face of a screen's prism. */
export function screenOn([[leftX, leftZ, bottomY, topY], [rightX, rightZ]]: Prism): Screen {
  const [x, z] = between([leftX, leftZ], [rightX, rightZ]);
  return {
    centre: [x, (bottomY + topY) / 2, z],
    facingDeg: facingOf([rightZ - leftZ, leftX - rightX]),
    widthM: distance([leftX, leftZ], [rightX, rightZ]),
    heightM: topY - bottomY,
  };
}
