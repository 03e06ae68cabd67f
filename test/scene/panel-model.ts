import { facingOf, move, onPlan, rightOf, subtract, type Vec3 } from '@/domain/geometry/vector';
import { PANEL } from '@/domain/sight/blocks-ahead';
import type { House } from '@/domain/venue/house';
import { glbOf } from '../../tools/model/glb';
import { Parts } from '../../tools/model/parts';

/** A model of nothing but the panel that the sightlines test, turned to the eye and shining evenly. */
export function panelModelOf(house: House, eye: Vec3, brightness: number): Promise<Uint8Array> {
  const middle = onPlan(house.target);
  const right = rightOf(facingOf(subtract(middle, onPlan(eye))));
  const corners = [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
  ].map(([across, up]): Vec3 => {
    const [x, z] = move(middle, right, (across * PANEL.widthM) / 2);
    return [x, house.target[1] + (up * PANEL.heightM) / 2, z];
  });
  const parts = new Parts(house);
  parts.of('screen').face(corners, { colour: [0, brightness, 0], finish: 'lit' });
  return glbOf(parts);
}
