import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { Vec2 } from '@/domain/geometry/vector';

const TAP_SLOP_POINTS = 8;
const ZOOM_PER_WHEEL_POINT = 0.003;

export interface Drag {
  move(point: Vec2, change: Vec2): void;
  end?(): void;
}

interface Props {
  /** Describes the map to screen readers. */
  label: string;
  onTap: (point: Vec2) => void;
  onZoom: (factor: number, focus: Vec2) => void;
  /** Says what a drag that begins at this point does. */
  onDragFrom: (point: Vec2) => Drag;
  children: ReactNode;
}

function createDragger() {
  let drag: Drag | undefined;
  return (begin: Props['onDragFrom']) =>
    Gesture.Pan()
      .runOnJS(true)
      .minDistance(TAP_SLOP_POINTS)
      .averageTouches(true)
      .onBegin(({ x, y }) => (drag = begin([x, y])))
      .onChange(({ x, y, changeX, changeY }) => drag?.move([x, y], [changeX, changeY]))
      .onFinalize(() => drag?.end?.());
}

/** Tap, drag, pinch and wheel, in the points of this surface. */
export function MapGestures({ label, onTap, onZoom, onDragFrom, children }: Props) {
  const surface = useRef<View>(null);
  const [panFor] = useState(createDragger);
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(TAP_SLOP_POINTS)
    .onStart(({ x, y }) => onTap([x, y]));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) => onZoom(scaleChange, [focalX, focalY]));

  const onWheel = useEffectEvent((event: WheelEvent, box: DOMRect) => {
    event.preventDefault();
    onZoom(Math.exp(-event.deltaY * ZOOM_PER_WHEEL_POINT), [
      event.clientX - box.left,
      event.clientY - box.top,
    ]);
  });

  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const element = surface.current as unknown as HTMLElement;
    const listener = (event: WheelEvent) => onWheel(event, element.getBoundingClientRect());
    element.addEventListener('wheel', listener, { passive: false });
    return () => element.removeEventListener('wheel', listener);
  }, []);

  return (
    <GestureDetector gesture={Gesture.Race(tap, Gesture.Simultaneous(panFor(onDragFrom), pinch))}>
      <View style={StyleSheet.absoluteFill} collapsable={false}>
        <View
          ref={surface}
          testID="map"
          accessible
          role="img"
          aria-label={label}
          style={StyleSheet.absoluteFill}
        >
          {children}
        </View>
      </View>
    </GestureDetector>
  );
}
