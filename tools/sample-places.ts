import { forwardOf, onPlan, subtract, unit, dot } from '@/domain/geometry/vector';
import { floorAt, stretchesOf, type Place } from '@/domain/venue/block';
import { isOnFloor, openBlocksOf, type House } from '@/domain/venue/house';
import type { Block } from '@/domain/venue/model';
import { sortBy } from 'remeda';

function middleOf(block: Block): Place {
  const rowIndex = Math.floor(block.rowCount / 2);
  const [[first, last]] = stretchesOf(block, rowIndex);
  return { block, rowIndex, column: Math.floor((first + last) / 2) };
}

/** Three stand seats that between them show most of a house. */
export function samplePlacesOf(house: House): Record<'low' | 'high' | 'side', Place> {
  const open = openBlocksOf(house);
  const stands = open.filter((block) => !isOnFloor(block));
  const places = (stands.length > 0 ? stands : open).map(middleOf);
  const front = forwardOf(house.layout.stage?.facingDeg ?? 0);
  const topY = Math.max(1, ...places.map((place) => floorAt(place)[1]));
  const closestTo = (offAxisRad: number, heightShare: number) =>
    sortBy(places, (place) => {
      const floor = floorAt(place);
      const cosine = dot(unit(subtract(onPlan(floor), onPlan(house.target))), front);
      return Math.abs(Math.acos(0.999 * cosine) - offAxisRad) + 2 * Math.abs(floor[1] / topY - heightShare);
    })[0];
  return {
    low: closestTo(0.2, 0.25),
    high: closestTo(0.45, 0.9),
    side: closestTo(house.layout.stage ? 1.1 : 1.9, 0.35),
  };
}
