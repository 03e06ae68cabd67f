import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatMetres } from '@/domain/format';
import { FigureCell } from '@/ui/figure-cell';
import { useReadoutWords } from '../answers/readout-words';
import { useSeatFlow } from './use-seat-flow';

/** Distance, angle and blocking. A range shows its spans, with the picked seat's own distance under them. */
export function ReadoutBlock() {
  const { t } = useTranslation('flow');
  const { house, readoutsByPick, pick, isRange } = useSeatFlow();
  const wordsOf = useReadoutWords();
  if (!readoutsByPick) return null;

  const { distance, angle, blocked } = wordsOf(Object.values(readoutsByPick));
  const picked = `${t(`pick.${pick}`)} ${formatMetres(readoutsByPick[pick].distanceM)}`;
  return (
    <View style={styles.block}>
      <FigureCell
        testID="readout-distance"
        {...distance}
        note={isRange ? picked : t(`to.${house.layout.type === 'baseball' ? 'plate' : 'stage'}`)}
      />
      <FigureCell testID="readout-angle" {...angle} />
      <FigureCell testID="readout-blocked" {...blocked} />
    </View>
  );
}

// The padding makes up for the rule that each cell shares with the one before it.
const styles = StyleSheet.create({
  block: { flexDirection: 'row', flexWrap: 'wrap', paddingLeft: 1, paddingTop: 1 },
});
