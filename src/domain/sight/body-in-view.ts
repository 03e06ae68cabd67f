import { raised } from '../geometry/vector';
import type { Place } from '../venue/block';
import type { House } from '../venue/house';
import { isOpaque } from '../venue/masses';
import { PANEL } from './blocks-ahead';
import { shareByHeightOf } from './crowd';
import { blockerOf } from './obstacles';
import type { Answers, BodyInView } from './types';
import { BODY, eyeAt, leaned, type Viewer } from './viewer';

const FACE_M = 1.6;

/** The lowest part that must show for each verdict, in metres above a performer's feet. */
const BODY_PARTS: [BodyInView, number][] = [
  ['whole', 0.3],
  ['waistUp', 0.9],
  ['chestUp', 1.2],
  ['headOnly', FACE_M],
];
const MOSTLY = 2 / 3;
const SOMETIMES = 0.1;

/** How much of someone at the target shows past the structure, and over the crowd across most of the panel's width. */
export function bodyInViewOf(
  house: House,
  place: Place,
  viewer: Viewer,
): Pick<Answers, 'bodyInView' | 'targetHiddenBy'> {
  const eye = eyeAt(place, viewer);
  const leaning = [-BODY.leanM, BODY.leanM].map((leanM) => leaned(eye, house.target, leanM));
  const kindBetween = blockerOf(house, isOpaque);
  const hiderOf = (heightM: number) => {
    const part = raised(house.target, heightM - PANEL.heightM / 2);
    return leaning.every((from) => kindBetween(from, part)) ? kindBetween(eye, part) : null;
  };

  const targetHiddenBy = hiderOf(FACE_M);
  if (targetHiddenBy) return { bodyInView: 'obstructed', targetHiddenBy };
  const shareAt = shareByHeightOf(house, place, viewer);
  const lowestPart = (share: number) =>
    BODY_PARTS.find(([, heightM]) => shareAt(heightM) >= share && !hiderOf(heightM))?.[0];
  return { bodyInView: lowestPart(MOSTLY) ?? (lowestPart(SOMETIMES) ? 'glimpses' : 'none'), targetHiddenBy };
}
