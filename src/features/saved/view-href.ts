import type { SavedSeat } from '@/domain/saved/types';
import type { Language } from '@/domain/venue/model';
import { seatHref } from '../seat-flow/seat-link';

/** The entry's view, with its layout, stage set-up, heights and posture. */
export const viewHrefOf = ({ venueId, layoutId, setup, viewer, names }: SavedSeat, language: Language) =>
  seatHref('/view', { venueId, layoutId, setup, viewer, seat: names.seat[language] });
