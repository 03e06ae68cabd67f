import { SORT_KEYS, type Order, type SavedVenue } from '@/domain/saved/arrange';
import { useLanguage } from '@/i18n/language';
import { Chip } from '@/ui/chip';
import { ChipGroup } from '@/ui/chip-group';
import { Segmented } from '@/ui/segmented';
import { SIZE, themedStyles } from '@/ui/theme';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

interface Props {
  order: Order;
  onOrder: (order: Order) => void;
  venues: SavedVenue[];
  venueId: string | null;
  onVenue: (venueId: string | null) => void;
}

export function ListControls({ order, onOrder, venues, venueId, onVenue }: Props) {
  const { t } = useTranslation('saved');
  const language = useLanguage();
  const styles = useStyles();
  const ascending = order.direction === 'asc';
  const filters = [
    { value: null, label: t('allVenues') },
    ...venues.map(({ id, name, count }) => ({ value: id, label: `${name[language]} (${count})` })),
  ];
  return (
    <View style={styles.controls}>
      <Segmented
        label={t('sortBy')}
        options={SORT_KEYS.map((value) => ({ value, label: t(`sort.${value}`) }))}
        value={order.key}
        onChange={(key) => onOrder({ key, direction: key === 'saved' ? 'desc' : 'asc' })}
        style={styles.sort}
      />
      <View style={styles.line}>
        <Chip
          icon={ascending ? 'arrowUp' : 'arrowDown'}
          label={t(`direction.${order.direction}`)}
          onPress={() => onOrder({ ...order, direction: ascending ? 'desc' : 'asc' })}
        />
        <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scroller}>
          <ChipGroup
            label={t('filter')}
            options={filters}
            value={venueId}
            onChange={onVenue}
            style={styles.filters}
          />
        </ScrollView>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  controls: { gap: 8, paddingTop: 8, paddingBottom: 12, borderBottomWidth: 1, borderColor: colours.hairline },
  sort: { marginHorizontal: SIZE.margin },
  line: { flexDirection: 'row', gap: 8, paddingLeft: SIZE.margin },
  scroller: { flex: 1, borderLeftWidth: 1, borderColor: colours.hairline },
  filters: { flexWrap: 'nowrap', paddingLeft: 8, paddingRight: SIZE.margin },
}));
