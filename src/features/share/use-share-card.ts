import { formatPower } from '@/domain/format';
import { boundsOf } from '@/domain/geometry/polygon';
import { onPlan } from '@/domain/geometry/vector';
import { decksPathOf, planShapesOf, seatsPathOf } from '@/domain/plan/shapes';
import { figuresOf } from '@/domain/saved/describe';
import type { Figures } from '@/domain/saved/types';
import { areaLabelOf, labelOf } from '@/domain/seats/label';
import type { SeatSet } from '@/domain/seats/types';
import { floorAt } from '@/domain/venue/block';
import type { House } from '@/domain/venue/house';
import type { Block } from '@/domain/venue/model';
import { useLanguage, venueNameOf } from '@/i18n/language';
import type { CardMap, SceneView, ShareCard } from '@/scene/messages';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useReadoutWords } from '../answers/readout-words';
import { useSettings } from '../settings/use-settings';

/** In metres, and in degrees. */
const COARSE_STEP = 5;
const toCoarseStep = (value: number) => Math.round(value / COARSE_STEP) * COARSE_STEP;

export interface SharedView {
  house: House;
  seats: SeatSet;
  view: SceneView;
}

const isPrintedAlike = (a: Block) => (b: Block) =>
  a.floor === b.floor && a.side === b.side && a.label === b.label;

/** A range is shaded, never pinned. A private seat shades all that its label without row and number covers. */
function markOf({ house, seats, view }: SharedView, areaOnly: boolean): Pick<CardMap, 'pin' | 'areaPath'> {
  if (areaOnly) {
    const area = house.blocks.filter((block) => seats.blocks.some(isPrintedAlike(block)));
    return { pin: null, areaPath: decksPathOf(area) };
  }
  if (seats.count > 1) return { pin: null, areaPath: seatsPathOf(seats.runs) };
  return { pin: onPlan(floorAt(view.place)), areaPath: null };
}

/** To a tenth of a metre and of a degree, the figures would single the seat out. */
const coarsened = (figures: Figures): Figures => ({
  ...figures,
  distanceM: Math.max(COARSE_STEP, toCoarseStep(figures.distanceM)),
  angleDeg: toCoarseStep(figures.angleDeg),
});

/** The words and map of the shared image. It keeps its identity for as long as `shared` does. */
export function useShareCard(shared: SharedView): ShareCard {
  const { t } = useTranslation(['share', 'common']);
  const language = useLanguage();
  const wordsOf = useReadoutWords();
  const areaOnly = useSettings().settings.shareAreaOnly;

  return useMemo(() => {
    const { house, seats, view } = shared;
    const readouts = figuresOf({ house, seats, viewer: view.viewer });
    const { distance, angle } = wordsOf(areaOnly ? readouts.map(coarsened) : readouts);
    return {
      language,
      appName: t('common:appName'),
      venueName: venueNameOf(house.venue, language),
      layoutName: house.layout.name[language],
      seatLabel: (areaOnly ? areaLabelOf : labelOf)(house.venue, seats, language),
      figures: [
        ...[distance, angle].map(({ caption, figure, note }) => ({
          caption: note ? t('captionWithNote', { caption, note }) : caption,
          value: areaOnly ? t('about', { figure: figure.replaceAll('.0', '') }) : figure,
        })),
        { caption: t('magnification'), value: formatPower(view.optics.power) },
      ],
      estimateLine: t('common:estimate'),
      map: {
        shapes: planShapesOf(house),
        bounds: boundsOf(house.layout.rim),
        target: onPlan(house.target),
        ...markOf(shared, areaOnly),
      },
    };
  }, [shared, t, language, wordsOf, areaOnly]);
}
