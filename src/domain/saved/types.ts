import type { SeatQuery, SeatSet } from '../seats/types';
import type { Readouts } from '../sight/types';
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

export const FIGURE_NAMES = ['distanceM', 'angleDeg', 'blockedPct', 'hiddenPct'] as const;
export type FigureName = (typeof FIGURE_NAMES)[number];

export type Figures = Omit<Readouts, 'eye'>;

export type SeatNames = Record<'venue' | 'layout' | 'seat', Words>;

/** What one version of the venue's data makes of a choice. It is stored, so that the list loads no venue. */
export interface SeatDescription extends Record<FigureName, number> {
  /** The typical seat's, which the description repeats; for a range, then the nearest's and the farthest's. */
  readouts: Figures[];
  seatKey: string;
  names: SeatNames;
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
