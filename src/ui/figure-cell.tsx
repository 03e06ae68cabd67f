import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { themedStyles } from './theme';
import { Touchable } from './touchable';

interface Props {
  caption: string;
  /** With its unit. */
  figure: string;
  /** Set small beside the figure, a word to a line. */
  aside?: string;
  note?: string;
  /** Sets the figure smaller, so that three spans fit side by side. */
  compact?: boolean;
  /** Makes the cell a button. */
  onExplain?: () => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** One cell of a title block. Cells set side by side share their rules. */
export function FigureCell({ caption, figure, aside, note, compact, onExplain, style, testID }: Props) {
  const styles = useStyles();
  const content = (
    <>
      <View style={styles.line}>
        <Text variant="caption" tone="inkSoft">
          {caption}
        </Text>
        {onExplain && <Icon name="info" size={16} />}
      </View>
      <View style={styles.line}>
        <Text variant="figure" tone="cobalt" style={compact && styles.compact}>
          {figure}
        </Text>
        {!!aside && (
          <Text variant="caption" tone="inkSoft" style={styles.aside}>
            {aside.replaceAll(' ', '\n')}
          </Text>
        )}
      </View>
      {!!note && (
        <Text variant="caption" tone="inkSoft" style={styles.note}>
          {note}
        </Text>
      )}
    </>
  );
  const cell = { testID, style: [styles.cell, style] };
  return onExplain ? (
    <Touchable {...cell} label={[caption, figure, aside, note].filter(Boolean).join(' ')} onPress={onExplain}>
      {content}
    </Touchable>
  ) : (
    <View {...cell} accessible>
      {content}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  cell: {
    flexGrow: 1,
    marginLeft: -1,
    marginTop: -1,
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderWidth: 1,
    borderColor: colours.hairline,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  compact: { fontSize: 21, lineHeight: 26 },
  aside: { flexShrink: 1, fontSize: 11, lineHeight: 12 },
  note: { fontSize: 11, lineHeight: 16 },
}));
