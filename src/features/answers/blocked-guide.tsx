import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { useIsLargeText } from '@/ui/use-window';

const SKETCH = { width: 96, height: 72 };

interface Props {
  figure: string;
  note?: string;
  onClose: () => void;
}

/** Shows why one seat can be both 0% and 100% blocked. */
export function BlockedGuide({ figure, note, onClose }: Props) {
  const { t } = useTranslation('answers');
  const isLargeText = useIsLargeText();
  const cases = [
    {
      heads: [17, 79],
      title: t('blockedGuide.between', { percent: figure }),
      means: t('blockedGuide.betweenMeans'),
    },
    { heads: [-14, 48, 110], title: note, means: t('blockedGuide.aheadMeans') },
  ];
  return (
    <Sheet title={t('blockedGuide.title')} onClose={onClose}>
      {cases.map(({ heads, title, means }) => (
        <View key={means} accessible style={[styles.case, !isLargeText && styles.sideBySide]}>
          <Sketch heads={heads} />
          <View style={!isLargeText && styles.words}>
            <Text variant="label">{title}</Text>
            <Text tone="inkSoft">{means}</Text>
          </View>
        </View>
      ))}
      <Text variant="caption" tone="inkSoft">
        {t('blockedGuide.peopleOnly')}
      </Text>
    </Sheet>
  );
}

/** A performer on a stage, behind heads at these places across the sketch. */
function Sketch({ heads }: { heads: number[] }) {
  const { wash, tint, hairline, cobalt, marker } = useTheme().colours;
  return (
    <Svg aria-hidden {...SKETCH}>
      <Rect {...SKETCH} fill={wash} stroke={hairline} strokeWidth={2} />
      <Path d="M0 44h96" stroke={cobalt} />
      <Circle cx={48} cy={23} r={3} fill={marker} />
      <Path
        d="M48 26v9m-4 9 4-9 4 9M42 32l6-4 6-3"
        fill="none"
        stroke={marker}
        strokeWidth={2}
        strokeLinecap="round"
      />
      {heads.map((x) => (
        <G key={x} fill={tint} fillOpacity={0.88} stroke={cobalt}>
          <Path d={`M${x - 29} 72a29 22 0 0 1 58 0`} />
          <Circle cx={x} cy={33} r={17} />
        </G>
      ))}
    </Svg>
  );
}

const styles = StyleSheet.create({
  case: { gap: 12, paddingVertical: 4 },
  sideBySide: { flexDirection: 'row' },
  words: { flex: 1 },
});
