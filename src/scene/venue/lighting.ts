import { clamp } from 'remeda';
import { DataTexture, Matrix4, Vector3, Vector4 } from 'three';
import { between3, toDegrees, type Vec3 } from '../../domain/geometry/vector';
import { skyDirectionOf, sunDirectionAt } from '../../domain/sight/sun';
import type { House } from '../../domain/venue/house';
import type { Site } from '../../domain/venue/model';
import { blendMoods, HOUSE_LIGHTS, LAMPS_UNDER_ROOF, SHOW, SKIES, type Mood } from './moods';
import { opennessOf, type Openness } from './openness';
import { showAt } from './shows';
import { SUN_MAP_SIZE, SUN_MAP_SLACK_M, SUN_MAP_TOP_Y, sunMapOf, type SunMap } from './sun-map';

export interface Lighting extends Mood {
  /** Toward the sun, wherever it is; null where no sky shows. */
  toSun: Vec3 | null;
  /** Toward the key light. */
  toKey: Vec3;
  /** Null where the key light casts no shadow. */
  sunMap: SunMap | null;
  /** Where the spill comes from, and the distance at which it has fallen by half. */
  spillFrom: Vec3;
  spillM: number;
  opennessAt: Openness;
}

const TO_LAMPS: Vec3 = [0.36, 0.9, 0.24];
/** With no date, a game is early in a May afternoon and a concert just after sunset. */
const USUAL_GAME = new Date('2026-05-10T13:30+09:00');
const USUAL_CONCERT_SUN = { bearingDeg: 285, altitudeDeg: -3 };

function usualSunAt(site: Site, isConcert: boolean): Vec3 {
  const { bearingDeg, altitudeDeg } = USUAL_CONCERT_SUN;
  return isConcert ? skyDirectionOf(site, bearingDeg, altitudeDeg) : sunDirectionAt(site, USUAL_GAME);
}

function openAirMoodOf(toSun: Vec3, isConcert: boolean): Mood {
  const steps = SKIES[isConcert ? 'concert' : 'game'];
  const altitudeDeg = clamp(toDegrees(Math.asin(toSun[1])), {
    min: steps[0][0],
    max: steps[steps.length - 1][0],
  });
  const next = Math.max(
    1,
    steps.findIndex(([stepDeg]) => stepDeg >= altitudeDeg),
  );
  const [[fromDeg, from], [toDeg, to]] = steps.slice(next - 1);
  return blendMoods(from, to, (altitudeDeg - fromDeg) / (toDeg - fromDeg));
}

/** In sunlight this draws the shadows, so keep the result until the layout or the time changes. */
export function lightingOf(house: House, at: Date | null): Lighting {
  const { site, building } = house.venue;
  const { stage } = house.layout;
  const indoors = stage ? SHOW : HOUSE_LIGHTS;
  const spillFrom: Vec3 = stage ? [stage.centre[0], stage.deckY + 7, stage.centre[1]] : [0, 45, -45];
  const spillM = stage ? 16 + stage.widthM * 0.6 : 110;
  const lamps = { toKey: TO_LAMPS, sunMap: null, spillFrom, spillM, opennessAt: opennessOf(house) };
  const spillOf = ({ spill, darkness }: Mood) =>
    stage ? between3(spill, showAt(house.venue).spill, darkness) : spill;
  if (!site) return { ...indoors, ...lamps, spill: spillOf(indoors), toSun: null };

  const toSun = at ? sunDirectionAt(site, at) : usualSunAt(site, stage !== null);
  const mood = openAirMoodOf(toSun, stage !== null);
  const sunlight = toSun[1] > 0 && { toKey: toSun, sunMap: sunMapOf(house, toSun) };
  const underRoof = building.roof && !stage && LAMPS_UNDER_ROOF;
  return { ...mood, ...lamps, spill: spillOf(mood), ...sunlight, ...underRoof, toSun };
}

