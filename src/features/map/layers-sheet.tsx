import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { HeatMetric } from '@/domain/sight/types';
import { useLanguage } from '@/i18n/language';
import { Chip } from '@/ui/chip';
import { DayTimeField } from '@/ui/day-time-field';
import { Section } from '@/ui/section';
import { Sheet } from '@/ui/sheet';
import { useSeatFlow } from '../seat-flow/use-seat-flow';

interface ChoicesProps<Value> {
  title: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

function Choices<Value>({ title, options, value, onChange }: ChoicesProps<Value>) {
  return (
    <Section title={title}>
      <View role="radiogroup" aria-label={title} style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={option.label}
            role="radio"
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </Section>
  );
}

interface Props {
  metric: HeatMetric | null;
  onMetric: (metric: HeatMetric | null) => void;
  at: Date;
  topLevel: string | null;
  onTopLevel: (levelId: string | null) => void;
  onClose: () => void;
}

/** How the map is coloured, and which level shows where tiers overlap. */
export function LayersSheet({ metric, onMetric, at, topLevel, onTopLevel, onClose }: Props) {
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
    <Sheet title={t('layers')} onClose={onClose}>
      <Choices
        title={t('colourBy')}
        options={metrics.map((value) => ({ value, label: t(`metric.${value ?? 'none'}`) }))}
        value={metric}
        onChange={(next) => {
          onMetric(next);
          if (next !== 'sun') onClose();
        }}
      />
      {metric === 'sun' && <DayTimeField at={at} onChange={(next) => adjust({ at: next })} />}
      <Choices
        title={t('topLevel')}
        options={levels.map((level) => ({ value: level.id, label: level[language] }))}
        value={topLevel}
        onChange={(next) => {
          onTopLevel(next);
          onClose();
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 } });
