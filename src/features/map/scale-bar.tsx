import { scaleLinear } from 'd3-scale';
import { View } from 'react-native';
import { formatMetres } from '@/domain/format';
import { Text } from '@/ui/text';
import { themedStyles } from '@/ui/theme';

const ABOUT_POINTS = 64;

export function ScaleBar({ pointsPerM }: { pointsPerM: number }) {
  const styles = useStyles();
  const [, lengthM] = scaleLinear([0, (10 * ABOUT_POINTS) / pointsPerM], []).ticks(10);
  return (
    <View aria-hidden style={styles.place}>
      <Text variant="caption" tone="inkSoft" confined style={styles.figure}>
        {formatMetres(lengthM, lengthM < 1 ? 1 : 0)}
      </Text>
      <View style={[styles.bar, { width: lengthM * pointsPerM }]} />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  place: { pointerEvents: 'none' },
  figure: { alignSelf: 'flex-start', paddingHorizontal: 2, backgroundColor: colours.wash },
  bar: { height: 5, borderWidth: 1, borderTopWidth: 0, borderColor: colours.inkSoft },
}));