/**
 * For either stage of a shader that has `LightingUniforms`. Multiply an sRGB colour by `lightAt`, pass it
 * through `hazed`, and write it out unconverted.
 */
export const LIGHTING_GLSL = /* glsl */ `
uniform vec3 uAbove, uBelow, uKey, uToKey, uSpill;
uniform vec4 uSpillFrom, uHaze;
uniform float uDarkness;
uniform mat4 uSunMatrix;
uniform sampler2D uSunMap;

float sunlitAt(vec3 point) {
  vec2 cell = clamp((uSunMatrix * vec4(point, 1.0)).xy - 0.5, 0.0, ${SUN_MAP_SIZE - 2}.0);
  vec4 lit = step(texelFetch(uSunMap, ivec2(cell), 0) * ${SUN_MAP_TOP_Y}.0, vec4(max(point.y, 0.0) + ${SUN_MAP_SLACK_M}));
  vec2 share = fract(cell);
  vec2 rows = mix(lit.xz, lit.yw, share.x);
  return mix(rows.x, rows.y, share.y);
}

vec3 lightAt(vec3 point, vec3 normal, float openness, float sunlit) {
  vec3 toSpill = (uSpillFrom.xyz - point) * uSpillFrom.w;
  float farness = dot(toSpill, toSpill) + 1e-4;
  float spill = (0.6 + 0.4 * dot(normal, toSpill) * inversesqrt(farness)) / (1.0 + farness);
  vec3 ambient = mix(uBelow, uAbove, 0.5 + 0.5 * normal.y) + uSpill * spill;
  return ambient * openness + uKey * max(dot(normal, uToKey), 0.0) * sunlit;
}

vec3 lightAt(vec3 point, vec3 normal, float openness) {
  return lightAt(point, normal, openness, sunlitAt(point));
}

vec3 hazed(vec3 colour, float distanceM) {
  return mix(colour, uHaze.rgb, distanceM / (distanceM + uHaze.w));
}
`;

export type LightingUniforms = ReturnType<typeof createLightingUniforms>;

/** Spread `uniforms` into each material that includes `LIGHTING_GLSL`. */
export function createLightingUniforms() {
  const textureOf = (sunMap: SunMap | null) => {
    const size = sunMap ? SUN_MAP_SIZE : 1;
    const texture = new DataTexture(sunMap?.texels ?? new Uint8Array(4), size, size);
    texture.needsUpdate = true;
    return texture;
  };
  const uniforms = {
    uAbove: { value: new Vector3() },
    uBelow: { value: new Vector3() },
    uKey: { value: new Vector3() },
    uToKey: { value: new Vector3() },
    uSpill: { value: new Vector3() },
    uSpillFrom: { value: new Vector4() },
    uHaze: { value: new Vector4() },
    uDarkness: { value: 0 },
    uSunMatrix: { value: new Matrix4() },
    uSunMap: { value: textureOf(null) },
  };
  let shown: SunMap | null = null;
  return {
    uniforms,
    set(lighting: Lighting) {
      uniforms.uAbove.value.set(...lighting.above);
      uniforms.uBelow.value.set(...lighting.below);
      uniforms.uKey.value.set(...lighting.key);
      uniforms.uToKey.value.set(...lighting.toKey);
      uniforms.uSpill.value.set(...lighting.spill);
      uniforms.uSpillFrom.value.set(...lighting.spillFrom, 1 / lighting.spillM);
      uniforms.uHaze.value.set(...lighting.haze, lighting.hazeM);
      uniforms.uDarkness.value = lighting.darkness;
      // With no map, every point falls on the one empty texel.
      uniforms.uSunMatrix.value = lighting.sunMap?.matrix ?? new Matrix4().makeScale(0, 0, 0);
      if (lighting.sunMap === shown) return;
      shown = lighting.sunMap;
      uniforms.uSunMap.value.dispose();
      uniforms.uSunMap.value = textureOf(shown);
    },
    dispose: () => uniforms.uSunMap.value.dispose(),
  };
}
