import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FieldGuide } from '@/domain/seat-text/types';
import { useLanguage } from '@/i18n/language';
import { Chip } from '@/ui/chip';
import { Sheet } from '@/ui/sheet';

/** Options this short share one width, and so form a grid. */
const CODE_CHARS = 3;

interface Props {
  title: string;
  options: FieldGuide['options'];
  value: string;
  onPick: (value: string) => void;
  onClose: () => void;
}

export function OptionSheet({ title, options, value, onPick, onClose }: Props) {
  const { t } = useTranslation('entry');
  const language = useLanguage();
  const offered = [
    { value: '', label: t('unset') },
    ...options.map((option) => ({ value: option.value, label: option.label[language] })),
  ];
  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title} style={styles.options}>
        {offered.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            selected={option.value === value}
            onPress={() => {
              onClose();
              onPick(option.value);
            }}
            style={option.value === '' ? styles.unset : option.label.length <= CODE_CHARS && styles.code}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  unset: { width: '100%' },
  code: { minWidth: 59, paddingHorizontal: 4 },
});
