import { readSeat } from '@/domain/seat-text/read';
import { pickSeats } from '@/domain/seats/pick';
import type { SeatPick } from '@/domain/seats/types';
import { answersOf } from '@/domain/sight/answers';
import { readoutsOf } from '@/domain/sight/readouts';
import { sunStateAt } from '@/domain/sight/sun';
import { postureFor, usualViewer } from '@/domain/sight/viewer';
import { openHouse } from '@/domain/venue/house';
import type { LayoutType } from '@/domain/venue/model';
import { compiledVenue } from '../../tools/compiled-venues';

/**
 * All that the app says of a seat, at the default heights. Text that names several seats gives the one
 * that `pick` chooses. `sunAt` takes a time in Japan, such as `2026-08-01T15:00`.
 */
export function seatAt(venueId: string, layoutType: LayoutType, text: string, pick: SeatPick = 'typical') {
  const venue = compiledVenue(venueId);
  const layout = venue.layouts.find(({ type }) => type === layoutType);
  const reading = readSeat(venue, text, layout);
  if (reading.status !== 'found') throw new Error(`${text}: ${reading.message.en}`);
  if (reading.layout.type !== layoutType) throw new Error(`${text}: not in a ${layoutType} layout`);

  const house = openHouse(venue, reading.layout);
  const seat = pickSeats(house, reading.seats)[pick];
  const viewer = usualViewer(postureFor('auto', layoutType));
  return {
    ...readoutsOf(house, seat, viewer),
    ...answersOf(house, seat, viewer),
    sunAt: (time: string) => sunStateAt(house, seat, new Date(`${time}+09:00`)),
  };
}
