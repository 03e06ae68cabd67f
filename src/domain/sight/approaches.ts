import { closestOnOutline, closestOnPath } from '../geometry/polygon';
import { distance3, onPlan, type Vec2, type Vec3 } from '../geometry/vector';
import type { House } from '../venue/house';
import { stageOutlineOf, TROLLEY_DECK_Y } from '../venue/stage-setup';
import { atWaist } from './subjects';
import type { Approach } from './types';

/** How close a performer can come on each stage and on the trolley, nearest first. */
export function approachesOf({ layout: { stage }, platforms, trolleyRoute }: House, eye: Vec3): Approach[] {
  if (!stage) return [];
  const seat = onPlan(eye);
  const approach = (kind: Approach['kind'], closest: Vec2, deckY: number): Approach => {
    const point = atWaist(closest, deckY);
    return { kind, point, distanceM: distance3(eye, point) };
  };
  const approaches = [
    approach('mainStage', closestOnOutline(stageOutlineOf(stage), seat), stage.deckY),
    ...platforms.map(({ kind, outline, deckY }) => approach(kind, closestOnOutline(outline, seat), deckY)),
  ];
  if (trolleyRoute.length > 0) {
    approaches.push(approach('trolley', closestOnPath(trolleyRoute, seat), TROLLEY_DECK_Y));
  }
  return approaches.sort((a, b) => a.distanceM - b.distanceM);
}
