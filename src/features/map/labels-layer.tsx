import { memo } from 'react';
import type { Bounds } from '@/domain/geometry/polygon';
import { planLabelsOf } from '@/domain/plan/labels';
import type { House } from '@/domain/venue/house';
import { useLanguage } from '@/i18n/language';
import { useTheme } from '@/ui/theme';
import type { Projection } from './camera';
import { MapText } from './map-text';
import { CHAIRS_POINTS_PER_M } from './stands-layer';

export const numberSizeAt = (pointsPerM: number) => Math.min(15, pointsPerM / 4.4);

interface Props {
  house: House;
  /** The part of the plan on screen. */
  bounds: Bounds;
  projection: Projection;
  topLevel: string | null;
}

export const LabelsLayer = memo(function LabelsLayer({ house, bounds, projection, topLevel }: Props) {
  const { colours } = useTheme();
  const { pointsPerM, toScreen } = projection;
  const inks = {
    block:
      pointsPerM < CHAIRS_POINTS_PER_M
        ? { size: 10, colour: colours.inkSoft }
        : { size: 15, colour: colours.ink },
    row: { size: 11, colour: colours.cobalt },
    number: { size: numberSizeAt(pointsPerM), colour: colours.inkSoft },
  };
  return planLabelsOf(house, bounds, pointsPerM, topLevel, useLanguage()).map(({ kind, text, at }, index) => (
    <MapText key={index} at={toScreen(at)} {...inks[kind]}>
      {text}
    </MapText>
  ));
});
