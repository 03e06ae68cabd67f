import { useState, useSyncExternalStore } from 'react';
import { Animated } from 'react-native';
import type { Camera } from './camera';

/** The plan is redrawn this long after the last move. Until then the drawing is only slid and scaled. */
const REST_MS = 90;

function createRig(start: Camera) {
  const zoom = new Animated.Value(start.pointsPerM);
  const offset = new Animated.ValueXY({ x: -start.centre[0], y: -start.centre[1] });
  let live = start;
  let drawn = start;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let onRest = () => {};

  function rest() {
    clearTimeout(timer);
    drawn = live;
    onRest();
  }

  function slide(change: (camera: Camera) => Camera) {
    live = change(live);
    zoom.setValue(live.pointsPerM);
    offset.setValue({ x: -live.centre[0], y: -live.centre[1] });
    clearTimeout(timer);
    timer = setTimeout(rest, REST_MS);
  }

  return {
    /** From metres to points, as of the last move. */
    transform: [{ scale: zoom }, { translateX: offset.x }, { translateY: offset.y }],
    live: () => live,
    drawn: () => drawn,
    slide,
    jump(change: (camera: Camera) => Camera) {
      slide(change);
      rest();
    },
    subscribe(listener: () => void) {
      onRest = listener;
      return () => clearTimeout(timer);
    },
  };
}

export function useCamera(start: Camera) {
  const [rig] = useState(() => createRig(start));
  return { rig, drawn: useSyncExternalStore(rig.subscribe, rig.drawn) };
}
