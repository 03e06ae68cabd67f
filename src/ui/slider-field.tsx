import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { clamp } from 'remeda';
import { numberIn, type NumberRange } from '@/domain/number-range';
import { FieldError } from './field-error';
import { IconButton } from './icon-button';
import { Text } from './text';
import { TextField } from './text-field';
import { SIZE, useTheme } from './theme';

const VALUE_WIDTH = 76;

interface Props {
  label: string;
  value: number;
  range: NumberRange;
  step?: number;
  /** Called with valid values only. */
  onChange: (value: number) => void;
  unit?: string;
  /** Shows the value in these words, in place of a box to type it in. */
  format?: (value: number) => string;
}

/** A slider with steppers and a box, so that a value never depends on dragging. */
export function SliderField({ label, value, range, step = 1, onChange, unit = '', format }: Props) {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const width = VALUE_WIDTH * clamp(useWindowDimensions().fontScale, { min: 1, max: 2 });
  const [typed, setTyped] = useState<string | null>(null);

  const schema = Number.isInteger(step) ? numberIn(range).integer() : numberIn(range);
  const spoken = format ? format(value) : `${value} ${unit}`;
  const invalid = typed !== null && !schema.isValidSync(typed);

  function type(text: string) {
    setTyped(text);
    if (schema.isValidSync(text)) onChange(schema.cast(text));
  }

  function slide(next: number) {
    setTyped(null);
    // Steps such as 0.1 are not exact in binary.
    const rounded = clamp(Number(next.toFixed(2)), range);
    if (rounded !== value) onChange(rounded);
  }

  return (
    <View>
      <Text aria-hidden variant="caption" tone={invalid ? 'danger' : 'inkSoft'}>
        {label}
      </Text>
      <View style={styles.row}>
        <IconButton
          icon="minus"
          label={t('decrease', { label })}
          disabled={value <= range.min}
          onPress={() => slide(value - step)}
          style={styles.first}
        />
        <Slider
          // The phone's slider ignores `aria-*`, and the browser's ignores `accessibilityValue`.
          accessibilityLabel={label}
          accessibilityValue={{ text: spoken }}
          aria-valuemin={range.min}
          aria-valuemax={range.max}
          aria-valuenow={value}
          aria-valuetext={spoken}
          value={value}
          minimumValue={range.min}
          maximumValue={range.max}
          step={step}
          tapToSeek
          onValueChange={slide}
          minimumTrackTintColor={colours.cobalt}
          maximumTrackTintColor={colours.hairline}
          thumbTintColor={colours.cobalt}
          style={styles.slider}
        />
        <IconButton
          icon="plus"
          label={t('increase', { label })}
          disabled={value >= range.max}
          onPress={() => slide(value + step)}
        />
        {format ? (
          <Text variant="figureSmall" style={[styles.formatted, { width }]}>
            {format(value)}
          </Text>
        ) : (
          <TextField
            label={label}
            hideLabel
            figures
            invalid={invalid}
            inputMode={Number.isInteger(step) ? 'numeric' : 'decimal'}
            returnKeyType="done"
            selectTextOnFocus
            value={typed ?? String(value)}
            onChangeText={type}
            onBlur={() => !invalid && setTyped(null)}
            trailing={
              <Text variant="caption" tone="inkSoft" style={styles.unit}>
                {unit}
              </Text>
            }
            style={{ width }}
          />
        )}
      </View>
      {invalid && <FieldError message={t('outOfRange', { ...range, unit })} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  first: { marginLeft: -12 },
  slider: { flex: 1, height: SIZE.touch },
  formatted: { textAlign: 'right' },
  unit: { paddingRight: 8 },
});
