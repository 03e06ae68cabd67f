import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatClock } from '@/domain/format';
import { japanDayOf, japanInstantOf } from '@/domain/sight/japan-time';
import { formatDay } from '@/i18n/format-day';
import { useLanguage } from '@/i18n/language';
import { IconButton } from './icon-button';
import { SliderField } from './slider-field';
import { Text } from './text';
import { SIZE, themedStyles } from './theme';

/** From a school tournament's first pitch until after the latest sunset. */
export const EVENT_MINUTES = { min: 8 * 60, max: 20 * 60 };
const STEP_MINUTES = 30;

/** Today at the usual start of a day game. */
export const usualEventTime = () => japanInstantOf(japanDayOf(new Date()), 14 * 60);

export const japanMinuteOf = (at: Date) =>
  Math.floor((at.getTime() - japanInstantOf(japanDayOf(at), 0).getTime()) / 60_000);

/** A month on from the 31st is the last day of that month, not the start of the one after. */
function shifted(day: string, unit: 'Month' | 'Day', by: number): string {
  const date = new Date(day);
  const dayOfMonth = date.getUTCDate();
  if (unit === 'Day') {
    date.setUTCDate(dayOfMonth + by);
  } else {
    date.setUTCMonth(date.getUTCMonth() + by);
    if (date.getUTCDate() !== dayOfMonth) date.setUTCDate(0);
  }
  return date.toISOString().slice(0, 10);
}

const STEPPERS = [
  { unit: 'Month', parts: { year: 'numeric', month: 'short' } },
  { unit: 'Day', parts: { day: 'numeric', weekday: 'short' } },
] as const;

/** A date and time in Japan, whatever the device's zone. */
export function DayTimeField({ at, onChange }: { at: Date; onChange: (at: Date) => void }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const day = japanDayOf(at);
  const minute = japanMinuteOf(at);
  return (
    <View style={styles.field}>
      <View role="group" aria-label={t('when.date')} style={styles.steppers}>
        {STEPPERS.map(({ unit, parts }) => {
          const step = (by: number) => onChange(japanInstantOf(shifted(day, unit, by), minute));
          return (
            <View key={unit} style={styles.stepper}>
              <IconButton icon="chevronLeft" label={t(`when.earlier${unit}`)} onPress={() => step(-1)} />
              <Text variant="label" aria-live="polite">
                {formatDay(day, language, parts)}
              </Text>
              <IconButton icon="chevronRight" label={t(`when.later${unit}`)} onPress={() => step(1)} />
            </View>
          );
        })}
      </View>
      <SliderField
        label={t('when.time')}
        value={minute}
        range={EVENT_MINUTES}
        step={STEP_MINUTES}
        format={formatClock}
        onChange={(next) => onChange(japanInstantOf(day, next))}
      />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  field: { gap: 12 },
  steppers: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  stepper: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderWidth: 1,
    borderRadius: SIZE.radius,
    borderColor: colours.hairline,
  },
}));
