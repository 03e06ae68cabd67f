import type { Place } from '../venue/block';
import type { Block } from '../venue/model';

export type Span = [min: number, max: number];

/**
 * Constraints on a venue's seats, in its printed terms: plain data, free of any layout or language.
 * A seat must meet every constraint that is present, by any one of its values. Saved seats store this.
 */
export interface SeatQuery {
  levels?: string[];
  /** Null stands for blocks that have no side. */
  sides?: (string | null)[];
  /** The empty label stands for seats whose tickets name no block. */
  blocks?: string[];
  rows?: string[];
  numbers?: Span[];
  /**
   * The model's own numbers, for a place picked where the printed numbering is unknown. With them, `rows`
   * are the model's too.
   */
  spots?: Span[];
  /** Rows counted from the front, or from the back, of their block; 1 is the first. */
  fromFront?: Span;
  fromBack?: Span;
  zones?: string[];
  gates?: string[];
  aisles?: string[];
  /** By position, at a ballpark whose own terms do not say. */
  ground?: 'infield' | 'outfield';
}

/** A chair with the address by which it was asked for. On the floor one chair can have several. */
export interface Seat extends Place {
  /** As printed; empty where the ticket has no block, or no row. */
  blockLabel: string;
  row: string;
  number: number;
  /** The printed number was folded into the block's width. */
  approximate: boolean;
}

/** Neighbouring seats of one row: `count` columns and numbers, from those of its first seat. */
export interface SeatRun extends Seat {
  count: number;
}

/** Never empty. One seat is the set whose count is 1. */
export interface SeatSet {
  query: SeatQuery;
  runs: SeatRun[];
  blocks: Block[];
  count: number;
}

export type SeatPick = 'nearest' | 'typical' | 'farthest';
