import { memo, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';
import { searchVenues } from '@/domain/venue-search/search';
import type { VenueSummary } from '@/domain/venue/model';
import { useLanguage, venueNameOf } from '@/i18n/language';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { IconButton } from '@/ui/icon-button';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { TextField } from '@/ui/text-field';
import { SIZE } from '@/ui/theme';
import { useVenues } from '../services/use-venues';
import { useSettings } from '../settings/use-settings';
import { HeldText } from './held-text';
import { PasteSheet } from './paste-sheet';
import { useHomePaste } from './use-home-paste';
import { VenuePlan } from './venue-plan';

const KINDS = ['baseball', 'concert'] as const;

export function VenuesScreen() {
  const { t } = useTranslation(['venues', 'common', 'entry']);
  const { loaded } = useSettings();
  const { held, isBoxOpen, paste, take, openVenue, discard, closeBox } = useHomePaste();
  const [search, setSearch] = useState('');
  const sections = useSections(useDeferredValue(search.trim()), held?.named);

  return (
    <Screen
      tab
      title={t('common:tabs.index')}
      layout="column"
      footer={
        held ? (
          <HeldText text={held.text} onDiscard={discard} />
        ) : (
          <Button variant="primary" icon="paste" label={t('entry:paste')} onPress={() => void paste()} />
        )
      }
    >
      <TextField
        label={t('search')}
        placeholder={t('search')}
        hideLabel
        icon="search"
        returnKeyType="search"
        autoCapitalize="none"
        value={search}
        onChangeText={setSearch}
        trailing={
          search !== '' && (
            <IconButton icon="close" tone="inkSoft" label={t('clearSearch')} onPress={() => setSearch('')} />
          )
        }
        style={styles.search}
      />
      <SectionList
        sections={sections}
        keyExtractor={({ id }) => id}
        renderSectionHeader={({ section }) => <Section title={section.title} style={styles.section} />}
        renderItem={({ item }) => <VenueRow venue={item} onOpen={openVenue} />}
        // While the user is asked for a venue, it would push the answers off a small screen.
        ListHeaderComponent={held ? null : Disclaimer}
        ListEmptyComponent={
          loaded ? (
            <EmptyState icon="search" title={t('noMatch.title')} message={t('noMatch.message')} />
          ) : null
        }
        stickySectionHeadersEnabled={false}
        keyboardShouldPersistTaps="handled"
        windowSize={9}
      />
      <PasteSheet isOpen={isBoxOpen} onSubmit={take} onClose={closeBox} />
    </Screen>
  );
}

function useSections(search: string, named: VenueSummary[] | undefined) {
  const { t } = useTranslation(['venues', 'common']);
  const venues = useVenues();
  const { lastVenueId } = useSettings().settings;
  return useMemo(() => {
    const matches = search ? searchVenues(venues, search) : venues;
    const offered = [
      { key: 'named', title: t('named'), data: named ?? [] },
      { key: 'last', title: t('last'), data: venues.filter(({ id }) => id === lastVenueId) },
    ];
    const groups = KINDS.map((key) => ({
      key,
      title: t(`common:kind.${key}`),
      data: matches.filter(({ kind }) => kind === key),
    }));
    return [...(search ? [] : offered), ...groups].filter(({ data }) => data.length > 0);
  }, [venues, search, named, lastVenueId, t]);
}

const VenueRow = memo(function VenueRow({
  venue,
  onOpen,
}: {
  venue: VenueSummary;
  onOpen: (id: string) => void;
}) {
  const { t } = useTranslation('venues');
  const language = useLanguage();
  const city = venue.city[language];
  const hasBoth = venue.kind === 'baseball' && venue.layoutTypes.some((type) => type !== 'baseball');
  return (
    <ListRow
      label={venueNameOf(venue, language)}
      caption={hasBoth ? `${city} · ${t('alsoConcerts')}` : city}
      leading={<VenuePlan venue={venue} />}
      onPress={() => onOpen(venue.id)}
    />
  );
});

function Disclaimer() {
  const { t } = useTranslation(['venues', 'common']);
  const { settings, loaded, update } = useSettings();
  if (!loaded || settings.disclaimerSeen) return null;
  return (
    <Notice message={`${t('common:disclaimer')} ${t('common:independence')}`} style={styles.disclaimer}>
      <Button label={t('gotIt')} onPress={() => update({ disclaimerSeen: true })} />
    </Notice>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SIZE.margin, paddingTop: 4, paddingBottom: 8 },
  disclaimer: { marginHorizontal: SIZE.margin, marginTop: 4 },
  section: { paddingHorizontal: SIZE.margin, paddingTop: 20, paddingBottom: 4 },
});
