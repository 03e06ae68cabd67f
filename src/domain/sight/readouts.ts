import { distance, distance3, onPlan, toDegrees } from '../geometry/vector';
import type { Place } from '../venue/block';
import type { House } from '../venue/house';
import { hiddenPctOf } from './crowd';
import { blockedPctOf, peopleAhead } from './straight-ahead';
import type { Readouts } from './types';
import { BODY, eyeAt, type Viewer } from './viewer';

export function readoutsOf(house: House, place: Place, viewer: Viewer): Readouts {
  const { target } = house;
  const eye = eyeAt(place, viewer);
  const people = peopleAhead(house, place, eye);
  const hiddenPct = hiddenPctOf(house, place, viewer, BODY.leanM);
  return {
    eye,
    distanceM: distance3(eye, target),
    angleDeg: toDegrees(Math.atan2(eye[1] - target[1], distance(onPlan(eye), onPlan(target)))),
    blockedPct: blockedPctOf(eye, target, people, viewer),
    hiddenPct,
    // A sightline down an aisle crosses no one, though the crowd on either side still hides the stage.
    nobodyAhead: people.length === 0 && Math.round(hiddenPct) === 0,
  };
}
