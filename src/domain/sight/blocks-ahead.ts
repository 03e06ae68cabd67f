import { between, distance, forwardOf, rightOf, type Vec3 } from '../geometry/vector';
import { rowFloorY } from '../venue/block';
import type { House } from '../venue/house';
import type { Block } from '../venue/model';
import { perLayout } from './per-layout';

/** What the crowd can hide: a panel centred on the target and turned to face the seat. */
export const PANEL = { widthM: 16, heightM: 2 };

/** An open block, with what the sightlines need of it worked out. */
export interface CrowdBlock {
  block: Block;
  /** A circle round its deck. */
  centreX: number;
  centreZ: number;
  radiusM: number;
  highestFloorY: number;
  forwardX: number;
  forwardZ: number;
  /** The way its columns count up. */
  acrossX: number;
  acrossZ: number;
}

const SECTORS = 120;
const SECTOR_RAD = (2 * Math.PI) / SECTORS;

function crowdBlockOf(block: Block): CrowdBlock {
  const { outline } = block.deck;
  const centre = between(between(outline[0], outline[2]), between(outline[1], outline[3]));
  const forward = forwardOf(block.facingDeg);
  const right = rightOf(block.facingDeg);
  return {
    block,
    centreX: centre[0],
    centreZ: centre[1],
    radiusM: Math.max(...outline.map((corner) => distance(corner, centre))),
    highestFloorY: Math.max(block.originY, rowFloorY(block, block.rowCount - 1)),
    forwardX: forward[0],
    forwardZ: forward[1],
    acrossX: right[0] * block.direction,
    acrossZ: right[1] * block.direction,
  };
}

/** Every sightline ends at the target, so blocks are filed by their bearing from it. */
const sectorsOf = perLayout(({ blocks, closedBlocks, target }) => {
  const sectors = Array.from({ length: SECTORS }, (): CrowdBlock[] => []);
  for (const block of blocks) {
    if (closedBlocks.has(block)) continue;
    const crowd = crowdBlockOf(block);
    const x = crowd.centreX - target[0];
    const z = crowd.centreZ - target[2];
    const sine = (crowd.radiusM + PANEL.widthM / 2) / Math.hypot(x, z);
    const spread = sine < 1 ? Math.asin(sine) : Math.PI;
    const first = Math.floor((Math.atan2(x, z) - spread) / SECTOR_RAD) + 2 * SECTORS;
    const count = Math.min(SECTORS, Math.ceil((2 * spread) / SECTOR_RAD) + 1);
    for (let sector = first; sector < first + count; sector++) sectors[sector % SECTORS].push(crowd);
  }
  return sectors;
});

/** Every open block that could stand between this eye and the panel, and a few that do not. */
export function blocksAhead(house: House, eye: Vec3): CrowdBlock[] {
  const bearing = Math.atan2(eye[0] - house.target[0], eye[2] - house.target[2]);
  return sectorsOf(house)[(Math.floor(bearing / SECTOR_RAD) + SECTORS) % SECTORS];
}

/** A row on the deck above is ahead on the plan, but the view passes under its feet. */
export const isOverhead = (block: Block, floorY: number, eyeY: number) =>
  floorY > eyeY && block.deck.thicknessM !== null;
