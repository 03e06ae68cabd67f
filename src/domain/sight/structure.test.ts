import * as fc from 'fast-check';
import { range } from 'remeda';
import { Ray, Vector3 } from 'three';
import { tinyHouse } from '../../../test/fixtures/tiny-house';
import { contains, rectangle } from '../geometry/polygon';
import type { Prism } from '../geometry/prism';
import { onPlan, type Vec3 } from '../geometry/vector';
import { isOpaque } from '../venue/masses';
import { firstHit } from './structure';

function trianglesOf(prism: Prism): Vector3[][] {
  const bottom = prism.map(([x, z, y]) => new Vector3(x, y, z));
  const top = prism.map(([x, z, , y]) => new Vector3(x, y, z));
  const walls = range(0, 4).map((at) => [bottom[at], bottom[(at + 1) % 4], top[(at + 1) % 4], top[at]]);
  return [bottom, top, ...walls].flatMap(([a, b, c, d]) => [
    [a, b, c],
    [a, c, d],
  ]);
}

const metres = (min: number, max: number) =>
  fc.noBias(fc.integer({ min: min * 1000, max: max * 1000 })).map((millimetres) => millimetres / 1000);

/** Sloping slabs of either winding, some of them outside the building. */
const prisms = fc
  .tuple(metres(-130, 130), metres(-130, 130), metres(0, 360), metres(1, 90), metres(0, 20), fc.boolean())
  .map(([x, z, facingDeg, widthM, y, reversed]): Prism => {
    const corners = rectangle([x, z], facingDeg, widthM, 6).map(
      (corner, index) => [corner[0], corner[1], y + (index < 2 ? 0 : 3), y + (index < 2 ? 8 : 14)] as const,
    );
    return reversed ? corners.reverse() : corners;
  });
const points = fc.tuple(metres(-110, 110), metres(0, 40), metres(-110, 110));

it('finds the same first hit as testing every triangle', () => {
  let hits = 0;
  const agrees = fc.property(
    fc.array(prisms, { minLength: 20, maxLength: 20 }),
    points,
    points,
    (all, from: Vec3, to: Vec3) => {
      const outlines = all.map((prism) => prism.map(([x, z]) => [x, z] as const));
      fc.pre(!outlines.some((outline) => contains(outline, onPlan(from))));
      const ray = new Ray(new Vector3(...from)).lookAt(new Vector3(...to));
      const travels = all
        .flatMap(trianglesOf)
        .map(
          ([a, b, c]) =>
            ray.intersectTriangle(a, b, c, false, new Vector3())?.distanceTo(ray.origin) ?? Infinity,
        );
      const house = tinyHouse({
        solids: [{ kind: 'wall', colour: '#000000', layoutIds: null, prisms: all }],
      });
      const hit = firstHit(house, from, ray.direction.toArray(), Infinity, isOpaque);
      if (hit) hits++;
      expect(hit?.travel ?? Infinity).toBeCloseTo(Math.min(...travels), 6);
    },
  );
  fc.assert(agrees, { seed: 1, numRuns: 250 });
  expect(hits).toBeGreaterThan(60);
});
