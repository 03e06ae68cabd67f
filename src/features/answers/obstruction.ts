import type { TFunction } from 'i18next';
import { bodyInViewOf } from '@/domain/sight/body-in-view';
import { obstaclesOf } from '@/domain/sight/obstacles';
import type { Answers, Obstacle } from '@/domain/sight/types';
import { eyeAt, type Viewer } from '@/domain/sight/viewer';
import type { Place } from '@/domain/venue/block';
import type { House } from '@/domain/venue/house';
import { obstacleTerms } from './answer-rows';

/** Structure that hides this much of the stage or field matters more than the crowd does. */
const LEADING_OBSTACLE_PCT = 20;

/** Structure that spoils a seat. Blocked counts only people, so this is said wherever that figure is shown. */
export interface Obstruction extends Omit<Obstacle, 'hiddenPct'> {
  /** Null where little is hidden but the batter or the middle of the stage. */
  hiddenPct: number | null;
}

export const leadingObstacleOf = (obstacles: Obstacle[]) =>
  obstacles.find(({ subject, hiddenPct }) => subject !== 'screen' && hiddenPct >= LEADING_OBSTACLE_PCT);

export function obstructionIn(
  { layout }: House,
  { obstacles, targetHiddenBy: kind }: Pick<Answers, 'obstacles' | 'targetHiddenBy'>,
): Obstruction | null {
  const subject = layout.stage ? 'stage' : 'field';
  return leadingObstacleOf(obstacles) ?? (kind && { kind, subject, hiddenPct: null });
}

/** Casts some 300 rays, so it is kept out of the render that answers a tap. */
export const obstructionAt = (house: House, place: Place, viewer: Viewer) =>
  obstructionIn(house, {
    obstacles: obstaclesOf(house, eyeAt(place, viewer)),
    ...bodyInViewOf(house, place, viewer),
  });

/** Of several seats, the obstruction is the typical one's, and the words say so. */
export function obstructionWords(t: TFunction<'answers'>, obstruction: Obstruction, seatCount = 1): string {
  const { kind, subject, hiddenPct } = obstruction;
  const words =
    hiddenPct === null
      ? t('hidesTarget', {
          obstacle: t(`obstacle.${kind}`),
          target: t(subject === 'field' ? 'summary.batter' : 'summary.midStage'),
        })
      : t('hides', obstacleTerms(t, { kind, subject, hiddenPct }));
  return seatCount > 1 ? t('atTypicalSeat', { words }) : words;
}
