import { contains } from '@/domain/geometry/polygon';
import { onPlan, type Vec3 } from '@/domain/geometry/vector';
import { isThroughNet, obstaclesOf } from '@/domain/sight/obstacles';
import { subjectsOf } from '@/domain/sight/subjects';
import { eyeAt } from '@/domain/sight/viewer';
import { openHouse } from '@/domain/venue/house';
import { stageOutlineOf } from '@/domain/venue/stage-setup';
import { readFileSync } from 'node:fs';
import { countBy, groupBy, sumBy, unique, values } from 'remeda';
import {
  BufferGeometry,
  DoubleSide,
  Float32BufferAttribute,
  Mesh,
  MeshBasicMaterial,
  Raycaster,
  Vector3,
} from 'three';
import { compiledVenue, venueIds } from '../tools/compiled-venues';
import { readModel } from '../tools/model/read-model';
import { placeNameOf, randomPlacesIn } from './fixtures/random-places';
import { SEATED } from './fixtures/tiny-house';

const SEATS_A_LAYOUT = 3;

/** The figures take a stand as a smooth slope where the model has steps, and drop the smallest shares. */
const TOLERANCE_PCT = 5;

const BOTH_SIDES = new MeshBasicMaterial({ side: DoubleSide });
const isSeeThrough = (kind: string) => kind === 'net' || kind === 'glass';

/** Cut into tiles, so that the ray caster can pass over most of the model by its bounds. */
async function meshesOf(modelAsset: string): Promise<Mesh[]> {
  const parts = await readModel(readFileSync(`generated/models/${modelAsset}`));
  return parts
    .filter(({ kind, pass }) => kind !== 'decoration' && pass !== 'glow')
    .flatMap(({ kind, triangles }) =>
      values(groupBy(triangles, (corners) => `${corners[0][0] >> 4},${corners[0][2] >> 4}`)).map((tile) => {
        const geometry = new BufferGeometry().setAttribute(
          'position',
          new Float32BufferAttribute(tile.flat(2), 3),
        );
        geometry.computeBoundingBox();
        geometry.computeBoundingSphere();
        return Object.assign(new Mesh(geometry, BOTH_SIDES), { name: kind });
      }),
    );
}

function kindsBetween(meshes: Mesh[], eye: Vec3, point: Vec3): string[] {
  const from = new Vector3(...eye);
  const span = new Vector3(...point).sub(from);
  const caster = new Raycaster(from, span.clone().normalize(), 0, span.length());
  // The caster's own bounds test first transforms each sphere, which takes most of the time under Jest.
  const near = meshes.filter(
    ({ geometry: { boundingSphere } }) => boundingSphere && caster.ray.intersectsSphere(boundingSphere),
  );
  return caster.intersectObjects(near, false).map(({ object }) => object.name);
}

describe.each(venueIds())('%s', (id) => {
  const venue = compiledVenue(id);

  it.each(venue.layouts)('$id: the obstacle figures agree with rays cast at the model', async (layout) => {
    const house = openHouse(venue, layout);
    const meshes = await meshesOf(layout.modelAsset);
    const disagreements: object[] = [];

    for (const place of randomPlacesIn(house, SEATS_A_LAYOUT)) {
      const seat = placeNameOf(place);
      const eye = eyeAt(place, SEATED);
      // A closed seat that the stage is built over looks out from inside the set, where faces coincide.
      if (layout.stage && contains(stageOutlineOf(layout.stage), onPlan(eye))) continue;
      const figures = obstaclesOf(house, eye).map((figure) =>
        figure.kind === 'deckAbove' ? { ...figure, kind: 'deck' } : figure,
      );

      for (const { name, points } of subjectsOf(house, eye)) {
        const hides = (kind: string) => kind !== name && kind !== 'rail' && !isSeeThrough(kind);
        const counts = countBy(points, (point) => kindsBetween(meshes, eye, point).find(hides));
        const stated = figures.filter(({ subject }) => subject === name);
        for (const kind of unique([...Object.keys(counts), ...stated.map((figure) => figure.kind)])) {
          const castPct = (100 * (counts[kind] ?? 0)) / points.length;
          const statedPct = sumBy(stated, (figure) => (figure.kind === kind ? figure.hiddenPct : 0));
          if (Math.abs(castPct - statedPct) > TOLERANCE_PCT)
            disagreements.push({ seat, name, kind, castPct, statedPct });
        }
      }

      const throughNet = kindsBetween(meshes, eye, house.target).some(isSeeThrough);
      if (isThroughNet(house, eye) !== throughNet) disagreements.push({ seat, throughNet });
    }
    expect(disagreements).toEqual([]);
  });
});
