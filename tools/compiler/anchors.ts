import { distance, onPlan } from '@/domain/geometry/vector';
import { floorAt, placesOf } from '@/domain/venue/block';
import type { Block } from '@/domain/venue/model';
import type { Frame } from './frame';
import { wordsIn } from './notation/series';
import type { VenueSource } from './schema';

/** The seats that an address such as `B31 r33 n130` names. With no row, they are the lowest that match. */
function placesAt(address: string, blocks: Block[]) {
  const words = wordsIn(address);
  const [row, number] = ['r', 'n'].map((mark) => words.find((word) => word.startsWith(mark))?.slice(1));
  const label = words.find((word) => !/^[rn]/.test(word));
  const places = blocks
    .filter((block) => label === undefined || block.label === label)
    .flatMap(placesOf)
    .filter(({ block, rowIndex }) => row === undefined || block.rowLabels[rowIndex] === row)
    .filter(
      ({ block, rowIndex, column }) =>
        number === undefined || block.firstNumbers[rowIndex] + column === +number,
    )
    .map(floorAt);
  const lowestY = Math.min(...places.map(([, y]) => y));
  return places.filter(([, y]) => row !== undefined || y === lowestY);
}

/** A line for each seat that is not where the source says that it is known to be. */
export const missedAnchorsOf = ({ anchors }: VenueSource, blocks: Block[], frame: Frame) =>
  anchors.flatMap(({ level, side, within, seats = {} }) => {
    const tier = blocks.filter(
      (block) => block.floor === level && (!side || !block.side || block.side === side),
    );
    return Object.entries(seats).flatMap(([address, point]) => {
      const name = `anchor ${[level, side, address].filter(Boolean).join(' ')}`;
      const places = placesAt(address, tier);
      if (places.length === 0) return `${name} names no seat`;
      const errorM = Math.min(...places.map((place) => distance(onPlan(place), frame.point(point))));
      return errorM > within ? `${name} is ${errorM.toFixed(1)} m from ${point}` : [];
    });
  });
