import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatMetres } from '@/domain/format';
import { FigureCell } from '@/ui/figure-cell';
import { BlockedGuide } from '../answers/blocked-guide';
import { useReadoutWords } from '../answers/readout-words';
import { useSeatFlow } from './use-seat-flow';

/** The least window that holds the three cells on one line, at the usual text size. */
const ONE_LINE_POINTS = 320;

/** Distance, angle and blocking. A range shows its spans, with the picked seat's own distance under them. */
export function ReadoutBlock() {
  const { t } = useTranslation('flow');
  const { width, fontScale } = useWindowDimensions();
  const { house, readoutsByPick, pick, isRange } = useSeatFlow();
  const wordsOf = useReadoutWords();
  const [isExplaining, setExplaining] = useState(false);
  if (!readoutsByPick) return null;

  const { distance, angle, blocked } = wordsOf(Object.values(readoutsByPick));
  const distanceNote = isRange
    ? `${t(`pick.${pick}`)} ${formatMetres(readoutsByPick[pick].distanceM)}`
    : t(house.layout.stage ? 'to.stage' : 'to.plate');
  return (
    <View style={[styles.block, width / fontScale < ONE_LINE_POINTS && styles.wrapped]}>
      <FigureCell testID="readout-distance" compact={isRange} {...distance} note={distanceNote} />
      <FigureCell testID="readout-angle" compact={isRange} {...angle} />
      <FigureCell
        testID="readout-blocked"
        compact={isRange}
        {...blocked}
        onExplain={() => setExplaining(true)}
        style={styles.last}
      />
      {isExplaining && <BlockedGuide {...blocked} onClose={() => setExplaining(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // The padding makes up for the rule that each cell shares with the one before it.
  block: { flexDirection: 'row', paddingLeft: 1, paddingTop: 1 },
  wrapped: { flexWrap: 'wrap' },
  last: { flexShrink: 1 },
});
