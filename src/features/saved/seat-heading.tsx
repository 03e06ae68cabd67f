import type { SeatNames } from '@/domain/saved/types';
import type { Language } from '@/domain/venue/model';
import { useLanguage } from '@/i18n/language';
import { Text } from '@/ui/text';
import { View } from 'react-native';

export const eventNameOf = ({ venue, layout }: SeatNames, language: Language) =>
  `${venue[language]} · ${layout[language]}`;

export function SeatHeading({ names }: { names: SeatNames }) {
  const language = useLanguage();
  return (
    <View>
      <Text variant="caption" tone="inkSoft">
        {eventNameOf(names, language)}
      </Text>
      <Text variant="label">{names.seat[language]}</Text>
    </View>
  );
}
