import type { TFunction } from 'i18next';
import { entries } from 'remeda';
import { formatAngle, formatMetres, formatPercent } from '@/domain/format';
import { detailAt } from '@/domain/sight/optics';
import type { Answers, Obstacle } from '@/domain/sight/types';
import type { House } from '@/domain/venue/house';

type Translate = TFunction<'answers'>;

/** The words for an angle off the stage's axis, by the widest angle that each covers. */
const AXIS_BANDS = [
  [20, 'front'],
  [60, 'angled'],
  [110, 'side'],
] as const;

export const obstacleTerms = (t: Translate, { kind, subject, hiddenPct }: Obstacle) => ({
  obstacle: t(`obstacle.${kind}`),
  subject: t(`subject.${subject}`),
  percent: formatPercent(hiddenPct),
});

function obstacleWords(t: Translate, { obstacles, screenFacesAway }: Answers): string {
  const lines: string[] = obstacles.map((obstacle) => t('hides', obstacleTerms(t, obstacle)));
  if (screenFacesAway) lines.push(t('screenFacesAway'));
  return lines.join('\n') || t('nothingInTheWay');
}

function offAxisWords(t: Translate, degrees: number): string {
  const band = AXIS_BANDS.find(([widestDeg]) => degrees <= widestDeg)?.[1] ?? 'behind';
  return t(`axis.${band}`, { angle: formatAngle(degrees, 0) });
}

/** Null where a question does not apply to this seat. */
function valuesOf(t: Translate, { venue, layout }: House, answers: Answers, distanceM: number) {
  const { recommendedPower: power, offAxisDeg, rowFromFront, seatsToAisle, supporters } = answers;
  const closest = answers.approaches.at(0);
  const { roof } = venue.building;
  const openAirCover = answers.covered ? 'covered' : 'open';
  return {
    binoculars:
      power === 1 ? t('power.none') : t(answers.stabilised ? 'power.stabilised' : 'power.plain', { power }),
    nakedEye: t(`detail.${detailAt(distanceM, 1)}`),
    closest: closest ? `${t(`approach.${closest.kind}`)} ${formatMetres(closest.distanceM)}` : null,
    body: t(`body.${answers.bodyInView}`),
    obstacles: obstacleWords(t, answers),
    net: layout.type === 'baseball' ? t(answers.throughNet ? 'net.through' : 'net.clear') : null,
    restricted: answers.restricted ? t('restricted') : null,
    offAxis: offAxisDeg === null ? null : offAxisWords(t, offAxisDeg),
    row: rowFromFront === 1 ? t('frontRow') : t('rowFromFront', { row: rowFromFront }),
    aisle: seatsToAisle === 0 ? t('aisleSeat') : t('seatsToAisle', { count: seatsToAisle }),
    height: formatMetres(answers.floorHeightM),
    side: supporters && t(`supporters.${supporters}`),
    cover: roof && !roof.retractable ? null : t(`cover.${roof ? 'retractable' : openAirCover}`),
  };
}

export interface AnswerRow {
  id: keyof ReturnType<typeof valuesOf>;
  label: string;
  value: string;
}

/** The answers that apply to a seat, in words. */
export const answerRowsOf = (t: Translate, house: House, answers: Answers, distanceM: number): AnswerRow[] =>
  entries(valuesOf(t, house, answers, distanceM)).flatMap(([id, value]) =>
    value === null ? [] : [{ id, label: t(`label.${id}`), value }],
  );
