import { boundsOf, centroidOf, contains, overlaps, type Polygon } from '@/domain/geometry/polygon';
import { footprintOf } from '@/domain/geometry/prism';
import { dot, forwardOf, move, onPlan, subtract, toDegrees, unit, type Vec2 } from '@/domain/geometry/vector';
import { floorAt, placesOf } from '@/domain/venue/block';
import { existsIn } from '@/domain/venue/house';
import type { Block, Layout, LayoutType, Solid, Stage } from '@/domain/venue/model';
import { fault } from './fault';
import { floorBlocksOf } from './floor-blocks';
import type { Frame } from './frame';
import { bothLanguagesIn } from './notation/words';
import { floorWithin, rimAround } from './outlines';
import type { LayoutSource } from './schema';
import { screenOn } from './solids';
import { performerSpotOf, stageOf } from './stage';
import { stageSetOf } from './stage-set';
import type { StandBlock } from './stands';

const TARGET_HEIGHT_M = 1;

/** Off the stage's axis, seen from the middle of its front edge: an end stage's seats usually stop here. */
const USUAL_CLOSE_BEYOND_DEG = 88;

const USUAL_NAMES: Record<LayoutType, string> = {
  baseball: '野球 | Baseball',
  concertEnd: 'エンドステージ | End stage',
  concertCenter: 'センターステージ | Centre stage',
  concert360: '360° | 360°',
};

/** What a venue has in every layout, or marks as belonging to some. */
interface Fabric {
  venueId: string;
  frame: Frame;
  stands: StandBlock[];
  fence: Vec2[];
  rimPoints: Vec2[];
  mainScreens: Solid[];
}

function offAxisDegOf(block: Block, stage: Stage): number {
  const forward = forwardOf(stage.facingDeg);
  const front = move(stage.centre, forward, stage.depthM / 2);
  return toDegrees(Math.acos(dot(unit(subtract(centroidOf(block.deck.outline), front)), forward)));
}

function closedIdsOf(
  source: LayoutSource,
  stands: StandBlock[],
  stage: Stage,
  footprints: Polygon[],
): string[] {
  for (const name of source.close) {
    if (!stands.some(({ standName }) => standName === name)) fault(`there is no stand "${name}" to close`);
  }
  const limitDeg = source.closeBeyond ?? (stage.inTheRound ? 180 : USUAL_CLOSE_BEYOND_DEG);
  const isUnderSet = (block: Block) =>
    block.originY < stage.trussY &&
    footprints.some(
      (outline) =>
        overlaps(boundsOf(outline), boundsOf(block.deck.outline)) &&
        placesOf(block).some((place) => contains(outline, onPlan(floorAt(place)))),
    );
  return stands
    .filter(
      ({ standName, block }) =>
        source.close.includes(standName) || offAxisDegOf(block, stage) > limitDeg || isUnderSet(block),
    )
    .map(({ block }) => block.id);
}

const screensOf = (solids: Solid[]) =>
  solids.filter(({ kind }) => kind === 'screen').flatMap(({ prisms }) => prisms.map(screenOn));

/** A layout, with the loose chairs and the stage set that exist only in it. */
export function layoutOf(
  source: LayoutSource,
  fabric: Fabric,
): { layout: Layout; blocks: Block[]; solids: Solid[] } {
  const { id, type } = source;
  const { venueId, frame, fence } = fabric;
  const stands = fabric.stands.filter(({ block }) => existsIn(id)(block));
  const standBlocks = stands.map(({ block }) => block);
  const middle = source.middle ? frame.point(source.middle) : frame.middle;
  const rim = rimAround(standBlocks, [...fabric.rimPoints, ...fence], middle);
  if (!contains(rim, middle)) fault('middle lies outside the building; give building.rim');
  const bare: Layout = {
    id,
    venueId,
    type,
    name: bothLanguagesIn(source.name ?? USUAL_NAMES[type]),
    targetX: 0,
    targetY: TARGET_HEIGHT_M,
    targetZ: 0,
    modelAsset: `${venueId}-${id}.glb`,
    stage: null,
    closedBlockIds: [],
    floor: floorWithin(standBlocks, fence, rim, middle),
    rim,
    screens: screensOf(fabric.mainScreens.filter(existsIn(id))),
  };
  if (type === 'baseball') return { layout: bare, blocks: [], solids: [] };

  const stageSource = source.stage ?? fault('a concert needs a stage');
  const stage = stageOf(stageSource, type, frame, bare.floor, middle);
  const solids = stageSetOf(stage, stageSource, frame.path(stageSource.towers ?? ''), id);
  const footprints = solids
    .flatMap(({ prisms }) => prisms)
    .filter(([[, , bottomY]]) => bottomY === 0)
    .map(footprintOf);
  const [targetX, targetZ] = performerSpotOf(stage, type);
  const layout = {
    ...bare,
    targetX,
    targetY: stage.deckY + TARGET_HEIGHT_M,
    targetZ,
    stage,
    closedBlockIds: closedIdsOf(source, stands, stage, footprints),
    screens: screensOf(solids),
  };
  const { floor } = source;
  const blocks = floor ? floorBlocksOf(floor, frame.point(floor.front), layout, stage, footprints) : [];
  return { layout, blocks, solids };
}
