import type { Polygon } from '../geometry/polygon';
import type { Vec3 } from '../geometry/vector';
import type { Block, SolidKind } from '../venue/model';

export interface Readouts {
  eye: Vec3;
  distanceM: number;
  /** Down to the target; negative is looking up. */
  angleDeg: number;
  /** The share of the band 1 m either side of the target that the first two rows ahead cover. */
  blockedPct: number;
  /** The expected share of the stage or plate area that all the rows ahead hide, given a slight lean. */
  hiddenPct: number;
  nobodyAhead: boolean;
}

/** What the user looks through. Power 1 is the naked eye. */
export interface Optics {
  power: number;
  /** The maker's real field of view; null for 60° ÷ power. */
  realFovDeg: number | null;
}

export type Detail = 'expression' | 'identity' | 'movement';

/** How much of a person at the target shows. `none` is hidden by the crowd, and `obstructed` by structure. */
export type BodyInView = 'whole' | 'waistUp' | 'chestUp' | 'headOnly' | 'glimpses' | 'none' | 'obstructed';

export interface Approach {
  kind: 'mainStage' | 'runway' | 'centreStage' | 'backStage' | 'trolley';
  distanceM: number;
  /** 1 m above the deck, where it comes closest. */
  point: Vec3;
}

export interface Obstacle {
  /** `deck` is the edge of a stand below or beside the seat; `platform` is a runway or small stage. */
  kind: SolidKind | 'deckAbove' | 'deck' | 'platform';
  subject: 'stage' | 'screen' | 'field';
  hiddenPct: number;
}

export interface Answers {
  recommendedPower: number;
  stabilised: boolean;
  bodyInView: BodyInView;
  /** What hides the face of someone at the target, however the viewer leans. */
  targetHiddenBy: Obstacle['kind'] | null;
  /** Nearest first; empty at a game. */
  approaches: Approach[];
  /** Largest first. */
  obstacles: Obstacle[];
  throughNet: boolean;
  /** The seat is behind the face of every main screen. */
  screenFacesAway: boolean;
  /** 0 is straight in front of the stage and 180 behind it; null at a game or in the round. */
  offAxisDeg: number | null;
  /** 1 is the true front row of its tier, whatever its label. */
  rowFromFront: number;
  /** 0 is an aisle seat. */
  seatsToAisle: number;
  floorHeightM: number;
  supporters: 'home' | 'visitor' | null;
  /** In a block that this layout usually closes. */
  restricted: boolean;
  covered: boolean;
}

/** `facing` is in the sun with it in the eyes; `dark` is while the sun is down. */
export type SunState = 'sun' | 'facing' | 'shade' | 'dark';

/** Minutes count from midnight in Japan. */
export interface SunSpell {
  state: SunState;
  fromMinute: number;
  toMinute: number;
}

export type HeatMetric = 'distance' | 'blocking' | 'power' | 'sun';

/** A few rows of one block, coloured alike. */
export interface HeatPatch {
  block: Block;
  outline: Polygon;
  /** An index into the metric's legend, best first. */
  band: number;
}
