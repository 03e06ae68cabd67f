import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { between, distance, subtract, type Vec2 } from '@/domain/geometry/vector';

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

/** The middle of one or two fingers, and how far apart they are. */
interface Grip {
  point: Vec2;
  spread: number;
}

interface Gesture {
  /** The surface's corner on the page. */
  origin: Vec2;
  grip: Grip;
  /** Null for as long as it may still be a tap. */
  drag: Drag | null;
}

function gripOf({ nativeEvent }: GestureResponderEvent, origin: Vec2): Grip {
  const [one, other = one] = nativeEvent.touches.map(({ pageX, pageY }) => subtract([pageX, pageY], origin));
  return { point: between(one, other), spread: distance(one, other) };
}

/**
 * Tap, drag, pinch and wheel, in the points of this surface. It uses React Native's own responder, because
 * Gesture Handler would bring Reanimated into the bundle that every cold start parses.
 */
export function MapGestures({ label, onTap, onZoom, onDragFrom, children }: Props) {
  const surface = useRef<View>(null);
  const current = useRef<Gesture>(null);

  function begin(event: GestureResponderEvent) {
    const { pageX, pageY, locationX, locationY } = event.nativeEvent;
    const origin: Vec2 = [pageX - locationX, pageY - locationY];
    current.current = { origin, grip: gripOf(event, origin), drag: null };
  }

  function follow(event: GestureResponderEvent) {
    const gesture = current.current;
    if (!gesture) return;
    const [before, grip] = [gesture.grip, gripOf(event, gesture.origin)];
    if (!gesture.drag && !grip.spread && distance(grip.point, before.point) < TAP_SLOP_POINTS) return;
    gesture.drag ??= onDragFrom(before.point);
    gesture.grip = grip;
    // The middle jumps when a finger joins or leaves.
    if (!grip.spread !== !before.spread) return;
    gesture.drag.move(grip.point, subtract(grip.point, before.point));
    if (grip.spread) onZoom(grip.spread / before.spread, grip.point);
  }

  function release() {
    if (current.current?.drag) current.current.drag.end?.();
    else if (current.current) onTap(current.current.grip.point);
  }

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
    <View
      ref={surface}
      testID="map"
      accessible
      role="img"
      aria-label={label}
      style={[StyleSheet.absoluteFill, styles.surface]}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={begin}
      onResponderMove={follow}
      onResponderRelease={release}
      onResponderTerminate={() => current.current?.drag?.end?.()}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ surface: { touchAction: 'none', userSelect: 'none' } });
