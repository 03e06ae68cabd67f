import { CustomBlending, OneFactor, ShaderMaterial, type Texture } from 'three';
import type { Vec3 } from '../../domain/geometry/vector';
import { LIGHTING_GLSL, type LightingUniforms } from '../venue/lighting';
import { createBatch } from './batch';
import { PENLIGHT, STANCES } from './body';
import type { Person } from './figure';
import { CELL, columnOf, rowOf } from './sprite-sheet';

// `dyes` holds three colours as 24-bit numbers. Its last part is the openness, or a penlight's strength negated.
const VERTEX = /* glsl */ `
${LIGHTING_GLSL}
attribute vec4 dyes;
varying vec2 vUv;
flat varying vec3 vSkin, vHair, vClothes;
flat varying vec4 vHaze;

vec3 unpacked(float hex) {
  return vec3((ivec3(hex) >> ivec3(16, 8, 0)) & 255) / 255.0;
}

void main() {
  vec3 toEye = cameraPosition - position;
  float distanceM = length(toEye);
  vec3 haze = hazed(vec3(0.0), distanceM);
  vec3 light = hazed(lightAt(position, normalize(toEye / distanceM + vec3(0.0, 0.6, 0.0)), dyes.w), distanceM) - haze;
  bool isGlow = dyes.w < 0.0;
  vUv = uv;
  vSkin = unpacked(dyes.x) * (isGlow ? vec3(-dyes.w) : light);
  vHair = unpacked(dyes.y) * light;
  vClothes = unpacked(dyes.z) * light;
  vHaze = vec4(haze, isGlow ? 0.35 + 0.65 * uDarkness : 0.0);
  gl_Position = projectionMatrix * viewMatrix * vec4(position, 1.0);
}`;

const FRAGMENT = /* glsl */ `
uniform sampler2D uSheet;
varying vec2 vUv;
flat varying vec3 vSkin, vHair, vClothes;
flat varying vec4 vHaze;

void main() {
  vec4 shares = texture2D(uSheet, vUv);
  gl_FragColor = vec4(shares.r * vSkin + shares.g * vHair + shares.b * vClothes + shares.a * vHaze.rgb, shares.a);
  if (vHaze.a > 0.0) {
    float fromTube = length(vec2(vUv.x, max(abs(vUv.y) - 1.0, 0.0)));
    float halo = max(1.0 - fromTube, 0.0);
    float tube = 1.0 - smoothstep(0.14, 0.24, fromTube);
    gl_FragColor = vec4(vSkin * min((halo * halo * 0.8 + tube * 0.6) * vHaze.a, 1.2) + 0.08 * tube, max(0.85 * tube, 0.5 * halo * halo));
  }
}`;

const HALO_M = 0.075;
/** A far penlight is smaller than a pixel, yet the eye sees it as a point of light. */
const LEAST_HALO_PX = 1.2;

const ALL_LIT_TO_PIXEL_M = 0.11;

/** Far penlights are thinned out as they are enlarged, or they would add up to white. */
export function showsPenlight({ look, floor }: Person, pixelM: number): boolean {
  if (look.gesture !== 'penlight') return false;
  const luck = Math.abs(9973 * Math.sin(12.9 * floor[0] + 78.2 * floor[2])) % 1;
  return luck < (ALL_LIT_TO_PIXEL_M / pixelM) ** 1.5;
}

const TOP = [
  { side: 1, isTop: true },
  { side: -1, isTop: true },
];
const RECTANGLE = {
  corners: [...TOP, { side: -1, isTop: false }, { side: 1, isTop: false }],
  order: [0, 1, 2, 0, 2, 3],
};
/** Where a pixel is wider than a leg, one triangle that narrows to the feet looks the same for half the cost. */
const WEDGE = { corners: [...TOP, { side: 0, isTop: false }], order: [0, 1, 2] };
const WEDGE_FROM_PIXEL_M = 0.07;

export const spriteTrianglesAt = (pixelM: number) => (pixelM > WEDGE_FROM_PIXEL_M ? 1 : 2);

