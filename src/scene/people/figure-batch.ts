import { ShaderMaterial, type Texture } from 'three';
import { LIGHTING_GLSL, type LightingUniforms } from '../venue/lighting';
import { createBatch } from './batch';
import { STANCES } from './body';
import type { Person } from './figure';
import type { Piece } from './piece';
import { PRINT_SIZE, printCorner } from './prints';

const VERTEX = /* glsl */ `
${LIGHTING_GLSL}
attribute vec3 dye;
attribute vec3 shading;
varying vec2 vUv;
varying vec3 vDye, vLight, vGlow;

void main() {
  float exposure = shading.x, openness = shading.y, spotlit = shading.z;
  vec3 toEye = cameraPosition - position;
  float distanceM = length(toEye);
  toEye /= distanceM;
  // The eye adapts to the shade that it sits in.
  openness = mix(openness, 1.0, 0.7 / (1.0 + 0.25 * distanceM));

  float facing = max(dot(normal, normalize(toEye + vec3(0.25, 0.45, 0.0))), 0.0);
  vec3 followSpot = vec3(0.74, 0.63, 0.68) + vec3(0.34, 0.42, 0.37) * facing;
  float edge = 1.0 - abs(dot(normal, toEye));
  // Against a bright stage, heads and shoulders are outlined in its light.
  float backlit = max(dot(normalize(position - uSpillFrom.xyz), toEye), 0.0) * uDarkness;
  vec3 rim = uSpill * backlit * edge * edge * edge * max(0.45 + 0.55 * normal.y, 0.0);

  vec3 haze = hazed(vec3(0.0), distanceM);
  vec3 houseLight = hazed(lightAt(position, normal, openness), distanceM) - haze;
  vUv = uv;
  vDye = dye;
  vLight = mix(houseLight, followSpot, spotlit) * exposure * (1.0 - 0.2 * edge);
  vGlow = rim + haze * (1.0 - spotlit);
  gl_Position = projectionMatrix * viewMatrix * vec4(position, 1.0);
  // Leaning brings a neighbour inside the near plane. This moves it to 4 cm, and keeps the order of depths.
  gl_Position.z = max(gl_Position.z, -0.5 * gl_Position.w - 0.02);
}`;

const FRAGMENT = /* glsl */ `
uniform sampler2D uPrints;
uniform float uInk, uOpacity;
varying vec2 vUv;
varying vec3 vDye, vLight, vGlow;

void main() {
  vec4 print = texture2D(uPrints, vUv, -1.0);
  vec3 colour = vDye * (1.0 - print.a) + print.rgb * uInk;
  gl_FragColor = vec4(colour * clamp(vLight, 0.0, 1.2) + clamp(vGlow, 0.0, 0.5) * uInk, uOpacity);
}`;

/** Above this drop from the crown everyone is the same size; taller people are longer below it. */
const RIGID_M = 0.5;

/** People as true meshes, posed and dyed on the CPU. */
export function createFigureBatch(
  lights: LightingUniforms,
  prints: Texture,
  maxTriangles: number,
  opacity = 1,
) {
  const ink = { value: 1 };
  const material = new ShaderMaterial({
    vertexShader: VERTEX,
    fragmentShader: FRAGMENT,
    uniforms: { ...lights.uniforms, uPrints: { value: prints }, uInk: ink, uOpacity: { value: opacity } },
    transparent: opacity < 1,
  });

  const maxVertices = maxTriangles;
  const batch = createBatch(
    material,
    { position: 3, normal: 3, uv: 2, dye: 3, shading: 3 },
    maxVertices,
    maxTriangles,
  );
  const { vertices, indices } = batch;
  let floatCount = 0;
  let vertexCount = 0;
  let indexCount = 0;

  function addPiece({ floor, facingRad, crownM, stance, look, openness, spotlit }: Person, piece: Piece) {
    const { positions, normals, uvs, exposures, print = 'blank' } = piece;
    const sin = Math.sin(facingRad);
    const cos = Math.cos(facingRad);
    const stretch = (crownM - RIGID_M) / (STANCES[stance].crownY - RIGID_M) - 1;
    const [u, v] = printCorner(print === 'face' || print === 'shirt' ? look[print] : print);
    const dye = look.colours[piece.material];

    for (let at = 0; at < piece.indices.length; at++) indices[indexCount++] = vertexCount + piece.indices[at];
    let to = floatCount;
    for (let at = 0; at < exposures.length; at++) {
      const y = positions[3 * at + 1];
      vertices[to++] = floor[0] + positions[3 * at] * cos + positions[3 * at + 2] * sin;
      vertices[to++] = floor[1] + crownM + y + Math.min(0, y + RIGID_M) * stretch;
      vertices[to++] = floor[2] + positions[3 * at + 2] * cos - positions[3 * at] * sin;
      vertices[to++] = normals[3 * at] * cos + normals[3 * at + 2] * sin;
      vertices[to++] = normals[3 * at + 1];
      vertices[to++] = normals[3 * at + 2] * cos - normals[3 * at] * sin;
      vertices[to++] = u + uvs[2 * at] * PRINT_SIZE;
      vertices[to++] = v + uvs[2 * at + 1] * PRINT_SIZE;
      vertices[to++] = (dye >> 16) / 255;
      vertices[to++] = ((dye >> 8) & 255) / 255;
      vertices[to++] = (dye & 255) / 255;
      vertices[to++] = exposures[at];
      vertices[to++] = openness;
      vertices[to++] = spotlit ? 1 : 0;
    }
    floatCount = to;
    vertexCount += exposures.length;
  }

  return {
    mesh: batch.mesh,
    /** 0 keeps the dyes pure: prints then only darken, and nothing glows. */
    ink,
    triangleCount: () => indexCount / 3,
    clear() {
      floatCount = vertexCount = indexCount = 0;
    },
    /** False where the batch has no room for this person. */
    add(person: Person, pieces: Piece[]): boolean {
      const fits =
        indexCount + pieces.reduce((sum, piece) => sum + piece.indices.length, 0) <= indices.length &&
        vertexCount + pieces.reduce((sum, piece) => sum + piece.exposures.length, 0) <= maxVertices;
      if (fits) pieces.forEach((piece) => addPiece(person, piece));
      return fits;
    },
    commit: () => batch.commit(floatCount, indexCount),
  };
}

export type FigureBatch = ReturnType<typeof createFigureBatch>;
