import { distance3, raised, subtract3 } from '@/domain/geometry/vector';
import { firstHit } from '@/domain/sight/structure';
import { eyeAt } from '@/domain/sight/viewer';
import { floorAt, placesOf } from '@/domain/venue/block';
import { isOnFloor } from '@/domain/venue/house';
import { isOpaque } from '@/domain/venue/masses';
import { furnitureOf } from '@/scene/venue/furniture';
import { readFileSync, statSync } from 'node:fs';
import { range, sum, sumBy } from 'remeda';
import { bundledPaths } from '../../tools/compiled-venues';
import { buildModel } from '../../tools/model/build-model';
import { readModel, type ModelPart } from '../../tools/model/read-model';
import { everyHouse } from '../fixtures/every-house';
import { placeNameOf, randomPlacesIn } from '../fixtures/random-places';
import { SEATED } from '../fixtures/tiny-house';
import { casterOf, partsOf } from './rays';

const MEGABYTE = 1_000_000;
const GOLDEN_ANGLE = 2.39996;

const houses = everyHouse();
const pathOf = (modelAsset: string) => `generated/models/${modelAsset}`;

it('keeps each model within 1 MB, and all with the databases within 12 MB', () => {
  const sizes = houses.map(({ layout }) => statSync(pathOf(layout.modelAsset)).size);
  expect(Math.max(...sizes)).toBeLessThanOrEqual(MEGABYTE);
  expect(sum(bundledPaths().map((path) => statSync(path).size))).toBeLessThanOrEqual(12 * MEGABYTE);
});

it('builds the same bytes as the asset build did', async () => {
  const [house] = houses;
  expect(readFileSync(pathOf(house.layout.modelAsset)).equals(await buildModel(house))).toBe(true);
}, 60_000);

it.each(houses)(
  '$layout.modelAsset hides the target behind nothing that the sightlines do not know of',
  async (house) => {
    const parts = await readModel(readFileSync(pathOf(house.layout.modelAsset)));
    const toDecoration = casterOf(
      parts.filter(({ kind, pass }) => (kind === 'decoration' || kind === 'glass') && pass !== 'sheer'),
    );
    const blinded = randomPlacesIn(house, 500).filter((place) => {
      const eye = eyeAt(place, SEATED);
      return (
        toDecoration(eye, house.target) < distance3(eye, house.target) &&
        !firstHit(house, eye, subtract3(house.target, eye), 1, isOpaque)
      );
    });
    expect(blinded.map(placeNameOf)).toEqual([]);
  },
  60_000,
);

describe.each(houses.filter(({ venue, layout }) => layout === venue.layouts[0]))('$venue.id', (house) => {
  const places = randomPlacesIn(house, 60);
  let parts: ModelPart[];
  let cast: ReturnType<typeof casterOf>;
  beforeAll(async () => {
    parts = await readModel(readFileSync(pathOf(house.layout.modelAsset)));
    cast = casterOf(parts.filter(({ pass }) => pass !== 'sheer'));
  }, 60_000);

  it('has a floor within a step under every seat', () => {
    const toFloor = casterOf(parts.filter(({ kind }) => kind === 'deck' || kind === 'floor'));
    const sunken = house.blocks.filter(({ originY }) => originY < 0).flatMap(placesOf);
    const unsupported = [...places, ...sunken].filter((place) => {
      const [eye, floor] = [eyeAt(place, SEATED), floorAt(place)];
      const dropM = toFloor(eye, floor) - distance3(eye, floor);
      return !(dropM > -0.03 && dropM < place.block.rowRise / 2 + 0.03);
    });
    expect(unsupported.map(placeNameOf)).toEqual([]);
  });

  it('puts a tread under the viewer’s feet, within the budget of triangles', () => {
    const [place] = places.filter(({ block }) => !isOnFloor(block));
    const [eye, floor] = [eyeAt(place, SEATED), floorAt(place)];
    const furniture = partsOf(furnitureOf(house, eye));
    const underChair = raised(floor, 0.3);
    expect(Math.abs(casterOf(furniture)(underChair, floor) - 0.3)).toBeLessThan(0.02);
    expect(sumBy([...parts, ...furniture], ({ triangles }) => triangles.length)).toBeLessThan(130_000);
  });

  it('has no holes: a look in any direction meets something, or the sky', () => {
    const highest = house.venue.site ? -0.1 : 1;
    const leaks = places.flatMap((place, nth) => {
      const eye = eyeAt(place, SEATED);
      return range(4 * nth, 4 * nth + 4).flatMap((ray) => {
        const up = -1 + ((highest + 1) * (ray + 0.5)) / (4 * places.length);
        const level = Math.sqrt(1 - up ** 2);
        const [x, z] = [Math.sin(ray * GOLDEN_ANGLE) * level, Math.cos(ray * GOLDEN_ANGLE) * level];
        return cast(eye, [eye[0] + x, eye[1] + up, eye[2] + z]) === Infinity
          ? `from ${eye} along ${[x, up, z]}`
          : [];
      });
    });
    expect(leaks).toEqual([]);
  });
});
