import type { Polygon } from '../geometry/polygon';
import type { Prism } from '../geometry/prism';
import type { Vec2, Vec3 } from '../geometry/vector';

export type Language = 'ja' | 'en';
export type Words = Record<Language, string>;

/** `#rrggbb`, in sRGB. */
export type Colour = string;

export const LAYOUT_TYPES = ['baseball', 'concertEnd', 'concertCenter', 'concert360'] as const;
export type LayoutType = (typeof LAYOUT_TYPES)[number];

/** All that start-up reads of a venue. */
export interface VenueSummary {
  id: string;
  name: string;
  reading: string;
  nameEn: string;
  /** Nicknames, former names and their readings. */
  aliases: string[];
  city: Words;
  kind: 'baseball' | 'concert';
  layoutTypes: LayoutType[];
  seatScheme: 'baseballBlockRowNum' | 'floorBlockRowNum';
  dataVersion: number;
  /** A coarse plan for lists: the rim of the stands, the floor inside them, and the commonest seat colour. */
  silhouette: { rim: Polygon; floor: Polygon; colour: Colour };
}

export interface Venue extends VenueSummary {
  ticket: Ticket;
  /** Tiers and stands. With side, block, row and number they make a seat's printed address. */
  levels: Term[];
  sides: Side[];
  /** Seat classes and area words. They narrow a set of seats, but never overrule an address. */
  zones: Term[];
  confidence: Confidence;
  /** Numbered seats as published, and the layout that the count describes. */
  published: { seats: number; layoutId: string; withFloor: boolean };
  /** Null where daylight never reaches the seats. */
  site: Site | null;
  field: Ballfield | null;
  building: Building;
  /** The usual layout comes first. */
  layouts: Layout[];
  blocks: Block[];
  solids: Solid[];
}

/**
 * A word of the venue's tickets. `ja` and `en` are printed in labels; they and the aliases are all read.
 * A spelling that several terms share means any of them.
 */
export interface Term extends Words {
  id: string;
  aliases: string[];
}

export interface Side extends Term {
  /** A letter that tickets join to the row to give this side: the R of `21R列`. */
  rowSuffix?: string;
  /** A letter that tickets join to the number to give this side: the R of `R239`. */
  numberPrefix?: string;
}

export interface Ticket {
  rowWord: '列' | '段';
  /** How a block is printed, with `{}` for its label: `{}ブロック`, `Sec.{}`. */
  blockFormat: Words;
  /** How a gate is printed, likewise: `{}ゲート`, `入口{}`, `{}扉`. */
  gateFormat: Words;
  /** One seat, as this venue's tickets print it. */
  example: string;
  renumbered?: Renumbering;
}

/** Levels whose seats have other numbers, which are not known, at one kind of event. Their rows stay the same. */
export interface Renumbering {
  event: Term;
  levels: string[];
}

export interface Confidence {
  numbering: 'charted' | 'estimated' | 'partial';
  heights: 'measured' | 'estimated';
  /** `YYYY-MM`: when the facts were last true. */
  asOf: string;
  note: Words;
}

export interface Site {
  latitudeDeg: number;
  longitudeDeg: number;
  /** The compass bearing of −Z, clockwise from north. */
  bearingDeg: number;
}

export interface Ballfield {
  /** The foot of the outfield fence, from the left-field pole to the right-field pole. */
  fence: Vec2[];
  /** `dirt`: no grass inside the arc. `diamond`: grass within dirt base paths. `cutouts`: dirt round the bases only. */
  infield: 'dirt' | 'diamond' | 'cutouts';
  grassColour: Colour;
  dirtColour: Colour;
  homeDugout: 'first' | 'third';
  /** What the home supporters wear. */
  teamColour: Colour;
}

export interface Building {
  /** The top of the wall round `Layout.rim`; 0 where the stands are the only enclosure. */
  wallTopY: number;
  wallColour: Colour;
  floorColour: Colour;
  /** A roof over the whole of `Layout.rim`. Partial roofs are `canopy` solids. */
  roof: Roof | null;
}

export interface Roof {
  /** `gable` and `tent` have their ridge along Z; a tent's slopes sag. */
  shape: 'flat' | 'dome' | 'cone' | 'gable' | 'tent';
  /** What is seen from below. */
  pattern: 'quilt' | 'triangles' | 'rings' | 'ribs' | 'trusses' | 'panels';
  eaveY: number;
  apexY: number;
  colour: Colour;
  lineColour: Colour;
  /** A differently coloured middle, such as a skylight, as a share of the way to the rim. */
  crown: { share: number; colour: Colour } | null;
  /** It is modelled closed, but may be open on the day. */
  retractable: boolean;
}

