import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { neighbourOf } from '@/domain/plan/hit-test';
import type { Place } from '@/domain/venue/block';
import { IconButton } from '@/ui/icon-button';
import { useSeatFlow } from '../seat-flow/use-seat-flow';

const STEPS = [
  { name: 'left', icon: 'chevronLeft', direction: [-1, 0] },
  { name: 'up', icon: 'chevronUp', direction: [0, -1] },
  { name: 'down', icon: 'chevronDown', direction: [0, 1] },
  { name: 'right', icon: 'chevronRight', direction: [1, 0] },
] as const;

/** Moves the pin a seat at a time, for those who cannot or would rather not tap the plan. */
export function SeatStepper({ from, onStep }: { from: Place; onStep: (place: Place) => void }) {
  const { t } = useTranslation('map');
  const { house } = useSeatFlow();
  return (
    <View style={styles.steps}>
      {STEPS.map(({ name, icon, direction }) => (
        <IconButton
          key={name}
          framed
          icon={icon}
          tone="marker"
          label={t(`step.${name}`)}
          onPress={() => onStep(neighbourOf(house, from, direction) ?? from)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ steps: { flexDirection: 'row', gap: 2 } });
