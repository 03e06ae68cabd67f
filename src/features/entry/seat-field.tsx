import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, useWindowDimensions, View, type KeyboardTypeOptions } from 'react-native';
import type { FieldGuide } from '@/domain/seat-text/types';
import { useLanguage } from '@/i18n/language';
import { useFieldBox } from '@/ui/field-box';
import { Icon } from '@/ui/icon';
import { IconButton } from '@/ui/icon-button';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { Touchable } from '@/ui/touchable';

/** Digits, and a dash for ranges. The number pads of iOS and of its browser have no dash. */
const RANGE_KEYBOARD = Platform.select<KeyboardTypeOptions>({
  ios: 'numbers-and-punctuation',
  android: 'numeric',
});

/** Three fields share a line at the usual text size, and wrap at larger ones. */
const LEAST_WIDTH = 88;

interface Props {
  guide: FieldGuide;
  label: string;
  value: string;
  invalid: boolean;
  onType: (value: string) => void;
  onOpenPicker: () => void;
}

/** Levels and sides are only picked. The rest are typed, and picked too where their values can be listed. */
export function SeatField({ guide, label, value, invalid, onType, onOpenPicker }: Props) {
  const { t } = useTranslation('entry');
  const language = useLanguage();
  const field = useFieldBox();
  const cell = [styles.cell, { flexBasis: LEAST_WIDTH * useWindowDimensions().fontScale }];
  const { name, options, range } = guide;

  if (name === 'level' || name === 'side') {
    const chosen = options.find((option) => option.value === value)?.label[language];
    return (
      <View style={cell}>
        <Text aria-hidden variant="caption" tone={invalid ? 'danger' : 'inkSoft'}>
          {label}
        </Text>
        <Touchable
          label={`${label}: ${chosen ?? t('unset')}`}
          onPress={onOpenPicker}
          style={[field.box, styles.select, invalid && field.invalid]}
        >
          <Text variant={chosen ? 'label' : 'body'} tone={chosen ? 'ink' : 'inkSoft'} style={styles.chosen}>
            {chosen ?? t('unset')}
          </Text>
          <Icon name="chevronDown" />
        </Touchable>
      </View>
    );
  }

  return (
    <TextField
      label={label}
      hint={range}
      invalid={invalid}
      figures
      keyboardType={options.every((option) => /^\d+$/.test(option.value)) ? RANGE_KEYBOARD : 'default'}
      autoCapitalize="characters"
      autoComplete="off"
      returnKeyType="done"
      value={value}
      onChangeText={onType}
      trailing={
        options.length > 0 && (
          <IconButton icon="chevronDown" label={t('choose', { field: label })} onPress={onOpenPicker} />
        )
      }
      style={cell}
    />
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, flexShrink: 1, gap: 4 },
  select: { paddingLeft: 12, paddingRight: 10 },
  chosen: { flex: 1 },
});
