import { useTranslation } from 'react-i18next';
import { isTruthy } from 'remeda';
import { isCleared } from '@/domain/venue/house';
import { useLanguage } from '@/i18n/language';
import { useSeatFlow } from './use-seat-flow';

/** What the user must know before trusting the figures, gravest first. */
export function useSeatNotes(): string[] {
  const { t } = useTranslation('flow');
  const language = useLanguage();
  const { house, ticket, seat } = useSeatFlow();
  if (!ticket) return [];
  if (!seat) return [t('absent', { layout: house.layout.name[language] })];
  return [
    isCleared(house, seat) && t('cleared'),
    house.closedBlocks.has(seat.block) && t('restricted'),
    ...ticket.notes.map((note) => note[language]),
  ].filter(isTruthy);
}
