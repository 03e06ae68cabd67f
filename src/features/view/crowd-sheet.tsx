import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Seat } from '@/domain/seats/types';
import { bodyInViewOf } from '@/domain/sight/crowd';
import { BODY, HEIGHT_RANGE_CM, SOLE_RANGE_CM, type Viewer } from '@/domain/sight/viewer';
import { Segmented } from '@/ui/segmented';
import { Sheet } from '@/ui/sheet';
import { SliderField } from '@/ui/slider-field';
import { SwitchRow } from '@/ui/switch-row';
import { Text } from '@/ui/text';
import { useSeatFlow } from '../seat-flow/use-seat-flow';
import { Verdict } from './verdict';

const POSTURES = ['seated', 'standing'] as const;

/** Ways to explore a blocked seat. They change the picture, never the figures. */
export const UPRIGHT = { leanM: 0, seeThrough: false };
type Stance = typeof UPRIGHT;

interface Props {
  seat: Seat;
  /** Null where there is no picture. */
  stance: Stance | null;
  onStance: (stance: Stance) => void;
  peekHeight: number;
  onClose: () => void;
}

export function CrowdSheet({ seat, stance, onStance, ...sheet }: Props) {
  const { t } = useTranslation(['view', 'answers', 'common']);
  const { house, viewer, adjust } = useSeatFlow();
  const bodyInView = useMemo(() => bodyInViewOf(house, seat, viewer), [house, seat, viewer]);
  const change = (part: Partial<Viewer>) => adjust({ viewer: part });

  return (
    <Sheet {...sheet} title={t('crowd.title')} pinned={<Verdict words={t(`answers:body.${bodyInView}`)} />}>
      <SliderField
        label={t('common:selfHeight')}
        unit="cm"
        range={HEIGHT_RANGE_CM}
        value={viewer.selfHeightCm}
        onChange={(selfHeightCm) => change({ selfHeightCm })}
      />
      <SliderField
        label={t('common:frontHeight')}
        unit="cm"
        range={HEIGHT_RANGE_CM}
        value={viewer.frontHeightCm}
        onChange={(frontHeightCm) => change({ frontHeightCm })}
      />
      <Segmented
        label={t('common:posture.label')}
        options={POSTURES.map((value) => ({ value, label: t(`common:posture.${value}`) }))}
        value={viewer.posture}
        onChange={(posture) => change({ posture })}
      />
      {viewer.posture === 'standing' && (
        <SliderField
          label={t('crowd.sole')}
          unit="cm"
          range={SOLE_RANGE_CM}
          value={viewer.soleCm}
          onChange={(soleCm) => change({ soleCm })}
        />
      )}
      {stance && (
        <>
          <Segmented
            label={t('crowd.lean')}
            options={[
              { value: -BODY.leanM, label: t('crowd.left') },
              { value: 0, label: t('crowd.upright') },
              { value: BODY.leanM, label: t('crowd.right') },
            ]}
            value={stance.leanM}
            onChange={(leanM) => onStance({ ...stance, leanM })}
          />
          <SwitchRow
            label={t('crowd.seeThrough')}
            value={stance.seeThrough}
            onChange={(seeThrough) => onStance({ ...stance, seeThrough })}
          />
        </>
      )}
      <Text variant="caption" tone="inkSoft">
        {t('answers:blockedExplained')}
      </Text>
    </Sheet>
  );
}
