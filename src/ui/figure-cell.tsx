import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from './text';
import { themedStyles } from './theme';

/** The longest figure that fits a third of a 360-point screen at full size. */
const FULL_SIZE_CHARS = 7;

interface Props {
  caption: string;
  /** With its unit. */
  figure: string;
  note?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** One cell of a title block. Cells set side by side share their rules. */
export function FigureCell({ caption, figure, note, style, testID }: Props) {
  const styles = useStyles();
  return (
    <View accessible testID={testID} style={[styles.cell, style]}>
      <Text variant="caption" tone="inkSoft">
        {caption}
      </Text>
      <Text variant="figure" tone="cobalt" style={figure.length > FULL_SIZE_CHARS && styles.long}>
        {figure}
      </Text>
      {!!note && (
        <Text variant="caption" tone="inkSoft">
          {note}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  cell: {
    flexGrow: 1,
    flexShrink: 1,
    marginLeft: -1,
    marginTop: -1,
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderWidth: 1,
    borderColor: colours.hairline,
  },
  long: { fontSize: 22 },
}));
