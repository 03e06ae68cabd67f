import { useMemo } from 'react';
import Svg, { Circle, G, Line, Path } from 'react-native-svg';
import { boundsOf } from '@/domain/geometry/polygon';
import { onPlan } from '@/domain/geometry/vector';
import { planShapesOf, seatsPathOf } from '@/domain/plan/shapes';
import { pickSeats } from '@/domain/seats/pick';
import type { SeatSet } from '@/domain/seats/types';
import { floorAt } from '@/domain/venue/block';
import type { House } from '@/domain/venue/house';
import { useTheme } from '@/ui/theme';
import { cameraFitting, projectionOf } from './camera';
import { PlanLayer } from './plan-layer';

/** At this size the full map's line weights would fill the blocks. */
const LINE_THINNING = 2.5;

interface Props {
  house: House;
  seats: SeatSet;
  size: number;
}

/** A small, still plan with the seats marked. The text beside it says where they are. */
export function MiniMap({ house, seats, size }: Props) {
  const { colours } = useTheme();
  const shapes = useMemo(() => planShapesOf(house), [house]);
  const marks = useMemo(
    () => ({ area: seatsPathOf(seats.runs), spot: onPlan(floorAt(pickSeats(house, seats).typical)) }),
    [house, seats],
  );
  const square = { width: size, height: size };
  const projection = projectionOf(cameraFitting(boundsOf(house.layout.rim), square, 2), square);
  const [x, y] = projection.toScreen(marks.spot);
  const [targetX, targetY] = projection.toScreen(onPlan(house.target));
  return (
    <Svg aria-hidden {...square}>
      <G transform={projection.transform}>
        <PlanLayer shapes={shapes} pointsPerM={projection.pointsPerM * LINE_THINNING} />
        <Path d={marks.area} fill={colours.marker} opacity={0.55} />
      </G>
      <Line x1={x} y1={y} x2={targetX} y2={targetY} stroke={colours.marker} />
      <Circle cx={x} cy={y} r={4} fill={colours.marker} stroke={colours.paper} strokeWidth={1.5} />
    </Svg>
  );
}
