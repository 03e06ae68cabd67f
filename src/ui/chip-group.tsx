import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Chip } from './chip';

interface Props<Value> {
  /** Names the group for screen readers; it is not drawn. */
  label: string;
  options: readonly { value: Value; label: string; style?: StyleProp<ViewStyle> }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

/** One choice among more options than a `Segmented` has room for. */
export function ChipGroup<Value extends string | number | null>(props: Props<Value>) {
  return (
    <View role="radiogroup" aria-label={props.label} style={[styles.group, props.style]}>
      {props.options.map(({ value, ...chip }) => (
        <Chip
          key={String(value)}
          role="radio"
          selected={value === props.value}
          onPress={() => props.onChange(value)}
          {...chip}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ group: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 } });
