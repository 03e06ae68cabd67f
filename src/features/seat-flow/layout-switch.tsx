import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { unique } from 'remeda';
import { selectSeats } from '@/domain/seats/select';
import type { SeatQuery } from '@/domain/seats/types';
import { openHouse } from '@/domain/venue/house';
import type { Layout, Venue } from '@/domain/venue/model';
import { useLanguage } from '@/i18n/language';
import { Chip } from '@/ui/chip';
import { ChipGroup } from '@/ui/chip-group';
import { Segmented } from '@/ui/segmented';
import { Sheet } from '@/ui/sheet';
import { eventKindOf } from './event-layout';

/** More variants than this do not fit a phone's width, and are chosen in a sheet. */
const MOST_IN_A_ROW = 3;

interface Props {
  venue: Venue;
  layout: Layout;
  /** Of a kind's variants, the first that has these seats is taken. */
  query?: SeatQuery;
  onChange: (layout: Layout) => void;
}

/** Baseball or Concert where the venue has both, and the variants of whichever is on. */
export function LayoutSwitch({ venue, layout, query, onChange }: Props) {
  const { t } = useTranslation(['flow', 'common']);
  if (venue.layouts.length < 2) return null;
  const kinds = unique(venue.layouts.map(eventKindOf));
  const kind = eventKindOf(layout);
  const layoutsOf = (wanted: typeof kind) => venue.layouts.filter((each) => eventKindOf(each) === wanted);

  function changeKind(next: typeof kind) {
    if (next === kind) return;
    const variants = layoutsOf(next);
    onChange(variants.find((each) => query && selectSeats(openHouse(venue, each), query)) ?? variants[0]);
  }

  return (
    <View style={styles.switches}>
      {kinds.length > 1 && (
        <Segmented
          label={t('layout')}
          options={kinds.map((value) => ({ value, label: t(`common:kind.${value}`) }))}
          value={kind}
          onChange={changeKind}
        />
      )}
      <Variants variants={layoutsOf(kind)} layout={layout} onChange={onChange} />
    </View>
  );
}

function Variants({
  variants,
  layout,
  onChange,
}: Pick<Props, 'layout' | 'onChange'> & { variants: Layout[] }) {
  const { t } = useTranslation('flow');
  const language = useLanguage();
  const [isChoosing, setChoosing] = useState(false);
  if (variants.length < 2) return null;

  const choice = {
    label: t('variant'),
    options: variants.map(({ name }, index) => ({ value: index, label: name[language] })),
    value: variants.indexOf(layout),
    onChange(index: number) {
      setChoosing(false);
      onChange(variants[index]);
    },
  };
  if (variants.length <= MOST_IN_A_ROW) return <Segmented {...choice} />;
  return (
    <>
      <Chip
        icon="chevronDown"
        label={t('variantIs', { name: layout.name[language] })}
        onPress={() => setChoosing(true)}
      />
      {isChoosing && (
        <Sheet title={choice.label} onClose={() => setChoosing(false)}>
          <ChipGroup {...choice} style={styles.list} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  switches: { gap: 4 },
  list: { flexDirection: 'column', flexWrap: 'nowrap' },
});
