import type { Prism } from '../geometry/prism';
import type { Vec3 } from '../geometry/vector';

/** Inside is where `x·X + y·Y + z·Z ≤ limit`. */
interface Face {
  x: number;
  y: number;
  z: number;
  limit: number;
}

/** A prism as the faces that bound it, with the box round it. */
export interface Hull {
  faces: Face[];
  minX: number;
  maxX: number;
  minY: number;
  maxY: number;
  minZ: number;
  maxZ: number;
}

const BOTTOM = 2;
const TOP = 3;

/** The top and the bottom come first among the faces, then the walls. */
const CAPS = 2;

/** Newell's normal, which is sound even where two corners coincide. Its y has the sign of the winding. */
function capOf(prism: Prism, cap: typeof BOTTOM | typeof TOP): Face {
  let x = 0;
  let y = 0;
  let z = 0;
  for (let index = 0; index < prism.length; index++) {
    const from = prism[index];
    const to = prism[(index + 1) % prism.length];
    x += (from[cap] - to[cap]) * (from[1] + to[1]);
    y += (from[1] - to[1]) * (from[0] + to[0]);
    z += (from[0] - to[0]) * (from[cap] + to[cap]);
  }
  return { x, y, z, limit: x * prism[0][0] + y * prism[0][cap] + z * prism[0][1] };
}

const turned = ({ x, y, z, limit }: Face): Face => ({ x: -x, y: -y, z: -z, limit: -limit });

export function hullOfPrism(prism: Prism): Hull {
  const top = capOf(prism, TOP);
  const bottom = capOf(prism, BOTTOM);
  const winding = top.y > 0 ? 1 : -1;
  const hull: Hull = {
    faces: winding > 0 ? [top, turned(bottom)] : [turned(top), bottom],
    minX: Infinity,
    maxX: -Infinity,
    minY: Infinity,
    maxY: -Infinity,
    minZ: Infinity,
    maxZ: -Infinity,
  };
  for (let index = 0; index < prism.length; index++) {
    const from = prism[index];
    const to = prism[(index + 1) % prism.length];
    const x = winding * (from[1] - to[1]);
    const z = winding * (to[0] - from[0]);
    hull.faces.push({ x, y: 0, z, limit: x * from[0] + z * from[1] });
    if (from[0] < hull.minX) hull.minX = from[0];
    if (from[0] > hull.maxX) hull.maxX = from[0];
    if (from[1] < hull.minZ) hull.minZ = from[1];
    if (from[1] > hull.maxZ) hull.maxZ = from[1];
    if (from[BOTTOM] < hull.minY) hull.minY = from[BOTTOM];
    if (from[TOP] > hull.maxY) hull.maxY = from[TOP];
  }
  return hull;
}

/** How many lengths of `along` a ray travels to enter the hull: 0 from inside, Infinity where it misses. */
export function rayToHull({ faces }: Hull, from: Vec3, along: Vec3): number {
  let enter = 0;
  let leave = Infinity;
  for (let index = 0; index < faces.length; index++) {
    const face = faces[index];
    const room = face.limit - face.x * from[0] - face.y * from[1] - face.z * from[2];
    const outward = face.x * along[0] + face.y * along[1] + face.z * along[2];
    if (room < 0 && outward >= 0) return Infinity;
    const travel = room / outward;
    if (outward < 0 && travel > enter) enter = travel;
    else if (outward > 0 && travel < leave) leave = travel;
    if (enter > leave) return Infinity;
  }
  return enter;
}

/** How many lengths of `along` a ray from within the hull's plan travels before it passes out of that plan. */
export function rayOutOfWalls({ faces }: Hull, from: Vec3, along: Vec3): number {
  let leave = Infinity;
  for (let index = CAPS; index < faces.length; index++) {
    const face = faces[index];
    const outward = face.x * along[0] + face.z * along[2];
    if (outward <= 0) continue;
    const travel = (face.limit - face.x * from[0] - face.z * from[2]) / outward;
    if (travel < leave) leave = travel;
  }
  return leave;
}