export interface Layout {
  /** Unique within its venue. */
  id: string;
  venueId: string;
  type: LayoutType;
  name: Words;
  targetX: number;
  targetY: number;
  targetZ: number;
  modelAsset: string;
  stage: Stage | null;
  /** Stand blocks beside or behind the stage. They hold no crowd, but can be looked up as restricted. */
  closedBlockIds: string[];
  /** The open ground inside the stands: the field, or the hall's floor. */
  floor: Polygon;
  /** The building's convex outline. */
  rim: Polygon;
  /** The faces of the main screens: the stage's at a concert, the scoreboard at a game. */
  screens: Screen[];
}

export interface Stage {
  centre: Vec2;
  /** The way the performers face. */
  facingDeg: number;
  widthM: number;
  depthM: number;
  deckY: number;
  /** The top of the set, where the lighting truss hangs. */
  trussY: number;
  /** Played to all sides, with no backdrop. */
  inTheRound: boolean;
  /** Where the optional small stages usually stand; null where the floor cannot take them. */
  extras: StageExtras | null;
}

export interface StageExtras {
  centreStage: Vec2;
  backStage: Vec2;
  /** The side of a small stage. */
  sizeM: number;
  runwayWidthM: number;
  /** An open path round the edge of the floor. */
  trolleyRoute: Vec2[];
}

export interface Screen {
  centre: Vec3;
  facingDeg: number;
  widthM: number;
  heightM: number;
}

/**
 * A straight run of rows between two aisles. A printed block may be several of these, which then share
 * `floor`, `side` and `label`.
 */
export interface Block {
  /** Made from the printed address of its first seat. */
  id: string;
  venueId: string;
  /** As printed; empty where tickets name no block. */
  label: string;
  /** The id of its level. */
  floor: string;
  /** The id of its side; null where tickets print none, or either. */
  side: string | null;
  zones: string[];
  gates: string[];
  aisles: string[];
  /** The layouts in which it exists; null for all. Blocks of different layouts may share an address. */
  layoutIds: string[] | null;
  /**
   * The finest part of the address whose place is known. Below it the model's rows or numbers are
   * positions, not what tickets print.
   */
  knownTo: 'seat' | 'row' | 'block';
  /** Whose supporters sit here at a game; null where it is mixed. */
  supporters: 'home' | 'visitor' | null;
  seatColour: Colour;

  /** The floor under the first seat of the first row. */
  originX: number;
  originY: number;
  originZ: number;
  facingDeg: number;
  rowDepth: number;
  rowRise: number;
  seatWidth: number;
  /** 1 where numbers grow toward the spectator's right, −1 toward the left. */
  direction: 1 | -1;

  rowCount: number;
  rowLabels: string[];
  /** Columns in each row, those of its gaps included. Column 0 has the row's first number. */
  seatsPerRow: number[];
  firstNumbers: number[];
  /** How far each row's column 0 is from the origin, in metres along the numbering. */
  rowOffsets: number[];
  /** Columns without a seat, such as where a portal opens. */
  gaps: [rowIndex: number, firstColumn: number, lastColumn: number][];

  /** What the rows stand on; for loose chairs, the patch of floor. */
  deck: Deck;
  /** Set on blocks of loose chairs, whose plan changes with every show. */
  floorPlace: FloorPlace | null;
}

export interface Deck {
  /**
   * The spectator's front left, front right, back right and back left. It takes in half of each aisle and
   * any walkway behind, so neighbouring decks meet. Treads begin at the front edge, one `rowDepth` each
   * with the seats along their middle; whatever is left at the back is level with the last row.
   */
  outline: readonly [Vec2, Vec2, Vec2, Vec2];
  /** The slab's depth under the treads where it overhangs; null where it is solid to the ground. */
  thicknessM: number | null;
}

export interface FloorPlace {
  /** Rows between this block and the front of the floor. */
  rowsBefore: number;
  /** Seats between this block and the low-numbered end of the floor. */
  seatsBefore: number;
  /** Seats across the whole floor. */
  seatsAcross: number;
  /** Tickets here often print no block, with rows and numbers that run through the whole floor. */
  numberedThrough: boolean;
}

export const SOLID_KINDS = [
  'canopy',
  'wall',
  'fence',
  'rail',
  'net',
  'pole',
  'pillar',
  'tower',
  'lights',
  'screen',
  'ribbon',
  'suites',
  'glass',
  'dugout',
  'flag',
  'building',
  'scenery',
  'ground',
  'stage',
  'backdrop',
  'wing',
  'truss',
  'speaker',
] as const;
export type SolidKind = (typeof SOLID_KINDS)[number];

/** A named piece of structure. The same prisms are drawn in the model and tested by the sightlines. */
export interface Solid {
  kind: SolidKind;
  colour: Colour;
  /** The layouts in which it exists; null for all. */
  layoutIds: string[] | null;
  /** The face between a prism's first two corners is its front: a screen's picture, a lamp bank's lamps. */
  prisms: Prism[];
}
