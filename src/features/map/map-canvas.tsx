import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { boundsOf } from '@/domain/geometry/polygon';
import { distance, move, onPlan, subtract, type Vec2 } from '@/domain/geometry/vector';
import { placeAt } from '@/domain/plan/hit-test';
import { floorAt, type Place } from '@/domain/venue/block';
import { openHouse } from '@/domain/venue/house';
import { SMALL_STAGES, smallStageFits, type StageSetup } from '@/domain/venue/stage-setup';
import { IconButton } from '@/ui/icon-button';
import { SIZE } from '@/ui/theme';
import { useSeatFlow } from '../seat-flow/use-seat-flow';
import {
  hasRoomBelow,
  MAX_POINTS_PER_M,
  panned,
  projectionOf,
  wholeCameraOf,
  zoomed,
  type Size,
} from './camera';
import { MapDrawing } from './map-drawing';
import { MapGestures, type Drag } from './map-gestures';
import { ScaleBar } from './scale-bar';
import { SeatStepper } from './seat-stepper';
import { CHAIRS_POINTS_PER_M } from './stands-layer';
import { useCamera } from './use-camera';
import type { Heat } from './use-heat';

const OVERSCAN_POINTS = 160;
const ZOOM_STEP = 2.2;

/** A map zoomed in by less than this still counts as showing the whole venue. */
const WHOLE_ZOOM = 1.5;

interface Props {
  size: Size;
  description: string;
  topLevel: string | null;
  heat: Heat | null;
}

/** The plan under the user's fingers: it pans, zooms, moves the pin and drags the small stages. */
export function MapCanvas({ size, description, topLevel, heat }: Props) {
  const { t } = useTranslation('map');
  const { house, seat, movePin, changeSetup } = useSeatFlow();
  const { venue, layout, setup } = house;
  const limits = useMemo(() => boundsOf(layout.rim), [layout]);
  const whole = useMemo(() => wholeCameraOf(limits, size), [limits, size]);
  const sheet = useMemo(
    () => ({ width: size.width + 2 * OVERSCAN_POINTS, height: size.height + 2 * OVERSCAN_POINTS }),
    [size],
  );
  const { rig, drawn } = useCamera(whole);
  const [dragged, setDragged] = useState<StageSetup | null>(null);
  const shown = useMemo(
    () => (dragged ? openHouse(venue, layout, dragged) : house),
    [dragged, venue, layout, house],
  );

  useEffect(() => {
    rig.jump((camera) => (camera.pointsPerM < WHOLE_ZOOM * whole.pointsPerM ? whole : camera));
  }, [rig, whole]);

  const onPlanAt = (point: Vec2) => projectionOf(rig.live(), size).toPlan(point);
  const thumbM = () => SIZE.touch / 2 / rig.live().pointsPerM;
  const zoomBy = (factor: number) =>
    rig.jump((camera) => {
      const focus = seat && factor > 1 ? projectionOf(camera, size).toScreen(onPlan(floorAt(seat))) : null;
      const isInView =
        focus && focus[0] > 0 && focus[0] < size.width && focus[1] > 0 && focus[1] < size.height;
      return zoomed(camera, factor, isInView ? focus : [size.width / 2, size.height / 2], size, limits);
    });
  const centreOn = (place: Place, pointsPerM = rig.live().pointsPerM) =>
    rig.jump(() => ({ centre: onPlan(floorAt(place)), pointsPerM }));

  function pinAt(point: Vec2) {
    const place = placeAt(house, onPlanAt(point), topLevel, thumbM() / 2);
    if (place) movePin(place);
  }

  function dragFrom(point: Vec2): Drag {
    const start = onPlanAt(point);
    const reachM = Math.max(thumbM(), (layout.stage?.extras?.sizeM ?? 0) / 2);
    const kind = SMALL_STAGES.find((name) => setup[name] && distance(setup[name], start) < reachM);
    const held = kind && setup[kind];
    if (!held) return { move: (_, change) => rig.slide((camera) => panned(camera, change, limits)) };
    let latest = setup;
    return {
      move(to) {
        const centre = move(held, subtract(onPlanAt(to), start), 1);
        if (smallStageFits(layout, centre)) setDragged((latest = { ...setup, [kind]: centre }));
      },
      end() {
        if (latest !== setup) changeSetup(latest);
        setDragged(null);
      },
    };
  }

  const isClose = drawn.pointsPerM >= CHAIRS_POINTS_PER_M;
  // The inner view undoes the camera that was drawn and the outer applies the live one, so a redraw never jumps.
  const undone = [
    { translateX: drawn.centre[0] },
    { translateY: drawn.centre[1] },
    { scale: 1 / drawn.pointsPerM },
  ];
  return (
    <>
      <MapGestures
        label={description}
        onTap={pinAt}
        onZoom={(factor, focus) => rig.slide((camera) => zoomed(camera, factor, focus, size, limits))}
        onDragFrom={dragFrom}
      >
        <Animated.View style={[styles.sheet, { transform: rig.transform }]}>
          <View style={{ transform: undone }}>
            <MapDrawing
              house={shown}
              camera={drawn}
              sheet={sheet}
              window={size}
              topLevel={topLevel}
              heat={heat}
            />
          </View>
        </Animated.View>
      </MapGestures>
      <View style={styles.leading}>
        <ScaleBar pointsPerM={drawn.pointsPerM} />
        {seat && isClose && (
          <SeatStepper
            from={seat}
            onStep={(place) => {
              movePin(place);
              centreOn(place);
            }}
          />
        )}
      </View>
      <View style={[styles.zoom, hasRoomBelow(limits, size) && styles.row]}>
        <IconButton framed icon="plus" label={t('zoomIn')} onPress={() => zoomBy(ZOOM_STEP)} />
        <IconButton framed icon="minus" label={t('zoomOut')} onPress={() => zoomBy(1 / ZOOM_STEP)} />
        {seat && !isClose ? (
          <IconButton
            framed
            icon="recentre"
            label={t('zoomToSeat')}
            onPress={() => centreOn(seat, MAX_POINTS_PER_M)}
          />
        ) : (
          <IconButton framed icon="frame" label={t('wholeVenue')} onPress={() => rig.jump(() => whole)} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  sheet: { position: 'absolute', top: -OVERSCAN_POINTS, left: -OVERSCAN_POINTS, pointerEvents: 'none' },
  leading: { position: 'absolute', left: 8, bottom: 8, gap: 8, pointerEvents: 'box-none' },
  zoom: { position: 'absolute', right: 8, bottom: 8, gap: 2 },
  row: { flexDirection: 'row' },
});
