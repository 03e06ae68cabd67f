import type { TFunction } from 'i18next';
import type { Answers } from '@/domain/sight/types';
import type { LayoutType } from '@/domain/venue/model';
import { obstacleTerms } from './answer-rows';

/** Structure that hides this much of the stage or field matters more than the crowd does. */
const LEADING_OBSTACLE_PCT = 20;

/** One plain sentence: what most limits the view, then which binoculars to bring. */
export function summaryOf(t: TFunction<'answers'>, layoutType: LayoutType, answers: Answers): string {
  const { recommendedPower: power, bodyInView } = answers;
  const obstacle = answers.obstacles.find(
    ({ subject, hiddenPct }) => subject !== 'screen' && hiddenPct >= LEADING_OBSTACLE_PCT,
  );
  const sight =
    obstacle && bodyInView !== 'none'
      ? t('summary.obstacle', obstacleTerms(t, obstacle))
      : t(`summary.${bodyInView}`, {
          who: t(layoutType === 'baseball' ? 'summary.batter' : 'summary.performers'),
          net: answers.throughNet ? t('summary.net') : '',
        });
  if (power === 1) return t('summary.nakedEye', { sight });
  return t(answers.stabilised ? 'summary.stabilised' : 'summary.binoculars', { sight, power });
}
