import type { SeatSet } from '../seats/types';
import type { Renumbering, Venue } from '../venue/model';
import type { Clue } from './clue';
import { spellingKeyOf } from './spellings';

const withoutGaps = (folded: string) => folded.replace(/[ \n-]/g, '');

/** The venue's other numbering, if the text names its event. A mail's title counts, so this comes before the noise goes. */
export function renumberingIn({ ticket: { renumbered } }: Venue, folded: string): Renumbering | null {
  if (!renumbered) return null;
  const { ja, en, aliases } = renumbered.event;
  const text = withoutGaps(folded);
  return [ja, en, ...aliases].some((word) => text.includes(withoutGaps(spellingKeyOf(word))))
    ? renumbered
    : null;
}

/** On the renumbered levels any number fits, and says nothing. On the others it holds as usual. */
export function withRenumbering(venue: Venue, { levels }: Renumbering, clues: Clue[]): Clue[] {
  const others = venue.levels.map(({ id }) => id).filter((id) => !levels.includes(id));
  return clues.map((clue) => {
    if (clue.field !== 'number' || !clue.meanings[0]?.[0].numbers) return clue;
    return { ...clue, meanings: [[{ ...clue.meanings[0][0], levels: others }, { levels }]] };
  });
}

export const isRenumbered = ({ levels }: Renumbering, { blocks }: SeatSet) =>
  blocks.some(({ floor }) => levels.includes(floor));
