import { cross, distance, dot, move, subtract, unit, type Vec2 } from '@/domain/geometry/vector';
import { sumBy } from 'remeda';
import { fault } from './fault';

/** The wedge of ground behind one straight piece of an edge. Neighbouring bays meet along their sides. */
export interface Bay {
  /** The direction in which the edge was written. */
  along: Vec2;
  backward: Vec2;
  /** 1 where `along` is the right hand of someone facing the front, −1 where it is the left. */
  hand: 1 | -1;
  /** Where a line this far behind the edge meets the bay's two sides, in the edge's order. */
  endsAt(backM: number): [Vec2, Vec2];
}

/** A side leans as far from square as the bay's other side, so that an arc's ends are radial. */
const reflected = (joint: Vec2, normal: Vec2) =>
  subtract(move([0, 0], normal, 2 * dot(joint, normal)), joint);

function mitresOf(edge: Vec2[], normals: Vec2[]): Vec2[] {
  const mitre = (a: Vec2, b: Vec2) => unit(move(a, b, 1));
  const [first, last] = [normals[0], normals[normals.length - 1]];
  const inner = normals.slice(1).map((normal, index) => mitre(normals[index], normal));
  if (inner.length === 0) return [first, first];
  if (distance(edge[0], edge[edge.length - 1]) < 0.01)
    return [mitre(first, last), ...inner, mitre(first, last)];
  return [reflected(inner[0], first), ...inner, reflected(inner[inner.length - 1], last)];
}

/** Sides run toward the matching points of `back`, or else halve each corner. */
export function baysOf(edge: Vec2[], faces: Vec2, back?: Vec2[]): Bay[] {
  if (edge.length < 2) fault('a path needs two points');
  if (back && back.length !== edge.length) fault(`back has ${back.length} points, and edge ${edge.length}`);
  const steps = edge.slice(1).map((point, index) => subtract(point, edge[index]));
  if (steps.some((step) => dot(step, step) === 0)) fault('a path repeats a point');

  const hand = sumBy(steps, (step, index) => cross(step, subtract(faces, edge[index]))) < 0 ? 1 : -1;
  const normals = steps.map(([x, z]) => unit([-z * hand, x * hand]));
  const joints = back?.map((point, index) => subtract(point, edge[index])) ?? mitresOf(edge, normals);

  return normals.map((backward, index) => {
    const sideAt = (corner: number, backM: number) =>
      move(edge[corner], joints[corner], backM / dot(joints[corner], backward));
    return {
      along: unit(steps[index]),
      backward,
      hand,
      endsAt: (backM) => [sideAt(index, backM), sideAt(index + 1, backM)],
    };
  });
}

/** Front left, front right, back right and back left of a strip across the bay. */
export function stripOf(bay: Bay, fromM: number, toM: number): [Vec2, Vec2, Vec2, Vec2] {
  const [front, back] = [bay.endsAt(fromM), bay.endsAt(toM)];
  const [left, right] = bay.hand === 1 ? [0, 1] : [1, 0];
  return [front[left], front[right], back[right], back[left]];
}
