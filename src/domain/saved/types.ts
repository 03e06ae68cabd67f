import type { SeatQuery, SeatSet, Span } from '../seats/types';
import type { Viewer } from '../sight/viewer';
import type { House } from '../venue/house';
import type { Words } from '../venue/model';
import type { StageSetup } from '../venue/stage-setup';

export const MAX_SAVED_SEATS = 200;

export interface Notes {
  memo: string;
  priceYen: number | null;
}

/** Seats to save. A note that is left out keeps the value of an earlier save. */
export interface SeatDraft extends Partial<Notes> {
  house: House;
  seats: SeatSet;
  viewer: Viewer;
}

/** What the user chose. No change of venue data alters it. */
export interface SeatChoice {
  venueId: string;
  layoutId: string;
  query: SeatQuery;
  setup: StageSetup;
  viewer: Viewer;
}

export type FigureName = 'distanceM' | 'angleDeg' | 'blockedPct' | 'hiddenPct';

/** The typical seat's figures, and their spans over a range. */
export interface SeatFigures extends Record<FigureName, number> {
  spans: Record<FigureName, Span>;
  nobodyAhead: boolean;
}

/** What one version of the venue's data makes of a choice. It is stored, so that the list loads no venue. */
export interface SeatDescription extends SeatFigures {
  seatKey: string;
  names: Record<'venue' | 'layout' | 'seat', Words>;
  seatCount: number;
  /** The address of a single seat; null for a range. */
  blockId: string | null;
  row: string | null;
  number: number | null;
}

/** One seat or a range. */
export interface SavedSeat extends SeatChoice, SeatDescription, Notes {
  id: string;
  createdAt: string;
  updatedAt: string;
  /** The venue data that it was last checked against; null while there is no such venue. */
  dataVersion: number | null;
  /** That data lacks the seat. The description is then the last one that was true. */
  missing: boolean;
}
