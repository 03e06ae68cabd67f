import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage, venueNameOf } from '@/i18n/language';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { listingOf, type Entry } from '../seat-flow/entry';
import { Flow } from '../seat-flow/flow-provider';
import { useVenue, useVenues } from '../services/use-venues';
import { useSettings } from '../settings/use-settings';
import { DeadEnd } from '../shell/dead-end';
import { LoadingScreen } from '../shell/loading-screen';
import { Choices } from './choices';
import { Listings } from './listings';
import { SeatForm } from './seat-form';
import { TextBox } from './text-box';
import { Understood } from './understood';
import { VenueConfidence } from './venue-confidence';

export function EntryScreen() {
  const { t } = useTranslation('flow');
  const language = useLanguage();
  const venueId = useLocalSearchParams().venue?.toString();
  const summary = useVenues().find(({ id }) => id === venueId);
  const venue = useVenue(venueId);
  const isFocused = useIsFocused();
  const { update } = useSettings();
  const { send } = Flow.useActorRef();
  const entry = Flow.useSelector(({ context }) => context.entry);

  useLayoutEffect(() => {
    if (isFocused && venue) send({ type: 'entry.shown', venue });
  }, [isFocused, venue, send]);

  useEffect(() => {
    if (venue) update({ lastVenueId: venue.id });
  }, [venue, update]);

  if (venue === null) return <DeadEnd title={t('badLink.title')} message={t('badLink.venue')} />;
  if (!entry || entry.venue !== venue)
    return <LoadingScreen title={summary && venueNameOf(summary, language)} />;
  return <EntryForm entry={entry} />;
}

function EntryForm({ entry }: { entry: Entry }) {
  const { t } = useTranslation('entry');
  const language = useLanguage();
  const { send } = Flow.useActorRef();
  const isInvalid = Flow.useSelector((flow) => flow.matches({ form: 'invalid' }));
  const isValid = Flow.useSelector((flow) => flow.matches({ form: 'valid' }));
  const hasLeft = Flow.useSelector((flow) => !flow.matches('form'));

  const listing = listingOf(entry);
  // The button keeps its look while the map slides over it.
  const canShowMap = isValid || (hasLeft && listing?.reading.status === 'found');
  const fault = isInvalid ? listing?.reading : undefined;
  const error = fault?.status === 'error' ? fault : null;
  const choices = fault?.status === 'choose' && <Choices reading={fault} />;

  return (
    <Screen
      title={venueNameOf(entry.venue, language)}
      footer={
        <>
          {listing ? (
            <Understood venue={entry.venue} listing={listing} isInvalid={isInvalid} />
          ) : (
            <Button icon="pin" label={t('browse')} onPress={() => send({ type: 'browse.requested' })} />
          )}
          <Button
            variant="primary"
            icon="map"
            label={t('showOnMap')}
            disabled={!canShowMap}
            onPress={() => send({ type: 'map.requested' })}
          />
        </>
      }
    >
      <TextBox entry={entry} error={error?.field === 'text' ? error.message[language] : null} />
      {entry.listings.length > 1 && <Listings entry={entry} />}
      {/* The choices follow what raised them, so they never push away the field that is being typed in. */}
      {entry.source === 'text' && choices}
      <SeatForm venue={entry.venue} fields={entry.fields} error={error} />
      {entry.source === 'fields' && choices}
      <VenueConfidence confidence={entry.venue.confidence} />
    </Screen>
  );
}
