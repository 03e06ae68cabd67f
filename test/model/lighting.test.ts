import { sunStateAt } from '@/domain/sight/sun';
import { floorAt, type Place } from '@/domain/venue/block';
import { openHouse } from '@/domain/venue/house';
import { lightingOf } from '@/scene/venue/lighting';
import { SUN_MAP_SIZE, SUN_MAP_SLACK_M, SUN_MAP_TOP_Y, type SunMap } from '@/scene/venue/sun-map';
import { Vector3 } from 'three';
import { compiledVenue, venueIds } from '../../tools/compiled-venues';
import { randomPlacesIn } from '../fixtures/random-places';

const japanTime = (clock: string) => new Date(`2026-08-01T${clock}+09:00`);

/** The shader's test, at a seated face. */
function isSunlit({ matrix, texels }: SunMap, place: Place): boolean {
  const face = new Vector3(...floorAt(place)).add(new Vector3(0, 1.2, 0));
  const { x, y } = face.clone().applyMatrix4(matrix).floor();
  return (texels[4 * (y * SUN_MAP_SIZE + x)] / 255) * SUN_MAP_TOP_Y <= face.y + SUN_MAP_SLACK_M;
}

describe.each(
  venueIds()
    .map(compiledVenue)
    .filter(({ site }) => site),
)('$id', (venue) => {
  const house = openHouse(venue, venue.layouts[0]);

  it.each(['13:00', '16:30'])('casts the shadows that the sun answers give at %s', (clock) => {
    const at = japanTime(clock);
    const { sunMap } = lightingOf(house, at);
    const places = randomPlacesIn(house, 400);
    const agreeing = places.filter(
      (place) => sunMap && isSunlit(sunMap, place) === (sunStateAt(house, place, at) !== 'shade'),
    );
    expect(agreeing.length / places.length).toBeGreaterThan(0.95);
  });

  it('grows darker through the evening, and casts no shadow after sunset', () => {
    const [noon, dusk, night] = ['12:00', '19:00', '22:00'].map((clock) =>
      lightingOf(house, japanTime(clock)),
    );
    expect(noon.darkness).toBe(0);
    expect(dusk.darkness).toBeGreaterThan(0);
    expect(night.darkness).toBeGreaterThan(dusk.darkness);
    expect(night.sunMap).toBeNull();
  });

  it('shows a game by day and a concert at dusk when no time is given', () => {
    expect(lightingOf(house, null).sunMap === null).toBe(house.layout.stage !== null);
  });
});
