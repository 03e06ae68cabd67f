import { useTranslation } from 'react-i18next';
import type { HeatMetric } from '@/domain/sight/types';
import { useLanguage } from '@/i18n/language';
import { ChipGroup } from '@/ui/chip-group';
import { DayTimeField } from '@/ui/day-time-field';
import { Section } from '@/ui/section';
import { Sheet, type PeekProps } from '@/ui/sheet';
import { useSeatFlow } from '../seat-flow/use-seat-flow';

interface Props extends PeekProps {
  metric: HeatMetric | null;
  onMetric: (metric: HeatMetric | null) => void;
  at: Date;
  topLevel: string | null;
  onTopLevel: (levelId: string | null) => void;
}

/** How the map is coloured, and which level shows where tiers overlap. */
export function LayersSheet({ metric, onMetric, at, topLevel, onTopLevel, peekHeight, onClose }: Props) {
  const { t } = useTranslation('map');
  const language = useLanguage();
  const { venue, house, adjust } = useSeatFlow();
  const metrics: (HeatMetric | null)[] = [
    null,
    'distance',
    'blocking',
    'power',
    ...(venue.site ? ['sun' as const] : []),
  ];
  const levels = venue.levels.filter(({ id }) => house.blocks.some(({ floor }) => floor === id));
  return (
    <Sheet title={t('layers')} peekHeight={peekHeight} onClose={onClose}>
      <Section title={t('colourBy')}>
        <ChipGroup
          label={t('colourBy')}
          options={metrics.map((value) => ({ value, label: t(`metric.${value ?? 'none'}`) }))}
          value={metric}
          onChange={(next) => {
            onMetric(next);
            if (next !== 'sun') onClose();
          }}
        />
      </Section>
      {metric === 'sun' && <DayTimeField at={at} onChange={(next) => adjust({ at: next })} />}
      <Section title={t('topLevel')}>
        <ChipGroup
          label={t('topLevel')}
          options={levels.map((level) => ({ value: level.id, label: level[language] }))}
          value={topLevel}
          onChange={(next) => {
            onTopLevel(next);
            onClose();
          }}
        />
      </Section>
    </Sheet>
  );
}
