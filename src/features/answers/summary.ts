import type { TFunction } from 'i18next';
import type { Answers } from '@/domain/sight/types';
import type { LayoutType } from '@/domain/venue/model';
import { obstacleTerms } from './answer-rows';
import { leadingObstacleOf } from './obstruction';

function sightOf(t: TFunction<'answers'>, isGame: boolean, answers: Answers): string {
  const { bodyInView, targetHiddenBy } = answers;
  const obstacle = leadingObstacleOf(answers.obstacles);
  if (obstacle && bodyInView !== 'none') return t('summary.obstacle', obstacleTerms(t, obstacle));
  return t(`summary.${bodyInView}`, {
    who: t(isGame ? 'summary.batter' : 'summary.performers'),
    net: answers.throughNet ? t('summary.net') : '',
    obstacle: targetHiddenBy ? t(`obstacle.${targetHiddenBy}`) : '',
    target: t(isGame ? 'summary.batter' : 'summary.midStage'),
  });
}

/** One plain sentence: what most limits the view, then which binoculars to bring. */
export function summaryOf(t: TFunction<'answers'>, layoutType: LayoutType, answers: Answers): string {
  const power = answers.recommendedPower;
  const sight = sightOf(t, layoutType === 'baseball', answers);
  if (power === 1) return t('summary.nakedEye', { sight });
  return t(answers.stabilised ? 'summary.stabilised' : 'summary.binoculars', { sight, power });
}
