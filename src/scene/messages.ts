import type { Bounds } from '../domain/geometry/polygon';
import type { Vec2, Vec3 } from '../domain/geometry/vector';
import type { PlanShape } from '../domain/plan/types';
import type { Optics } from '../domain/sight/types';
import type { Viewer } from '../domain/sight/viewer';
import type { Place } from '../domain/venue/block';
import type { House } from '../domain/venue/house';
import type { Language, Venue } from '../domain/venue/model';
import type { StageSetup } from '../domain/venue/stage-setup';

/** What to draw of a house. */
export interface SceneView {
  place: Place;
  viewer: Viewer;
  optics: Optics;
  /** Sideways from upright; positive is to the right. With none, the viewer leans to a gap between heads. */
  leanM?: number | null;
  /** Turns the people ahead to glass. */
  seeThrough?: boolean;
  /** The layout's target where there is none. */
  lookAt?: Vec3 | null;
  /** When the event is, for the sun. */
  at?: Date | null;
  /** Each seed gives another crowd. */
  crowdSeed?: number;
}

/** A view as it crosses the bridge. */
export interface Shot extends Required<Omit<SceneView, 'place' | 'at'>> {
  blockId: string;
  rowIndex: number;
  column: number;
  setup: StageSetup;
  atMs: number | null;
}

export interface CardFigure {
  caption: string;
  /** With its unit: "62.4 m". */
  value: string;
}

export interface CardMap {
  shapes: PlanShape[];
  bounds: Bounds;
  target: Vec2;
  /** Null where the seat is kept private. */
  pin: Vec2 | null;
  /** SVG path data in metres, shaded in the marker's colour. */
  areaPath: string | null;
}

/** The words and map of a shared image. The page only ever paints these strings on a canvas. */
export interface ShareCard {
  language: Language;
  appName: string;
  venueName: string;
  layoutName: string;
  seatLabel: string;
  /** Three or four cells: distance, angle, magnification and so on. */
  figures: CardFigure[];
  estimateLine: string;
  map: CardMap;
}

export interface PictureSize {
  widthPx: number;
  heightPx: number;
}

export const CARD_SIZE: PictureSize = { widthPx: 1080, heightPx: 1350 };

/** The side of the page's frame until the app has a place for it. So small, it draws no views. */
export const PARKED_PX = 16;

/** The page holds one layout at a time, and takes its messages strictly in order. */
export type ToPage =
  | { type: 'load'; venue: Venue; modelBase64: string }
  | { type: 'show'; id: number; shot: Shot }
  | { type: 'warmUp' }
  | { type: 'recentre' }
  | { type: 'picture'; id: number; shot: Shot; size: PictureSize }
  | { type: 'card'; id: number; shot: Shot; card: ShareCard; fontBase64: string };

export type ZoomStep = 1 | -1;

export type FromPage =
  | { type: 'ready' }
  | { type: 'drawn'; id: number }
  | { type: 'zoom'; step: ZoomStep }
  | { type: 'captured'; id: number; dataUrl: string }
  | { type: 'captureFailed'; id: number; reason: string }
  /** The context was lost and did not come back; a fresh page may get another. */
  | { type: 'lost' }
  | { type: 'failed'; reason: string };

export function shotOf(house: House, view: SceneView): Shot {
  return {
    blockId: view.place.block.id,
    rowIndex: view.place.rowIndex,
    column: view.place.column,
    setup: house.setup,
    viewer: view.viewer,
    optics: view.optics,
    leanM: view.leanM ?? null,
    seeThrough: view.seeThrough ?? false,
    lookAt: view.lookAt ?? null,
    atMs: view.at?.getTime() ?? null,
    crowdSeed: view.crowdSeed ?? 0,
  };
}

/** Carries only the house's own layout, blocks and solids. */
export const loadMessageOf = ({ venue, layout, blocks, solids }: House, modelBase64: string): ToPage => ({
  type: 'load',
  venue: { ...venue, layouts: [layout], blocks, solids },
  modelBase64,
});

/** A WebView receives each message as a script to evaluate, so long ones go in parts. */
const PART_CHARS = 750_000;
const MORE = '+';
const LAST = '.';

export function partsOf(message: ToPage): string[] {
  const text = JSON.stringify(message);
  const parts: string[] = [];
  for (let start = 0; start < text.length;) {
    const splitsPair = (text.codePointAt(start + PART_CHARS - 1) ?? 0) > 0xffff;
    const end = start + PART_CHARS - Number(splitsPair);
    parts.push((end < text.length ? MORE : LAST) + text.slice(start, end));
    start = end;
  }
  return parts;
}

export function joinParts(onMessage: (message: ToPage) => void): (part: string) => void {
  const parts: string[] = [];
  return (part) => {
    parts.push(part.slice(1));
    if (part[0] === LAST) onMessage(JSON.parse(parts.splice(0).join('')));
  };
}
