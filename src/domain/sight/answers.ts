import { distance3 } from '../geometry/vector';
import { rowFloorY, type Place } from '../venue/block';
import type { House } from '../venue/house';
import { approachesOf } from './approaches';
import { bodyInViewOf } from './body-in-view';
import { isThroughNet, obstaclesOf } from './obstacles';
import { recommendedPowerAt, STABILISED_FROM_POWER } from './optics';
import { offAxisDegOf, seatsToAisleOf, supportersOf } from './position';
import { screensFacing } from './subjects';
import { isCovered } from './sun';
import { rowFromFrontOf } from './true-row';
import type { Answers } from './types';
import { eyeAt, type Viewer } from './viewer';

export function answersOf(house: House, place: Place, viewer: Viewer): Answers {
  const eye = eyeAt(place, viewer);
  const recommendedPower = recommendedPowerAt(distance3(eye, house.target));
  return {
    recommendedPower,
    stabilised: recommendedPower >= STABILISED_FROM_POWER,
    ...bodyInViewOf(house, place, viewer),
    approaches: approachesOf(house, eye),
    obstacles: obstaclesOf(house, eye),
    throughNet: isThroughNet(house, eye),
    screenFacesAway: house.layout.screens.length > 0 && screensFacing(house, eye).length === 0,
    offAxisDeg: offAxisDegOf(house, place),
    rowFromFront: rowFromFrontOf(house, place),
    seatsToAisle: seatsToAisleOf(place),
    floorHeightM: rowFloorY(place.block, place.rowIndex),
    supporters: supportersOf(house, place),
    restricted: house.closedBlocks.has(place.block),
    covered: isCovered(house, place),
  };
}
