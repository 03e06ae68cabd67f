import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { useSeatNotes } from '../seat-flow/seat-notes';

/** Below this height a note is cut to one line, to leave room for the picture. Details has it in full. */
const SHORT_WINDOW_POINTS = 700;

/** The last line of the title block: the seat in a sentence, and the way to the rest. */
export function SummaryRow({ summary, onPress }: { summary: string; onPress: () => void }) {
  const { t } = useTranslation('view');
  const styles = useStyles();
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_POINTS;
  const note = useSeatNotes().at(0);
  return (
    <Touchable
      label={[summary, note, t('details.title')].filter(Boolean).join(' ')}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.words}>
        <Text testID="summary" style={styles.summary}>
          {summary}
        </Text>
        {!!note && (
          <Text variant="caption" tone="caution" numberOfLines={isShortWindow ? 1 : undefined}>
            {note}
          </Text>
        )}
      </View>
      <View style={styles.more}>
        <Icon name="details" size={20} />
        <Text variant="caption" tone="cobalt" confined>
          {t('details.title')}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colours.hairline,
  },
  words: { flex: 1 },
  summary: { fontSize: 14, lineHeight: 20 },
  more: { minWidth: 36, alignItems: 'center' },
}));
