import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatClock, formatPower } from '@/domain/format';
import { HEAT_BANDS } from '@/domain/sight/heat';
import { japanDayOf } from '@/domain/sight/japan-time';
import type { HeatMetric } from '@/domain/sight/types';
import { japanMinuteOf } from '@/ui/day-time-field';
import { Text } from '@/ui/text';
import { SIZE, themedStyles } from '@/ui/theme';
import { useSeatFlow } from '../seat-flow/use-seat-flow';
import { heatColoursOf } from './use-heat';

const upTo = (edges: readonly number[]) =>
  edges.map((edge, band) => (edge < Infinity ? `≤${edge}` : `>${edges[band - 1]}`));

interface Props {
  metric: HeatMetric;
  at: Date;
  busy: boolean;
}

export function HeatLegend({ metric, at, busy }: Props) {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const { viewer } = useSeatFlow();
  const bands = {
    distance: upTo(HEAT_BANDS.distance),
    blocking: upTo(HEAT_BANDS.blocking),
    power: HEAT_BANDS.power.map(formatPower),
    sun: HEAT_BANDS.sun.map((band) => t(`sunBand.${band}`)),
  }[metric];
  const time = `${japanDayOf(at)} ${formatClock(japanMinuteOf(at))}`;
  return (
    <View testID="map-legend" aria-busy={busy} style={styles.legend}>
      <Text variant="caption" tone="inkSoft">
        {t(`legend.${metric}`, { self: viewer.selfHeightCm, front: viewer.frontHeightCm, time })}
      </Text>
      <View style={styles.bands}>
        {bands.map((name, band) => (
          <View key={name} style={styles.band}>
            <View style={[styles.swatch, { backgroundColor: heatColoursOf(metric)[band] }]} />
            <Text variant="caption" style={styles.name} confined>
              {name}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  legend: { gap: 2, width: '100%', maxWidth: SIZE.column },
  bands: { flexDirection: 'row', gap: 1 },
  band: { flex: 1 },
  swatch: { height: 10, borderWidth: 1, borderColor: colours.hairline },
  name: { textAlign: 'center' },
}));
