import { sortBy } from 'remeda';
import { MAGNIFICATIONS } from '@/domain/sight/optics';
import type { Optics } from '@/domain/sight/types';
import type { ZoomStep } from '@/scene/messages';
import { useSeatFlow } from '../seat-flow/use-seat-flow';
import { useSettings } from '../settings/use-settings';

export const opticsAt = (power: number): Optics => ({ power, realFovDeg: null });

/** What the user looks through: one of the fixed steps, or their own pair. */
export function useOptics() {
  const { optics, adjust } = useSeatFlow();
  const own = useSettings().settings.binoculars;
  const lookThrough = (next: Optics) => adjust({ optics: next });

  function zoom(step: ZoomStep) {
    const stops = [...MAGNIFICATIONS.map(opticsAt), ...(own ? [own] : [])];
    const next = sortBy(stops, ({ power }) => step * power).find(
      ({ power }) => step * power > step * optics.power,
    );
    if (next) lookThrough(next);
  }

  const isFixedStep = optics.realFovDeg === null && MAGNIFICATIONS.some((power) => power === optics.power);
  return { optics, own, isFixedStep, lookThrough, zoom };
}
