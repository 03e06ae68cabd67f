import { useTranslation } from 'react-i18next';
import { Segmented } from '@/ui/segmented';
import { SEAT_PICKS } from './seat-link';
import { useSeatFlow } from './use-seat-flow';

/** Chooses the seat that stands for a range. It draws nothing for a single seat. */
export function PickSwitch() {
  const { t } = useTranslation('flow');
  const { isRange, pick, adjust } = useSeatFlow();
  if (!isRange) return null;
  return (
    <Segmented
      label={t('pick.label')}
      options={SEAT_PICKS.map((value) => ({ value, label: t(`pick.${value}`) }))}
      value={pick}
      onChange={(next) => adjust({ pick: next })}
    />
  );
}
