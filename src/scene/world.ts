import { isDeepEqual, partition } from 'remeda';
import type { Object3D } from 'three';
import { distance, dot, onPlan, subtract, unit, type Vec3 } from '../domain/geometry/vector';
import { eyeAt, leaned } from '../domain/sight/viewer';
import { floorAt } from '../domain/venue/block';
import { openHouse } from '../domain/venue/house';
import type { Venue } from '../domain/venue/model';
import { naturalLeanM } from './lean';
import type { Shot } from './messages';
import { castOf } from './people/cast';
import { crowdOf, othersFrom, poseCrowd, rangeTo, type Spectator } from './people/crowd';
import type { Person } from './people/figure';
import { unhidden } from './people/occlusion';
import type { Gathering } from './people/people';
import { lightingOf, type Lighting } from './venue/lighting';
import { loadVenueModel } from './venue/venue-model';

/** All that there is to see from one eye, whichever way it turns. */
export interface Outlook {
  eye: Vec3;
  lookAt: Vec3;
  structure: Object3D;
  lighting: Lighting;
  gathering: Gathering;
}

/** Keeps a result for as long as its key stays equal. */
function createMemo<Value>() {
  let kept: { key: unknown; value: Value } | null = null;
  return (key: unknown, make: () => Value): Value => {
    if (!kept || !isDeepEqual(kept.key, key)) kept = { key, value: make() };
    return kept.value;
  };
}

/** See-through clears the view down to this far below the point looked at. */
const CLEARED_BELOW_M = 2;
/** Glass behind glass adds up to a wall, so those in the way beyond this range are left out. */
const GHOST_RANGE_M = 3;

function isInTheWayOf(eye: Vec3, lookAt: Vec3): (person: Person) => boolean {
  const rangeM = distance(onPlan(eye), onPlan(lookAt));
  const ahead = unit(subtract(onPlan(lookAt), onPlan(eye)));
  const slope = (lookAt[1] - CLEARED_BELOW_M - eye[1]) / rangeM;
  return (person) => {
    const aheadM = dot(subtract(onPlan(person.floor), onPlan(eye)), ahead);
    const awayM = rangeTo(person, eye);
    if (aheadM < awayM / 2 || awayM > rangeM || person.floor[1] > eye[1]) return false;
    const lineY = eye[1] + slope * aheadM;
    return (
      awayM < GHOST_RANGE_M ||
      (aheadM > 0.85 * awayM && person.floor[1] < lineY && person.floor[1] + person.crownM > lineY)
    );
  };
}

/** One layout with its model. Each step from shot to outlook is redone only when its own inputs change. */
export async function loadWorld(venue: Venue, model: ArrayBuffer) {
  const [layout] = venue.layouts;
  const plain = openHouse(venue, layout);
  const venueModel = await loadVenueModel(model, plain);
  const memos = {
    house: createMemo<typeof plain>(),
    lighting: createMemo<Lighting>(),
    crowd: createMemo<Spectator[]>(),
    others: createMemo<Spectator[]>(),
    lean: createMemo<number>(),
    gathering: createMemo<Gathering>(),
  };

  /** The outlook holds until the next call, which may move the same model and people. */
  function outlookOf(shot: Shot): Outlook {
    const { setup, atMs, crowdSeed, viewer, seeThrough } = shot;
    const block = plain.blocks.find(({ id }) => id === shot.blockId);
    if (!block) throw new Error(`${layout.id} has no block ${shot.blockId}`);
    const place = { block, rowIndex: shot.rowIndex, column: shot.column };
    const floor = floorAt(place);
    const lookAt = shot.lookAt ?? plain.target;

    const house = memos.house(setup, () => openHouse(venue, layout, setup));
    const lighting = memos.lighting(atMs, () => lightingOf(plain, atMs === null ? null : new Date(atMs)));
    const crowd = memos.crowd([setup, crowdSeed], () => crowdOf(house, lighting, crowdSeed));
    const others = memos.others([setup, crowdSeed, floor], () => othersFrom(crowd, floor));
    const leanM =
      shot.leanM ??
      memos.lean([setup, crowdSeed, floor, viewer.posture, lookAt], () =>
        naturalLeanM(others, place, viewer.posture, lookAt),
      );
    const eye = leaned(eyeAt(place, viewer), lookAt, leanM);
    const gathering = memos.gathering([setup, crowdSeed, eye, viewer, seeThrough && lookAt], () => {
      poseCrowd(crowd, viewer);
      const [inTheWay, rest] = seeThrough ? partition(others, isInTheWayOf(eye, lookAt)) : [[], others];
      return {
        cast: castOf(house, eye),
        spectators: unhidden(rest, eye),
        ghosts: inTheWay.filter((person) => rangeTo(person, eye) < GHOST_RANGE_M),
        posture: viewer.posture,
      };
    });
    venueModel.update(house, eye, lighting);
    return { eye, lookAt, structure: venueModel.object, lighting, gathering };
  }

  return { house: plain, structure: venueModel.object, outlookOf, dispose: () => venueModel.dispose() };
}

export type World = Awaited<ReturnType<typeof loadWorld>>;
