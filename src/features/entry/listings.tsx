import { router } from 'expo-router';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatYen } from '@/domain/format';
import type { Listing } from '@/domain/seat-text/types';
import { labelOf } from '@/domain/seats/label';
import { openHouse } from '@/domain/venue/house';
import type { Venue } from '@/domain/venue/model';
import { useLanguage } from '@/i18n/language';
import { Button } from '@/ui/button';
import { ListRow, RowGroup } from '@/ui/list-row';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { themedStyles } from '@/ui/theme';
import { compareHref } from '../compare/compare-link';
import { useSavedSeats } from '../saved/use-saved-seats';
import type { Entry } from '../seat-flow/entry';
import { Flow } from '../seat-flow/flow-provider';
import { useSettings } from '../settings/use-settings';

/** Every listing of a paste that holds several. */
export function Listings({ entry: { venue, listings, listingIndex } }: { entry: Entry }) {
  const { t } = useTranslation('entry');
  const { viewerFor } = useSettings();
  const { saveAll } = useSavedSeats();
  const [isSaving, setSaving] = useState(false);
  const title = t('listings.title', { count: listings.length });

  const drafts = listings.flatMap(({ reading, priceYen }) => {
    if (reading.status !== 'found') return [];
    const { layout, seats } = reading;
    return [{ house: openHouse(venue, layout), seats, viewer: viewerFor(layout.type), priceYen }];
  });

  async function saveAndCompare() {
    setSaving(true);
    const ids = await saveAll(drafts);
    setSaving(false);
    if (ids.length > 0) router.push(compareHref(ids));
  }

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
              index={index}
              isTaken={index === listingIndex}
            />
          ))}
        </RowGroup>
      </View>
      {drafts.length > 1 && (
        <Button
          icon="compare"
          label={t(drafts.length === listings.length ? 'listings.saveAll' : 'listings.saveRead', {
            count: drafts.length,
          })}
          busy={isSaving}
          onPress={() => void saveAndCompare()}
        />
      )}
    </Section>
  );
}

interface RowProps {
  venue: Venue;
  listing: Listing;
  index: number;
  isTaken: boolean;
}

const ListingRow = memo(function ListingRow({
  venue,
  listing: { reading, priceYen },
  index,
  isTaken,
}: RowProps) {
  const { t } = useTranslation('entry');
  const language = useLanguage();
  const styles = useStyles();
  const { send } = Flow.useActorRef();
  const isRead = reading.status === 'found';
  return (
    <ListRow
      role="radio"
      aria-checked={isTaken}
      label={isRead ? labelOf(venue, reading.seats, language) : t('listings.unread', { number: index + 1 })}
      caption={(isRead ? reading.notes : [reading.message]).map((words) => words[language]).join('\n')}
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
