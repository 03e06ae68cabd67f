import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { FieldGuide } from '@/domain/seat-text/types';
import { useLanguage } from '@/i18n/language';
import { ChipGroup } from '@/ui/chip-group';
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
    { value: '', label: t('unset'), style: styles.unset },
    ...options.map((option) => {
      const label = option.label[language];
      return { value: option.value, label, style: label.length <= CODE_CHARS && styles.code };
    }),
  ];
  return (
    <Sheet title={title} onClose={onClose}>
      <ChipGroup
        label={title}
        options={offered}
        value={value}
        onChange={(picked) => {
          onClose();
          onPick(picked);
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  unset: { width: '100%' },
  code: { minWidth: 59, paddingHorizontal: 4 },
});
