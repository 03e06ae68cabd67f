import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Confidence } from '@/domain/venue/model';
import { formatDay } from '@/i18n/format-day';
import { useLanguage } from '@/i18n/language';
import { FactList } from '@/ui/fact-list';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';

export const VenueConfidence = memo(function VenueConfidence({ confidence }: { confidence: Confidence }) {
  const { t } = useTranslation('entry');
  const language = useLanguage();
  return (
    <Section title={t('known.title')}>
      <FactList
        facts={[
          { label: t('known.numbering'), value: t(`known.${confidence.numbering}`) },
          { label: t('known.heights'), value: t(`known.${confidence.heights}`) },
          {
            label: t('known.asOf'),
            value: formatDay(confidence.asOf, language, { year: 'numeric', month: 'long' }),
          },
        ]}
      />
      <Text variant="caption" tone="caution">
        {confidence.note[language]}
      </Text>
    </Section>
  );
});
