import { scaleLinear } from 'd3-scale';
import { useDeferredValue, useMemo } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import type { Bounds } from '@/domain/geometry/polygon';
import { onPlan } from '@/domain/geometry/vector';
import { blocksWithin } from '@/domain/plan/blocks-within';
import { NUMBERS_POINTS_PER_M } from '@/domain/plan/labels';
import { planShapesOf, seatsPathOf } from '@/domain/plan/shapes';
import { floorAt } from '@/domain/venue/block';
import { openHouse, type House } from '@/domain/venue/house';
import { useTheme } from '@/ui/theme';
import { useSeatFlow } from '../seat-flow/use-seat-flow';
import { projectionOf, type Camera, type Size } from './camera';
import { LabelsLayer, numberSizeAt } from './labels-layer';
import { PinLayer } from './pin-layer';
import { PlanLayer } from './plan-layer';
import { CHAIRS_POINTS_PER_M, StandsLayer } from './stands-layer';
import type { Heat } from './use-heat';

const GRID_LINES = 30;

/** Squared paper, at a round number of metres. */
function gridPathOf({ minX, maxX, minZ, maxZ }: Bounds): string {
  const sideM = Math.max(maxX - minX, maxZ - minZ);
  const [xs, zs] = [minX, minZ].map((from) => scaleLinear([from, from + sideM], []).ticks(GRID_LINES));
  return [...xs.map((x) => `M${x} ${minZ}v${sideM}`), ...zs.map((z) => `M${minX} ${z}h${sideM}`)].join('');
}

interface Props {
  house: House;
  camera: Camera;
  /** The drawing is larger than the window on it, so that a drag does not bare its edge. */
  sheet: Size;
  window: Size;
  topLevel: string | null;
  heat: Heat | null;
}

export function MapDrawing({ house, camera, sheet, window, topLevel, heat }: Props) {
  const { colours } = useTheme();
  const { seats, seat, readouts } = useSeatFlow();
  const { pointsPerM } = camera;
  const plain = openHouse(house.venue, house.layout);
  const projection = useMemo(() => projectionOf(camera, sheet), [camera, sheet]);
  const onScreen = useMemo(() => projectionOf(camera, window).bounds, [camera, window]);
  const visible = useMemo(() => blocksWithin(plain, projection.bounds), [plain, projection]);
  const grid = useMemo(() => gridPathOf(projection.bounds), [projection]);
  const ground = useMemo(() => planShapesOf(plain, []), [plain]);
  const stages = useMemo(
    () => planShapesOf(house, []).filter(({ role }) => role === 'stage' || role === 'trolleyRoute'),
    [house],
  );
  const area = useMemo(() => seats && seatsPathOf(seats.runs), [seats]);
  // Labels follow a frame behind a new house, so that the tap that brought it is answered first.
  const isLabelled =
    useDeferredValue<House | null>(plain, null) === plain && !(heat && pointsPerM < CHAIRS_POINTS_PER_M);

  return (
    <Svg aria-hidden {...sheet}>
      <G transform={projection.transform}>
        <Path d={grid} stroke={colours.hairline} strokeWidth={0.5 / pointsPerM} />
        <PlanLayer shapes={ground} pointsPerM={pointsPerM} />
        <StandsLayer
          house={plain}
          visible={visible}
          topLevel={topLevel}
          heat={heat}
          pointsPerM={pointsPerM}
        />
        {area && <Path testID="map-area" d={area} fill={colours.marker} fillOpacity={0.45} />}
      </G>
      {isLabelled && (
        <LabelsLayer house={plain} bounds={onScreen} projection={projection} topLevel={topLevel} />
      )}
      <G testID="map-stages" transform={projection.transform}>
        <PlanLayer shapes={stages} pointsPerM={pointsPerM} />
      </G>
      {seat && readouts && (
        <PinLayer
          seat={projection.toScreen(onPlan(floorAt(seat)))}
          target={projection.toScreen(onPlan(house.target))}
          distanceM={readouts.distanceM}
          number={
            pointsPerM >= NUMBERS_POINTS_PER_M && seat.block.knownTo === 'seat'
              ? { text: String(seat.number), size: numberSizeAt(pointsPerM) }
              : null
          }
        />
      )}
    </Svg>
  );
}
