import { View, type StyleProp, type ViewStyle } from 'react-native';
import { sumBy } from 'remeda';
import { lettersIn } from './letters';
import { Text } from './text';
import { SIZE, themedStyles } from './theme';
import { Touchable } from './touchable';
import { useIsLargeText } from './use-window';

/** Longer options than these, all told, are set smaller, or a narrow phone would break them within a word. */
const LINE_LETTERS = 34;

interface Props<Value> {
  /** Names the group for screen readers; it is not drawn. */
  label: string;
  options: readonly { value: Value; label: string }[];
  /** Null selects none. */
  value: Value | null;
  onChange: (value: Value) => void;
  /** Sets the options in the figures' face. */
  figures?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Segmented<Value extends string | number>(props: Props<Value>) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const isTight = sumBy(props.options, ({ label }) => lettersIn(label)) > LINE_LETTERS;
  return (
    <View
      role="radiogroup"
      aria-label={props.label}
      style={[styles.group, isLargeText && styles.wrapped, props.style]}
    >
      {props.options.map(({ value, label }, index) => {
        const selected = value === props.value;
        return (
          <Touchable
            key={value}
            role="radio"
            label={label}
            aria-checked={selected}
            onPress={() => props.onChange(value)}
            style={[
              styles.option,
              props.options.length === 2 && styles.half,
              isTight && styles.tight,
              index > 0 && styles.joined,
              selected && styles.selected,
            ]}
          >
            <Text
              variant={props.figures ? 'figureSmall' : selected ? 'label' : 'body'}
              tone={selected ? 'ink' : 'inkSoft'}
              style={[styles.text, isTight && styles.small]}
            >
              {label}
            </Text>
            {selected && <View style={styles.underline} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  wrapped: { flexWrap: 'wrap' },
  group: {
    maxWidth: '100%',
    flexDirection: 'row',
    backgroundColor: colours.paper,
    borderRadius: SIZE.radius,
  },
  option: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderWidth: 1,
    borderColor: colours.hairline,
  },
  half: { minWidth: '50%' },
  tight: { paddingHorizontal: 2 },
  joined: { marginLeft: -1 },
  selected: { zIndex: 1, backgroundColor: colours.tint, borderColor: colours.cobalt },
  underline: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 2,
    backgroundColor: colours.cobalt,
  },
  text: { textAlign: 'center' },
  small: { fontSize: 12, lineHeight: 17 },
}));
