import { useTranslation } from 'react-i18next';
import type { FieldName } from '@/domain/seat-text/types';
import type { Venue } from '@/domain/venue/model';
import { useLanguage } from '@/i18n/language';

/** Names each field as this venue's tickets do: some print 段 for a row. */
export function useFieldLabel({ ticket }: Venue) {
  const { t } = useTranslation('entry');
  const language = useLanguage();
  return (name: FieldName) => (name === 'row' && language === 'ja' ? ticket.rowWord : t(`field.${name}`));
}
