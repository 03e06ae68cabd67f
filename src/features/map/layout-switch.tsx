import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { partition } from 'remeda';
import { selectSeats } from '@/domain/seats/select';
import { openHouse } from '@/domain/venue/house';
import { useLanguage } from '@/i18n/language';
import { Segmented } from '@/ui/segmented';
import { useSeatFlow } from '../seat-flow/use-seat-flow';

const KINDS = ['baseball', 'concert'] as const;

/** Baseball or Concert where the venue has both, and the variants of whichever is on. */
export function LayoutSwitch() {
  const { t } = useTranslation(['map', 'common']);
  const language = useLanguage();
  const { venue, house, ticket, changeLayout } = useSeatFlow();
  const [baseball, concert] = partition(venue.layouts, ({ type }) => type === 'baseball');
  const byKind = { baseball, concert };
  const kind = house.layout.type === 'baseball' ? 'baseball' : 'concert';
  const variants = byKind[kind];
  if (venue.layouts.length < 2) return null;

  function changeKind(next: typeof kind) {
    if (next === kind) return;
    const withSeat =
      ticket && byKind[next].find((layout) => selectSeats(openHouse(venue, layout), ticket.seats.query));
    changeLayout(withSeat ?? byKind[next][0]);
  }

  return (
    <View style={styles.switches}>
      {baseball.length > 0 && concert.length > 0 && (
        <Segmented
          label={t('layout')}
          options={KINDS.map((value) => ({ value, label: t(`common:kind.${value}`) }))}
          value={kind}
          onChange={changeKind}
        />
      )}
      {variants.length > 1 && (
        <Segmented
          label={t('variant')}
          options={variants.map(({ name }, index) => ({ value: index, label: name[language] }))}
          value={variants.indexOf(house.layout)}
          onChange={(index) => changeLayout(variants[index])}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ switches: { gap: 4 } });
