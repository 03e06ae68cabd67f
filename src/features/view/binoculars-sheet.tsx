import { useTranslation } from 'react-i18next';
import { clamp, round } from 'remeda';
import { formatAngle } from '@/domain/format';
import { detailAt, fovDegOf } from '@/domain/sight/optics';
import { Sheet, type PeekProps } from '@/ui/sheet';
import { SliderField } from '@/ui/slider-field';
import { SwitchRow } from '@/ui/switch-row';
import { POWER_RANGE, REAL_FOV_RANGE_DEG } from '../seat-flow/seat-link';
import { useSettings } from '../settings/use-settings';
import { opticsAt, useOptics } from './use-optics';
import { Verdict } from './verdict';

/** The weakest opera glasses are 2×. */
const OWN_POWER_RANGE = { ...POWER_RANGE, min: 2 };

interface Props extends PeekProps {
  distanceM: number;
}

/** Sets up the user's own pair, which is remembered for every seat. */
export function BinocularsSheet({ distanceM, onClose, ...sheet }: Props) {
  const { t } = useTranslation(['view', 'answers']);
  const { optics, lookThrough } = useOptics();
  const { update } = useSettings();
  const usualFovDeg = fovDegOf(opticsAt(optics.power));

  function close() {
    update({ binoculars: optics });
    onClose();
  }

  return (
    <Sheet
      title={t('binoculars.title')}
      {...sheet}
      onClose={close}
      pinned={<Verdict words={t(`answers:detail.${detailAt(distanceM, optics.power)}`)} />}
    >
      <SliderField
        label={t('binoculars.power')}
        unit="×"
        range={OWN_POWER_RANGE}
        step={0.5}
        value={optics.power}
        onChange={(power) => lookThrough({ ...optics, power })}
      />
      <SwitchRow
        label={t('binoculars.knowsFov')}
        hint={t('binoculars.fovHint', { angle: formatAngle(usualFovDeg) })}
        value={optics.realFovDeg !== null}
        onChange={(isSet) =>
          lookThrough({
            ...optics,
            realFovDeg: isSet ? clamp(round(usualFovDeg, 1), REAL_FOV_RANGE_DEG) : null,
          })
        }
      />
      {optics.realFovDeg !== null && (
        <SliderField
          label={t('binoculars.fov')}
          unit="°"
          range={REAL_FOV_RANGE_DEG}
          step={0.1}
          value={optics.realFovDeg}
          onChange={(realFovDeg) => lookThrough({ ...optics, realFovDeg })}
        />
      )}
    </Sheet>
  );
}
