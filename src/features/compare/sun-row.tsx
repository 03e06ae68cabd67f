import { pickSeats } from '@/domain/seats/pick';
import { sunStateAt } from '@/domain/sight/sun';
import { DayTimeField, usualEventTime } from '@/ui/day-time-field';
import { SIZE, themedStyles } from '@/ui/theme';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ComparedRow } from './table-row';
import type { Column } from './use-columns';

/** Sun or shade at a time of the user's choosing, for the seats that daylight reaches. */
export function SunRow({ columns, seatLabels }: { columns: Column[]; seatLabels: string[] }) {
  const { t } = useTranslation(['compare', 'answers']);
  const styles = useStyles();
  const [at, setAt] = useState(() => usualEventTime());
  const cells = columns.map(
    ({ house, seats }) =>
      house.venue.site && {
        value: t(`answers:sun.${sunStateAt(house, pickSeats(house, seats).typical, at)}`),
        best: false,
      },
  );
  return (
    <>
      <ComparedRow
        row={{ id: 'sun', label: t('sun'), figures: false, bestWord: null, cells }}
        seatLabels={seatLabels}
      />
      <View style={styles.time}>
        <DayTimeField at={at} onChange={setAt} />
      </View>
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  time: {
    paddingHorizontal: SIZE.margin,
    paddingVertical: 8,
    borderTopWidth: 1,
    borderColor: colours.hairline,
  },
}));
