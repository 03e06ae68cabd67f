import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatYen } from '@/domain/format';
import type { Listing } from '@/domain/seat-text/types';
import { labelOf } from '@/domain/seats/label';
import type { Venue } from '@/domain/venue/model';
import { useLanguage } from '@/i18n/language';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { useFieldLabel } from './use-field-label';

interface Props {
  venue: Venue;
  listing: Listing;
  isInvalid: boolean;
}

/** Sits over the main button, to say which seats it will show or why it cannot. */
export function Understood({ venue, listing: { reading, priceYen }, isInvalid }: Props) {
  const { t } = useTranslation('entry');
  const language = useLanguage();
  const labelFor = useFieldLabel(venue);
  const seats = reading.status === 'found' ? reading.seats : null;
  const label = useMemo(() => seats && labelOf(venue, seats, language), [venue, seats, language]);

  if (reading.status !== 'found') {
    if (!isInvalid) return null;
    return (
      <Text variant="caption" tone="inkSoft" aria-live="polite" style={styles.reason}>
        {reading.status === 'choose'
          ? t('choosePlace')
          : t('checkField', { field: reading.field === 'text' ? t('text') : labelFor(reading.field) })}
      </Text>
    );
  }

  const { count } = reading.seats;
  const facts = [count === 1 ? t('oneSeat') : t('range', { seats: count }), reading.layout.name[language]];
  if (priceYen !== null) facts.push(formatYen(priceYen));
  return (
    <View testID="understood" accessible aria-live="polite" style={styles.understood}>
      <Icon name="pin" tone="marker" />
      <View style={styles.words}>
        <Text variant="label" confined>
          {label}
        </Text>
        <Text variant="caption" tone="inkSoft" confined>
          {facts.join(' · ')}
        </Text>
        {reading.notes.map((note) => (
          <Text key={note.en} variant="caption" tone="caution" confined>
            {note[language]}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  understood: { flexDirection: 'row', gap: 8 },
  words: { flex: 1 },
  reason: { textAlign: 'center' },
});
