import { keyOf } from '../seats/key';
import { labelOf } from '../seats/label';
import { pickSeats } from '../seats/pick';
import { selectSeats } from '../seats/select';
import type { SeatSet, Span } from '../seats/types';
import { readoutsOf } from '../sight/readouts';
import type { Viewer } from '../sight/viewer';
import { openHouse, type House } from '../venue/house';
import type { Venue } from '../venue/model';
import type { FigureName, SeatChoice, SeatDescription, SeatDraft, SeatFigures } from './types';

/** Null where the venue no longer has the layout or the seats. */
export function reopen(venue: Venue, { layoutId, query, setup, viewer }: SeatChoice): SeatDraft | null {
  const layout = venue.layouts.find(({ id }) => id === layoutId);
  const house = layout && openHouse(venue, layout, setup);
  const seats = house && selectSeats(house, query);
  return seats ? { house, seats, viewer } : null;
}

export function figuresOf(house: House, seats: SeatSet, viewer: Viewer): SeatFigures {
  const { typical, nearest, farthest } = pickSeats(house, seats);
  const picks = seats.count === 1 ? [typical] : [typical, nearest, farthest];
  const readouts = picks.map((seat) => readoutsOf(house, seat, viewer));
  const spanOf = (name: FigureName): Span => {
    const values = readouts.map((readout) => readout[name]);
    return [Math.min(...values), Math.max(...values)];
  };
  const { distanceM, angleDeg, blockedPct, hiddenPct } = readouts[0];
  return {
    distanceM,
    angleDeg,
    blockedPct,
    hiddenPct,
    nobodyAhead: readouts.every(({ nobodyAhead }) => nobodyAhead),
    spans: {
      distanceM: spanOf('distanceM'),
      angleDeg: spanOf('angleDeg'),
      blockedPct: spanOf('blockedPct'),
      hiddenPct: spanOf('hiddenPct'),
    },
  };
}

export function describeSeats({ house, seats, viewer }: SeatDraft): SeatDescription {
  const { venue, layout } = house;
  const only = seats.count === 1 ? seats.runs[0] : null;
  return {
    ...figuresOf(house, seats, viewer),
    seatKey: keyOf(seats),
    names: {
      venue: { ja: venue.name, en: venue.nameEn },
      layout: layout.name,
      seat: { ja: labelOf(venue, seats, 'ja'), en: labelOf(venue, seats, 'en') },
    },
    seatCount: seats.count,
    blockId: only && only.block.id,
    row: only && only.row,
    number: only && only.number,
  };
}
