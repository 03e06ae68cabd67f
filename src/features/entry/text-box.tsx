import { router } from 'expo-router';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { venuesNamedIn } from '@/domain/venue-search/named-in';
import { useLanguage, venueNameOf } from '@/i18n/language';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { TextField } from '@/ui/text-field';
import type { Entry } from '../seat-flow/entry';
import { Flow } from '../seat-flow/flow-provider';
import { entryHref } from '../seat-flow/seat-link';
import { useServices } from '../services/use-services';
import { useLoadVenue, useVenues } from '../services/use-venues';

export function TextBox({ entry, error }: { entry: Entry; error: string | null }) {
  const { t } = useTranslation('entry');
  const { send } = Flow.useActorRef();
  const { readClipboard } = useServices();
  const box = useRef<TextInput>(null);
  const [foundNothing, setFoundNothing] = useState(false);
  const { example } = entry.venue.ticket;
  const isBlank = entry.listings.length === 0 && !entry.text;

  async function paste() {
    const text = await readClipboard();
    setFoundNothing(!text.trim());
    if (text.trim()) send({ type: 'text.pasted', text });
    else box.current?.focus();
  }

  function type(text: string) {
    setFoundNothing(false);
    send({ type: 'text.typed', text });
  }

  return (
    <View style={styles.box}>
      <TextField
        ref={box}
        label={t('text')}
        placeholder={t('example', { example })}
        hint={foundNothing ? t('emptyClipboard') : undefined}
        error={error}
        multiline
        autoCapitalize="none"
        value={entry.text}
        onChangeText={type}
      />
      <View style={styles.actions}>
        <Button icon="paste" label={t('paste')} onPress={() => void paste()} style={styles.paste} />
        <Button
          variant="plain"
          label={t(isBlank ? 'useExample' : 'clear')}
          onPress={() => send({ type: 'text.pasted', text: isBlank ? example : '' })}
        />
      </View>
      <OtherVenue entry={entry} />
    </View>
  );
}

/** Most addresses exist at several venues, so a ticket for another one would read here without an error. */
function OtherVenue({ entry: { venue, text, listings } }: { entry: Entry }) {
  const { t } = useTranslation('entry');
  const language = useLanguage();
  const { send } = Flow.useActorRef();
  const venues = useVenues();
  const loadVenue = useLoadVenue();
  const named = useMemo(() => venuesNamedIn(venues, text), [venues, text]);
  const elsewhere = named.find(({ id }) => id !== venue.id);
  // One ticket for this venue may well list the tour's other stops.
  if (!elsewhere || (listings.length === 1 && named.some(({ id }) => id === venue.id))) return null;

  async function readThere(id: string) {
    const other = await loadVenue(id).catch(() => null);
    // That venue's entry screen tries again, and reports the fault.
    if (!other) return router.navigate(entryHref(id));
    send({ type: 'text.brought', venue: other, text });
  }

  const name = venueNameOf(elsewhere, language);
  return (
    <Notice tone="caution" message={t('otherVenue', { venue: name })}>
      <Button label={t('readThere', { venue: name })} onPress={() => void readThere(elsewhere.id)} />
    </Notice>
  );
}

const styles = StyleSheet.create({
  box: { gap: 8 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  paste: { flexGrow: 1, flexShrink: 1 },
});
