import type { Vec3 } from '@/domain/geometry/vector';
import type { Shapes } from '@/scene/venue/shapes';
import { times } from 'remeda';
import { Box3, Ray, Vector3 } from 'three';
import type { ModelPart } from '../../tools/model/read-model';

type Part = Pick<ModelPart, 'pass' | 'triangles'>;

const BATCH = 32;

/** What is added at run time, in the form in which a built model is read. */
export const partsOf = ({ passes }: Shapes): Part[] =>
  [...passes].map(([pass, { positions, indices }]) => {
    const cornerOf = (nth: number) => new Vector3().fromArray(positions, 3 * indices[nth]).toArray();
    return {
      pass,
      triangles: times(indices.length / 3, (nth) => [
        cornerOf(3 * nth),
        cornerOf(3 * nth + 1),
        cornerOf(3 * nth + 2),
      ]),
    };
  });

/** Gives the distance to the first triangle that would be drawn along a ray, or Infinity. */
export function casterOf(parts: Part[]): (from: Vec3, toward: Vec3) => number {
  const batches = parts.flatMap(({ pass, triangles }) =>
    times(Math.ceil(triangles.length / BATCH), (nth) => {
      const corners = triangles
        .slice(nth * BATCH, (nth + 1) * BATCH)
        .map((triangle) => triangle.map((corner) => new Vector3(...corner)));
      return {
        corners,
        box: new Box3().setFromPoints(corners.flat()).expandByScalar(0.01),
        isOneSided: pass === 'oneSided',
      };
    }),
  );
  const hit = new Vector3();
  return (from, toward) => {
    const ray = new Ray(new Vector3(...from)).lookAt(new Vector3(...toward));
    let nearestM = Infinity;
    for (const { corners, box, isOneSided } of batches) {
      if (!ray.intersectsBox(box)) continue;
      for (const [a, b, c] of corners) {
        if (ray.intersectTriangle(a, b, c, isOneSided, hit))
          nearestM = Math.min(nearestM, hit.distanceTo(ray.origin));
      }
    }
    return nearestM;
  };
}
