import { closestOnOutline, contains, rectangle, type Polygon } from '../geometry/polygon';
import { between, distance, facingFrom, type Vec2 } from '../geometry/vector';
import type { Layout, Stage } from './model';

/** What a show adds to the layout's main stage. A small stage is on where it has a place. */
export interface StageSetup {
  runway: boolean;
  centreStage: Vec2 | null;
  backStage: Vec2 | null;
  trolley: boolean;
}

export const PLAIN_SETUP: StageSetup = { runway: false, centreStage: null, backStage: null, trolley: false };

export const TROLLEY_DECK_Y = 2.5;
export const TROLLEY_WIDTH_M = 2;

export interface Platform {
  kind: 'runway' | SmallStage;
  outline: Polygon;
  deckY: number;
}

export const stageOutlineOf = (stage: Stage) =>
  rectangle(stage.centre, stage.facingDeg, stage.widthM, stage.depthM);

export const SMALL_STAGES = ['centreStage', 'backStage'] as const;
export type SmallStage = (typeof SMALL_STAGES)[number];

/** Whether a small stage with its middle there lies wholly on the floor, and off the main stage. */
export function smallStageFits({ stage, floor }: Layout, centre: Vec2): boolean {
  if (!stage?.extras) return false;
  const corners = rectangle(centre, stage.facingDeg, stage.extras.sizeM, stage.extras.sizeM);
  return corners.every((corner) => contains(floor, corner) && !contains(stageOutlineOf(stage), corner));
}

/** The runway leads from the main stage to the centre stage, or to where that usually stands. */
export function platformsOf(stage: Stage | null, setup: StageSetup): Platform[] {
  if (!stage?.extras) return [];
  const { extras, deckY } = stage;
  const platforms: Platform[] = [];
  if (setup.runway) {
    const tip = setup.centreStage ?? extras.centreStage;
    const root = closestOnOutline(stageOutlineOf(stage), tip);
    const facingDeg = facingFrom(root, tip);
    const outline = rectangle(between(root, tip), facingDeg, extras.runwayWidthM, distance(root, tip));
    platforms.push({ kind: 'runway', outline, deckY });
  }
  for (const kind of SMALL_STAGES) {
    const centre = setup[kind];
    if (centre) {
      platforms.push({
        kind,
        outline: rectangle(centre, stage.facingDeg, extras.sizeM, extras.sizeM),
        deckY,
      });
    }
  }
  return platforms;
}
