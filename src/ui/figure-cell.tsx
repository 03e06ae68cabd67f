import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from './text';
import { themedStyles } from './theme';

interface Props {
  caption: string;
  /** With its unit. */
  figure: string;
  note?: string;
  /** Sets the figure smaller, so that three spans fit side by side. */
  compact?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** One cell of a title block. Cells set side by side share their rules. */
export function FigureCell({ caption, figure, note, compact, style, testID }: Props) {
  const styles = useStyles();
  return (
    <View accessible testID={testID} style={[styles.cell, style]}>
      <Text variant="caption" tone="inkSoft">
        {caption}
      </Text>
      <Text variant="figure" tone="cobalt" style={compact && styles.compact}>
        {figure}
      </Text>
      {!!note && (
        <Text variant="caption" tone="inkSoft" style={styles.note}>
          {note}
        </Text>
      )}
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
  compact: { fontSize: 21, lineHeight: 26 },
  note: { fontSize: 11, lineHeight: 16 },
}));
