import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { guidesFor } from '@/domain/seat-text/fields';
import type { FieldName, Reading, SeatFields } from '@/domain/seat-text/types';
import type { Venue } from '@/domain/venue/model';
import { useLanguage } from '@/i18n/language';
import { FieldError } from '@/ui/field-error';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { Flow } from '../seat-flow/flow-provider';
import { NearestSeat } from './nearest-seat';
import { OptionSheet } from './option-sheet';
import { SeatField } from './seat-field';
import { useFieldLabel } from './use-field-label';

const LINES: FieldName[][] = [
  ['level', 'side'],
  ['gate', 'aisle', 'block'],
  ['row', 'number'],
];

interface Props {
  venue: Venue;
  fields: SeatFields;
  error: Extract<Reading, { status: 'error' }> | null;
}

export function SeatForm({ venue, fields, error }: Props) {
  const { t } = useTranslation('entry');
  const language = useLanguage();
  const { send } = Flow.useActorRef();
  const guides = useMemo(() => guidesFor(venue, fields), [venue, fields]);
  const [pickingName, setPickingName] = useState<FieldName | null>(null);
  const picking = guides.find(({ name }) => name === pickingName);

  const labelFor = useFieldLabel(venue);

  function openPicker(name: FieldName) {
    // A sheet makes room only for a keyboard that opens after it.
    Keyboard.dismiss();
    setPickingName(name);
  }

  return (
    <Section title={t('form')}>
      {LINES.map((names) => {
        const line = guides.filter(({ name }) => names.includes(name));
        const lineError = names.some((name) => name === error?.field) ? error : null;
        if (line.length === 0 && !lineError) return null;
        return (
          <View key={names[0]} style={styles.line}>
            <View style={styles.fields}>
              {line.map((guide) => (
                <SeatField
                  key={guide.name}
                  guide={guide}
                  label={labelFor(guide.name)}
                  value={fields[guide.name]}
                  invalid={guide.name === error?.field}
                  onType={(value) => send({ type: 'field.typed', name: guide.name, value })}
                  onOpenPicker={() => openPicker(guide.name)}
                />
              ))}
            </View>
            {lineError && <FieldError message={lineError.message[language]} />}
            {lineError?.nearest && <NearestSeat venue={venue} query={lineError.nearest} />}
          </View>
        );
      })}
      <Text variant="caption" tone="inkSoft">
        {t('formHint')}
      </Text>
      {picking && (
        <OptionSheet
          title={labelFor(picking.name)}
          options={picking.options}
          value={fields[picking.name]}
          onPick={(value) => send({ type: 'field.picked', name: picking.name, value })}
          onClose={() => setPickingName(null)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  line: { gap: 4 },
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
