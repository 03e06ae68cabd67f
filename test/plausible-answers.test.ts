import { answersOf } from '@/domain/sight/answers';
import { blockerOf } from '@/domain/sight/obstacles';
import { readoutsOf } from '@/domain/sight/readouts';
import { eyeAt, postureFor, usualViewer } from '@/domain/sight/viewer';
import type { Place } from '@/domain/venue/block';
import { isOpaque, type MassKind } from '@/domain/venue/masses';
import { everyHouse } from './fixtures/every-house';
import { placeNameOf, randomPlacesIn } from './fixtures/random-places';

/** Tickets are really sold behind these. Anything else before many seats is a slip in the venue's file. */
const USUAL_HIDERS: MassKind[] = ['pole', 'tower', 'wing', 'speaker', 'stage'];

const isWithin = (value: number, min: number, max: number) => value >= min && value <= max;

describe.each(everyHouse())('$layout.modelAsset', (house) => {
  const viewer = usualViewer(postureFor('auto', house.layout.type));
  const places = randomPlacesIn(house, 600).filter(({ block }) => !house.closedBlocks.has(block));

  it('gives figures in a plausible range', () => {
    const isPlausible = (place: Place) => {
      const { distanceM, angleDeg, blockedPct, hiddenPct } = readoutsOf(house, place, viewer);
      const { rowFromFront, seatsToAisle } = answersOf(house, place, viewer);
      return (
        isWithin(distanceM, 2, 250) &&
        isWithin(angleDeg, -30, 50) &&
        isWithin(rowFromFront, 1, 160) &&
        isWithin(seatsToAisle, 0, 30) &&
        [blockedPct, hiddenPct].every((percent) => isWithin(percent, 0, 100))
      );
    };
    expect(
      places
        .slice(0, 15)
        .filter((place) => !isPlausible(place))
        .map(placeNameOf),
    ).toEqual([]);
  });

  it('walls off fewer than 2% of its open seats from the target', () => {
    const kindBetween = blockerOf(house, (kind) => isOpaque(kind) && !USUAL_HIDERS.includes(kind));
    const walledOff = places.filter((place) => kindBetween(eyeAt(place, viewer), house.target));
    expect(walledOff.length / places.length).toBeLessThan(0.02);
  });
});
