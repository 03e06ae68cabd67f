import type { SeatQuery, SeatSet } from '../seats/types';
import type { Layout, Words } from '../venue/model';

export type FieldName = 'level' | 'side' | 'gate' | 'aisle' | 'block' | 'row' | 'number';

/** What the entry form holds: term ids for level and side, and otherwise text as typed, ranges included. */
export type SeatFields = Record<FieldName, string>;

/** One field of a venue's entry form, given what the other fields hold. */
export interface FieldGuide {
  name: FieldName;
  /** What a picker offers; empty for seat numbers. */
  options: { value: string; label: Words }[];
  /** The valid values in short, such as `1–26`; empty where there is nothing useful to say. */
  range: string;
}

/** Seats found, in the layout that has them. */
export interface Found {
  layout: Layout;
  seats: SeatSet;
}

export type Reading =
  | ({
      status: 'found';
      fields: SeatFields;
      /** What the user should know about how the text was taken. */
      notes: Words[];
    } & Found)
  | {
      /** The text fits several separate places, or contradicts itself. */
      status: 'choose';
      fields: SeatFields;
      message: Words;
      choices: (Found & { label: Words })[];
    }
  | {
      status: 'error';
      fields: SeatFields;
      field: FieldName | 'text';
      message: Words;
      /** The closest modelled seat, where a row or number is just outside the model. */
      nearest: SeatQuery | null;
    };

/** One ticket or listing of a paste. */
export interface Listing {
  reading: Reading;
  priceYen: number | null;
}
