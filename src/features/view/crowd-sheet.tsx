import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { keys } from 'remeda';
import type { Seat } from '@/domain/seats/types';
import { bodyInViewOf } from '@/domain/sight/body-in-view';
import { BODY, SOLE_RANGE_CM, type Viewer } from '@/domain/sight/viewer';
import { Segmented } from '@/ui/segmented';
import { Sheet, type PeekProps } from '@/ui/sheet';
import { SliderField } from '@/ui/slider-field';
import { SwitchRow } from '@/ui/switch-row';
import { Text } from '@/ui/text';
import { useSeatFlow } from '../seat-flow/use-seat-flow';
import { HeightFields } from '../settings/height-fields';
import { PostureSwitch } from '../settings/posture-switch';
import { Verdict } from './verdict';

/** With none, the viewer leans to the gap between heads, as the leading Blocked figure assumes. */
const LEANS_M = { auto: null, left: -BODY.leanM, upright: 0, right: BODY.leanM };

/** Ways to explore a blocked seat. They change the picture, never the figures. */
interface Stance {
  leanM: number | null;
  seeThrough: boolean;
}

export const USUAL_STANCE: Stance = { leanM: LEANS_M.auto, seeThrough: false };

interface Props extends PeekProps {
  seat: Seat;
  /** Null where there is no picture. */
  stance: Stance | null;
  onStance: (stance: Stance) => void;
}

export function CrowdSheet({ seat, stance, onStance, ...sheet }: Props) {
  const { t } = useTranslation(['view', 'answers']);
  const { house, viewer, adjust } = useSeatFlow();
  const { bodyInView } = useMemo(() => bodyInViewOf(house, seat, viewer), [house, seat, viewer]);
  const change = (part: Partial<Viewer>) => adjust({ viewer: part });

  return (
    <Sheet {...sheet} title={t('crowd.title')} pinned={<Verdict words={t(`answers:body.${bodyInView}`)} />}>
      <HeightFields heights={viewer} onChange={change} />
      <PostureSwitch value={viewer.posture} onChange={(posture) => change({ posture })} />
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
          <View style={styles.lean}>
            <Text aria-hidden variant="caption" tone="inkSoft">
              {t('crowd.lean')}
            </Text>
            <Segmented
              label={t('crowd.lean')}
              options={keys(LEANS_M).map((value) => ({ value, label: t(`crowd.${value}`) }))}
              value={keys(LEANS_M).find((lean) => LEANS_M[lean] === stance.leanM) ?? null}
              onChange={(lean) => onStance({ ...stance, leanM: LEANS_M[lean] })}
            />
          </View>
          <SwitchRow
            label={t('crowd.seeThrough')}
            value={stance.seeThrough}
            onChange={(seeThrough) => onStance({ ...stance, seeThrough })}
          />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ lean: { gap: 4 } });