/** Far people and all penlights, as upright quads that face the eye. Add them farthest first. */
export function createSpriteBatch(lights: LightingUniforms, sheet: Texture, maxTriangles: number) {
  const material = new ShaderMaterial({
    vertexShader: VERTEX,
    fragmentShader: FRAGMENT,
    uniforms: { ...lights.uniforms, uSheet: { value: sheet } },
    transparent: true,
    depthWrite: false,
    blending: CustomBlending,
    blendSrc: OneFactor,
  });
  const batch = createBatch(material, { position: 3, uv: 2, dyes: 4 }, 3 * maxTriangles, maxTriangles);
  const { vertices, indices } = batch;
  let floatCount = 0;
  let vertexCount = 0;
  let indexCount = 0;

  /** Reused for every sprite. */
  const quad = {
    x: 0,
    z: 0,
    bottomY: 0,
    topY: 0,
    halfWidthM: 0,
    left: 0,
    right: 0,
    bottom: 0,
    top: 0,
    skin: 0,
    hair: 0,
    clothes: 0,
    openness: 0,
  };

  function addQuad(eye: Vec3, pixelM: number) {
    const { corners, order } = spriteTrianglesAt(pixelM) === 1 ? WEDGE : RECTANGLE;
    for (let at = 0; at < order.length; at++) indices[indexCount++] = vertexCount + order[at];
    const scale = quad.halfWidthM / Math.sqrt((quad.x - eye[0]) ** 2 + (quad.z - eye[2]) ** 2);
    const rightX = (eye[2] - quad.z) * scale;
    const rightZ = (quad.x - eye[0]) * scale;
    let to = floatCount;
    for (let at = 0; at < corners.length; at++) {
      const { side, isTop } = corners[at];
      vertices[to++] = quad.x + side * rightX;
      vertices[to++] = isTop ? quad.topY : quad.bottomY;
      vertices[to++] = quad.z + side * rightZ;
      vertices[to++] = (quad.left + quad.right + side * (quad.right - quad.left)) / 2;
      vertices[to++] = isTop ? quad.top : quad.bottom;
      vertices[to++] = quad.skin;
      vertices[to++] = quad.hair;
      vertices[to++] = quad.clothes;
      vertices[to++] = quad.openness;
    }
    floatCount = to;
    vertexCount += corners.length;
  }

  return {
    mesh: batch.mesh,
    clear() {
      floatCount = vertexCount = indexCount = 0;
    },
    addPerson({ floor, facingRad, crownM, stance, look, openness }: Person, eye: Vec3, pixelM: number) {
      const column = columnOf(look, facingRad - Math.atan2(eye[0] - floor[0], eye[2] - floor[2]));
      quad.x = floor[0];
      quad.z = floor[2];
      quad.bottomY = floor[1];
      quad.topY = floor[1] + crownM + CELL.headroomM;
      quad.halfWidthM = CELL.widthM / 2;
      quad.left = column / CELL.columns;
      quad.right = (column + 1) / CELL.columns;
      quad.top = (rowOf(look) + 1) / CELL.rows;
      quad.bottom = quad.top - (STANCES[stance].crownY + CELL.headroomM) / CELL.heightM / CELL.rows;
      quad.skin = look.colours.skin;
      quad.hair = look.colours.hair;
      quad.clothes = look.colours.top;
      quad.openness = openness;
      addQuad(eye, pixelM);
    },
    addPenlight({ floor, facingRad, crownM, look }: Person, eye: Vec3, pixelM: number) {
      const [x, y, z] = PENLIGHT.centre;
      const haloM = Math.max(HALO_M, LEAST_HALO_PX * pixelM);
      quad.x = floor[0] + x * Math.cos(facingRad) + z * Math.sin(facingRad);
      quad.z = floor[2] + z * Math.cos(facingRad) - x * Math.sin(facingRad);
      quad.bottomY = floor[1] + crownM + y - PENLIGHT.lengthM / 2 - haloM;
      quad.topY = quad.bottomY + PENLIGHT.lengthM + 2 * haloM;
      quad.halfWidthM = haloM;
      // The more a glow is enlarged, the more of it is given to the tube, which keeps it bright.
      const crop = Math.max(0.3, HALO_M / haloM);
      quad.left = -crop;
      quad.right = crop;
      quad.bottom = -1 - crop;
      quad.top = 1 + crop;
      quad.skin = look.glow;
      quad.openness = -(0.6 + 0.4 * crop);
      addQuad(eye, pixelM);
    },
    commit: () => batch.commit(floatCount, indexCount),
  };
}
