import { memo, useMemo } from 'react';
import { G, Path } from 'react-native-svg';
import { groupBy, meanBy, sortBy } from 'remeda';
import { outlinesPathOf, planShapesOf, rowsPathOf } from '@/domain/plan/shapes';
import type { PlanRole } from '@/domain/plan/types';
import type { HeatPatch } from '@/domain/sight/types';
import type { House } from '@/domain/venue/house';
import type { Block } from '@/domain/venue/model';
import { useTheme } from '@/ui/theme';
import { PlanLayer } from './plan-layer';
import type { Heat } from './use-heat';

/** From this zoom, single chairs can be told apart. */
export const CHAIRS_POINTS_PER_M = 7;

const STAND_ROLES: PlanRole[] = ['closedStand', 'stand', 'floorBlock'];
const CHAIR_SHARE = 0.84;
const UNDER_LEVEL_OPACITY = 0.5;

const Chairs = memo(function Chairs({ block, colour }: { block: Block; colour: string }) {
  const [chairM, gapM] = [CHAIR_SHARE, 1 - CHAIR_SHARE].map((share) => share * block.seatWidth);
  return (
    <Path
      d={rowsPathOf(block)}
      fill="none"
      stroke={colour}
      strokeWidth={0.62 * block.rowDepth}
      strokeDasharray={[chairM, gapM]}
      strokeDashoffset={chairM + gapM / 2}
    />
  );
});

const Patches = memo(function Patches({ heat, levelId }: { heat: Heat; levelId: string }) {
  const pathOf = (patches: HeatPatch[]) => outlinesPathOf(patches.map(({ outline }) => outline));
  const bands = groupBy(
    heat.patches.filter(({ block }) => block.floor === levelId),
    ({ band }) => heat.colours[band],
  );
  return Object.entries(bands).map(([colour, patches]) => (
    <Path key={colour} d={pathOf(patches)} fill={colour} />
  ));
});

interface Props {
  /** With no set-up, so that dragging a small stage leaves the stands alone. */
  house: House;
  /** The blocks in view. */
  visible: Block[];
  topLevel: string | null;
  heat: Heat | null;
  pointsPerM: number;
}

/** The levels from lowest to highest, then the one that the user wants on top. */
export const StandsLayer = memo(function StandsLayer({ house, visible, topLevel, heat, pointsPerM }: Props) {
  const { colours } = useTheme();
  const levels = useMemo(
    () =>
      Object.entries(groupBy(house.blocks, ({ floor }) => floor)).map(([id, blocks]) => ({
        id,
        heightM: meanBy(blocks, ({ originY }) => originY),
        shapes: planShapesOf(house, blocks).filter(({ role }) => STAND_ROLES.includes(role)),
      })),
    [house],
  );
  const withChairs = pointsPerM >= CHAIRS_POINTS_PER_M ? visible : [];
  return sortBy(
    levels,
    ({ id }) => id === topLevel,
    ({ heightM }) => heightM,
  ).map(({ id, shapes }) => {
    const isUnder = topLevel !== null && id !== topLevel;
    return (
      <G key={id}>
        <G strokeOpacity={isUnder ? UNDER_LEVEL_OPACITY : 1}>
          <PlanLayer shapes={shapes} pointsPerM={pointsPerM} pale={isUnder} />
        </G>
        {heat && <Patches heat={heat} levelId={id} />}
        {heat && (
          <Path
            d={shapes.map(({ path }) => path).join('')}
            fill="none"
            stroke={colours.paper}
            strokeWidth={0.6 / pointsPerM}
          />
        )}
        <G strokeOpacity={heat ? 0.75 : 1}>
          {withChairs
            .filter(({ floor }) => floor === id)
            .map((block) => {
              const isOnPaper = !heat && (isUnder || house.closedBlocks.has(block));
              return (
                <Chairs key={block.id} block={block} colour={isOnPaper ? colours.tint : colours.paper} />
              );
            })}
        </G>
      </G>
    );
  });
});
