import { memo } from 'react';
import { Path, type PathProps } from 'react-native-svg';
import type { PlanRole, PlanShape } from '@/domain/plan/types';
import type { Palette } from '@/domain/palette';
import { useTheme } from '@/ui/theme';

const inksOf = (
  { paper, wash, tint, hairline, cobalt }: Palette,
  pointM: number,
): Record<PlanRole, PathProps> => ({
  rim: { fill: paper, stroke: cobalt, strokeWidth: 1.25 * pointM },
  floor: { fill: paper, stroke: hairline },
  grass: { fill: paper, stroke: cobalt },
  dirt: { fill: wash, stroke: cobalt },
  fieldLines: { fill: 'none', stroke: cobalt, strokeWidth: 0.75 * pointM },
  closedStand: { fill: paper, stroke: hairline, strokeWidth: 0.75 * pointM },
  stand: { fill: tint, stroke: cobalt },
  floorBlock: { fill: tint, stroke: cobalt },
  stage: { fill: cobalt },
  trolleyRoute: {
    fill: 'none',
    stroke: cobalt,
    strokeWidth: 2 * pointM,
    strokeDasharray: [6 * pointM, 4 * pointM],
  },
});

interface Props {
  shapes: PlanShape[];
  pointsPerM: number;
  /** Lets the shapes fall back behind others. */
  pale?: boolean;
}

/** Plan shapes in the drawing's inks, for a group whose units are metres. Lines keep their weight at any zoom. */
export const PlanLayer = memo(function PlanLayer({ shapes, pointsPerM, pale }: Props) {
  const { colours } = useTheme();
  const inks = inksOf(pale ? { ...colours, tint: colours.wash } : colours, 1 / pointsPerM);
  return shapes.map(({ role, path }) => (
    <Path key={role} d={path} strokeWidth={0.4 / pointsPerM} strokeLinejoin="round" {...inks[role]} />
  ));
});
