import { router } from 'expo-router';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { firstBy, groupBy } from 'remeda';
import { formatYen } from '@/domain/format';
import type { Listing } from '@/domain/seat-text/types';
import { keyOf } from '@/domain/seats/key';
import { labelOf } from '@/domain/seats/label';
import { openHouse } from '@/domain/venue/house';
import type { Layout, Venue } from '@/domain/venue/model';
import { useLanguage } from '@/i18n/language';
import { Button } from '@/ui/button';
import { ListRow, RowGroup } from '@/ui/list-row';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { themedStyles } from '@/ui/theme';
import { useSingleRun } from '@/ui/use-single-run';
import { compareHref } from '../compare/compare-link';
import { useSavedSeats } from '../saved/use-saved-seats';
import type { Entry } from '../seat-flow/entry';
import { Flow } from '../seat-flow/flow-provider';
import { LayoutSwitch } from '../seat-flow/layout-switch';
import { useSettings } from '../settings/use-settings';

/** My Seats holds a set of seats once, so the cheapest of its listings stands for them. */
function offersAmong(listings: Listing[]) {
  const found = listings.flatMap(({ reading, priceYen }) =>
    reading.status === 'found' ? { ...reading, priceYen } : [],
  );
  const alike = Object.values(groupBy(found, ({ layout, seats }) => `${layout.id} ${keyOf(seats)}`));
  return {
    offers: alike.map((same) => firstBy(same, ({ priceYen }) => priceYen ?? Infinity)),
    hasRepeats: alike.length < found.length,
  };
}

/** Every listing of a paste that holds several. */
export function Listings({ entry }: { entry: Entry }) {
  const { t } = useTranslation('entry');
  const { send } = Flow.useActorRef();
  const { viewerFor } = useSettings();
  const { saveAll } = useSavedSeats();
  const { venue, listings, listingIndex } = entry;
  const { offers, hasRepeats } = useMemo(() => offersAmong(listings), [listings]);
  const eventLayout = entry.layout ?? venue.layouts[0];
  const title = t('listings.title', { count: listings.length });

  const [saveAndCompare, isSaving] = useSingleRun(async () => {
    const ids = await saveAll(
      offers.map(({ layout, seats, priceYen }) => ({
        house: openHouse(venue, layout),
        seats,
        viewer: viewerFor(layout.type),
        priceYen,
      })),
    );
    if (ids.length > 0) router.push(compareHref(ids));
  });

  return (
    <Section title={title}>
      <Text variant="caption" tone="inkSoft" aria-live="polite">
        {listingIndex === 0 ? t('listings.firstTaken') : t('listings.taken', { number: listingIndex + 1 })}
      </Text>
      <View role="radiogroup" aria-label={title}>
        <RowGroup>
          {listings.map((listing, index) => (
            <ListingRow
              key={index}
              venue={venue}
              listing={listing}
              eventLayout={eventLayout}
              index={index}
              isTaken={index === listingIndex}
            />
          ))}
        </RowGroup>
      </View>
      <LayoutSwitch
        venue={venue}
        layout={eventLayout}
        onChange={(layout) => send({ type: 'layout.changed', layout })}
      />
      {hasRepeats && (
        <Text variant="caption" tone="caution">
          {t('listings.alike')}
        </Text>
      )}
      {offers.length > 1 && (
        <Button
          icon="compare"
          label={t(offers.length === listings.length ? 'listings.saveAll' : 'listings.saveSome', {
            count: offers.length,
          })}
          busy={isSaving}
          onPress={saveAndCompare}
        />
      )}
    </Section>
  );
}

interface RowProps {
  venue: Venue;
  listing: Listing;
  eventLayout: Layout;
  index: number;
  isTaken: boolean;
}

const ListingRow = memo(function ListingRow({
  venue,
  listing: { reading, priceYen },
  eventLayout,
  index,
  isTaken,
}: RowProps) {
  const { t } = useTranslation('entry');
  const language = useLanguage();
  const styles = useStyles();
  const { send } = Flow.useActorRef();
  const isRead = reading.status === 'found';
  const notes = (isRead ? reading.notes : [reading.message]).map((words) => words[language]);
  if (isRead && reading.layout !== eventLayout) {
    notes.push(t('listings.elsewhere', { layout: reading.layout.name[language] }));
  }
  return (
    <ListRow
      role="radio"
      aria-checked={isTaken}
      label={isRead ? labelOf(venue, reading.seats, language) : t('listings.unread', { number: index + 1 })}
      caption={notes.join('\n')}
      figure={priceYen === null ? undefined : formatYen(priceYen)}
      leading={
        <Text variant="figureSmall" tone={isRead ? 'inkSoft' : 'danger'}>
          {index + 1}
        </Text>
      }
      icon={isTaken ? 'check' : 'chevronRight'}
      onPress={() => send({ type: 'listing.chosen', index })}
      style={isTaken && styles.taken}
    />
  );
});

const useStyles = themedStyles((colours) => ({ taken: { backgroundColor: colours.wash } }));
