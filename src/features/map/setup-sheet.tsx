import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { rayToOutline } from '@/domain/geometry/polygon';
import { dot, forwardOf, move, rightOf, subtract, type Vec2 } from '@/domain/geometry/vector';
import type { Stage, StageExtras } from '@/domain/venue/model';
import { SMALL_STAGES, smallStageFits, type SmallStage, type StageSetup } from '@/domain/venue/stage-setup';
import { Sheet, type PeekProps } from '@/ui/sheet';
import { SliderField } from '@/ui/slider-field';
import { SwitchRow } from '@/ui/switch-row';
import { Text } from '@/ui/text';
import { useSeatFlow } from '../seat-flow/use-seat-flow';

interface Props extends PeekProps {
  stage: Stage;
  extras: StageExtras;
}

/** What this show adds to the main stage. The sliders do what dragging a small stage on the map does. */
export function SetupSheet({ stage, extras, ...sheet }: Props) {
  const { t } = useTranslation(['map', 'answers']);
  const { house, changeSetup } = useSeatFlow();
  const { layout, setup } = house;
  const change = (part: Partial<StageSetup>) => changeSetup({ ...setup, ...part });

  const forward = forwardOf(stage.facingDeg);
  const front = move(stage.centre, forward, stage.depthM / 2);
  const roomM = Math.round(rayToOutline(front, forward, layout.floor));
  const axes = [
    { name: 'fromStage', along: forward, range: { min: 0, max: roomM } },
    { name: 'toRight', along: rightOf(stage.facingDeg + 180), range: { min: -roomM, max: roomM } },
  ] as const;

  const slidersOf = (kind: SmallStage, centre: Vec2) =>
    axes.map(({ name, along, range }) => {
      const offsetM = dot(subtract(centre, front), along);
      return (
        <SliderField
          key={name}
          label={t(`setup.${name}`, { stage: t(`answers:approach.${kind}`) })}
          unit="m"
          range={range}
          value={Math.round(offsetM) + 0}
          onChange={(nextM) => {
            const moved = move(centre, along, nextM - offsetM);
            if (smallStageFits(layout, moved)) change({ [kind]: moved });
          }}
        />
      );
    });

  return (
    <Sheet {...sheet} title={t('setup.title')}>
      <SwitchRow
        label={t('answers:approach.runway')}
        value={setup.runway}
        onChange={(runway) => change({ runway })}
      />
      {SMALL_STAGES.map((kind) => (
        <SwitchRow
          key={kind}
          label={t(`answers:approach.${kind}`)}
          value={setup[kind] !== null}
          onChange={(isOn) => change({ [kind]: isOn ? extras[kind] : null })}
        />
      ))}
      <SwitchRow
        label={t('answers:approach.trolley')}
        value={setup.trolley}
        onChange={(trolley) => change({ trolley })}
      />
      <Text variant="caption" tone="inkSoft">
        {t('setup.hint')}
      </Text>
      {SMALL_STAGES.map((kind) => (
        <Fragment key={kind}>{setup[kind] && slidersOf(kind, setup[kind])}</Fragment>
      ))}
    </Sheet>
  );
}
