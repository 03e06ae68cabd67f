import { arrangeSeats, savedVenuesOf, type Order } from '@/domain/saved/arrange';
import { COMPARED } from '@/domain/saved/comparison';
import { MAX_SAVED_SEATS, type SavedSeat } from '@/domain/saved/types';
import { Button } from '@/ui/button';
import { Header } from '@/ui/header';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { compareHref } from '../compare/compare-link';
import { EditSheet } from './edit-sheet';
import { ListControls } from './list-controls';
import { SeatRow } from './seat-row';
import { useObstructions } from './use-obstructions';
import { useSavedSeats } from './use-saved-seats';
import { useSelection } from './use-selection';

const NEWEST_FIRST: Order = { key: 'saved', direction: 'desc' };

/** Enough to fill a tall phone. */
const FIRST_ROWS = 6;

export function SeatList({ seats }: { seats: SavedSeat[] }) {
  const { t } = useTranslation(['saved', 'common']);
  const { remove } = useSavedSeats();
  const [order, setOrder] = useState(NEWEST_FIRST);
  const [chosenVenueId, setVenueId] = useState<string | null>(null);
  const [editing, setEditing] = useState<SavedSeat | null>(null);
  const selection = useSelection(seats);

  const venues = useMemo(() => savedVenuesOf(seats), [seats]);
  const venueId = venues.some(({ id }) => id === chosenVenueId) ? chosenVenueId : null;
  const rows = useMemo(() => arrangeSeats(seats, order, venueId), [seats, order, venueId]);
  const obstructionOf = useObstructions(rows);

  const title = t('common:tabs.my-seats');
  const count = (
    <Text variant="figureSmall" tone="inkSoft" confined style={styles.count}>
      {seats.length} / {MAX_SAVED_SEATS}
    </Text>
  );
  const footer = seats.length >= COMPARED.min && (
    <View style={styles.actions}>
      {selection.ids.length > 0 && <Button label={t('clear')} onPress={selection.clear} />}
      <Button
        variant="primary"
        icon="compare"
        label={
          selection.isEnough ? t('compare', { seats: selection.ids.length }) : t('compareHint', COMPARED)
        }
        disabled={!selection.isEnough}
        onPress={() => router.navigate(compareHref(selection.ids))}
        style={styles.compare}
      />
    </View>
  );

  return (
    <Screen
      tab
      layout="column"
      title={title}
      header={<Header large title={title} actions={count} />}
      footer={footer}
    >
      <FlatList
        data={rows}
        initialNumToRender={FIRST_ROWS}
        maxToRenderPerBatch={FIRST_ROWS}
        windowSize={3}
        ListHeaderComponent={
          <ListControls
            order={order}
            onOrder={setOrder}
            venues={venues}
            venueId={venueId}
            onVenue={setVenueId}
          />
        }
        renderItem={({ item }) => (
          <SeatRow
            seat={item}
            obstruction={obstructionOf(item)}
            sortKey={order.key}
            selected={selection.ids.includes(item.id)}
            selectable={selection.canToggle(item)}
            onToggle={selection.toggle}
            onEdit={setEditing}
            onDelete={remove}
          />
        )}
      />
      {editing && <EditSheet seat={editing} onClose={() => setEditing(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  count: { paddingRight: 12 },
  actions: { flexDirection: 'row', gap: 8 },
  compare: { flex: 1 },
});
