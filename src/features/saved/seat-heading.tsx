import type { SeatNames } from '@/domain/saved/types';
import { useLanguage } from '@/i18n/language';
import { Text } from '@/ui/text';
import { View } from 'react-native';

export function SeatHeading({ names }: { names: SeatNames }) {
  const language = useLanguage();
  return (
    <View>
      <Text variant="caption" tone="inkSoft">
        {names.venue[language]} · {names.layout[language]}
      </Text>
      <Text variant="label">{names.seat[language]}</Text>
    </View>
  );
}
