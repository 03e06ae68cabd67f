import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { clamp } from 'remeda';
import { formatClock } from '@/domain/format';
import type { Seat } from '@/domain/seats/types';
import { japanDayOf } from '@/domain/sight/japan-time';
import { sunSpellsOf } from '@/domain/sight/sun';
import { DayTimeField, EVENT_MINUTES, japanMinuteOf, usualEventTime } from '@/ui/day-time-field';
import { FactList } from '@/ui/fact-list';
import { SwitchRow } from '@/ui/switch-row';
import { Text } from '@/ui/text';
import { themedStyles } from '@/ui/theme';
import { useSeatFlow } from '../seat-flow/use-seat-flow';

const HOUR_MARKS = [EVENT_MINUTES.min, (EVENT_MINUTES.min + EVENT_MINUTES.max) / 2, EVENT_MINUTES.max];

const shareOfDay = (minute: number) =>
  (clamp(minute, EVENT_MINUTES) - EVENT_MINUTES.min) / (EVENT_MINUTES.max - EVENT_MINUTES.min);

/** When the seat is in sun on a chosen day. Choosing a time also lights the view for it. */
export function SunPlanner({ seat }: { seat: Seat }) {
  const { t } = useTranslation(['view', 'answers']);
  const styles = useStyles();
  const { house, at, adjust } = useSeatFlow();
  const shownAt = at ?? usualEventTime();
  const day = japanDayOf(shownAt);
  const minute = japanMinuteOf(shownAt);

  const spells = useMemo(() => sunSpellsOf(house, seat, day), [house, seat, day]);
  const now = spells.find(({ toMinute }) => minute < toMinute)?.state ?? 'dark';
  const daytime = spells.filter(({ fromMinute, toMinute }) => shareOfDay(toMinute) > shareOfDay(fromMinute));

  return (
    <>
      <DayTimeField at={shownAt} onChange={(next) => adjust({ at: next })} />
      <Text testID="sun-now" variant="label" aria-live="polite">
        {t('details.sunAt', { time: formatClock(minute), state: t(`answers:sun.${now}`) })}
      </Text>
      <View aria-hidden>
        <View style={styles.strip}>
          {daytime.map(({ state, fromMinute, toMinute }) => (
            <View
              key={fromMinute}
              style={[styles[state], { flex: shareOfDay(toMinute) - shareOfDay(fromMinute) }]}
            />
          ))}
          <View style={[styles.hand, { left: `${100 * shareOfDay(minute)}%` }]} />
        </View>
        <View style={styles.hours}>
          {HOUR_MARKS.map((mark) => (
            <Text key={mark} variant="caption" tone="inkSoft">
              {formatClock(mark)}
            </Text>
          ))}
        </View>
      </View>
      <FactList
        facts={daytime
          .filter(({ state }) => state !== 'dark')
          .map(({ state, fromMinute, toMinute }) => ({
            label: `${formatClock(fromMinute)}–${formatClock(toMinute)}`,
            value: t(`answers:sun.${state}`),
          }))}
      />
      <SwitchRow
        label={t('details.lightView')}
        value={at !== null}
        onChange={(isOn) => adjust({ at: isOn ? shownAt : null })}
      />
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  strip: { height: 16, flexDirection: 'row', borderWidth: 1, borderColor: colours.hairline },
  hours: { flexDirection: 'row', justifyContent: 'space-between', marginTop: 4 },
  sun: { backgroundColor: colours.caution },
  facing: { backgroundColor: colours.marker },
  shade: { backgroundColor: colours.hairline },
  dark: { backgroundColor: colours.paper },
  hand: { position: 'absolute', top: -5, bottom: -5, width: 2, marginLeft: -1, backgroundColor: colours.ink },
}));
