import { CustomBlending, DoubleSide, FrontSide, OneFactor, ShaderMaterial, type Texture } from 'three';
import type { House } from '../../domain/venue/house';
import type { Roof } from '../../domain/venue/model';
import { rgbOf } from './colour';
import { FINISH_NAMES, FINISHES, roofFinishOf } from './finishes';
import { LIGHTING_GLSL, type LightingUniforms } from './lighting';
import type { Pass } from './shapes';

/** Dark paint is lifted this much in a darkened hall, as the eye lifts it, so that the building still reads. */
const DARK_ADAPTATION = 0.45;

const SURFACE_VERTEX = /* glsl */ `
uniform vec4 uFinishes[${4 * FINISH_NAMES.length}];
uniform float uLift, uDarkness;
in vec4 paint, pattern;
out vec3 vFromEye, vCell, vPaint;
flat out vec4 vLines, vLineLook, vCellLook, vGlow;

void main() {
  int finish = 4 * int(pattern.z + 0.5);
  vLines = uFinishes[finish];
  vLineLook = uFinishes[finish + 1];
  vCellLook = uFinishes[finish + 2];
  vGlow = uFinishes[finish + 3];
  float night = max(-vLineLook.a, 0.0) * uDarkness;
  vLineLook.a = max(vLineLook.a, 0.0);
  vGlow.rgb *= 1.0 + night * vec3(4.0, 1.7, 0.0);
  vPaint = mix(paint.rgb, sqrt(paint.rgb), uLift * uDarkness) * (1.0 - 0.8 * night);
  vCell = vec3(pattern.xy, paint.a);
  vFromEye = position - cameraPosition;
  // A sheet under others slides away along the line of sight: it looks the same, and always loses the depth test.
  gl_Position = projectionMatrix * vec4(mat3(viewMatrix) * vFromEye * (1.0 + 0.02 * pattern.w), 1.0);
}`;

const SURFACE_FRAGMENT = /* glsl */ `
${LIGHTING_GLSL}
uniform sampler2D uGrain;
in vec3 vFromEye, vCell, vPaint;
flat in vec4 vLines, vLineLook, vCellLook, vGlow;

vec4 linesUpTo(vec4 place) {
  return floor(place) * vLines + min(fract(place), vLines);
}

void main() {
  vec2 within = fract(vCell.xy);
  vec2 pixel = fwidth(vCell.xy) + 1e-3;

  // The exact share of this pixel that each set of lines covers; their mean once cells are too small to show.
  vec4 middle = vec4(within, within.x + within.y, within.x - within.y) + 0.5 * vLines;
  vec4 reach = 0.5 * vec4(pixel, vec2(pixel.x + pixel.y));
  vec4 covered = (linesUpTo(middle + reach) - linesUpTo(middle - reach)) / (2.0 * reach);
  vec4 clear = 1.0 - mix(covered, vLines, clamp(6.0 * reach - 0.9, 0.0, 1.0));
  float cellShare = clear.x * clear.y * clear.z * clear.w;

  float chance = fract(dot(vCell.xy - within, vec2(0.7549, 0.5698)) + 0.31);
  vec2 edge = 2.0 * within - 1.0;
  float relief = vCellLook.z * (fract(chance * chance * 43.7) - 0.5) + vCellLook.w * (0.45 - 0.68 * dot(edge, edge));
  relief = 1.0 + relief * clamp(1.4 - 1.6 * max(pixel.x, pixel.y), 0.0, 1.0);

  vec3 point = cameraPosition + vFromEye;
  vec3 normal = normalize(cross(dFdx(vFromEye), dFdy(vFromEye)));
  #ifdef DAYLIGHT
    vec3 light = lightAt(point, normal, vCell.z, sunlitAt(point + 0.6 * normal));
  #else
    vec3 light = lightAt(point, normal, vCell.z, vCell.z);
  #endif
  float grain = texture(uGrain, (point.xz + point.y * vec2(0.8, -0.6)) / 14.0).r - 0.5;
  light = vPaint * mix(light, vec3(1.0), vLineLook.a) * (1.0 + vGlow.a * grain);

  float cellAlpha = cellShare * vCellLook.y;
  float alpha = cellAlpha + 1.0 - cellShare;
  vec3 colour = (vCellLook.x * light + vGlow.rgb) * relief * cellAlpha + vLineLook.rgb * light * (1.0 - cellShare);
  gl_FragColor = vec4(hazed(colour / max(alpha, 1e-3), length(vFromEye)), alpha);
}`;

const PICTURE_VERTEX = /* glsl */ `
in vec4 paint, pattern;
out vec4 vTint;
out vec2 vUv;

void main() {
  vTint = vec4(paint.rgb, pattern.z);
  vUv = pattern.xy;
  gl_Position = projectionMatrix * vec4(mat3(viewMatrix) * (position - cameraPosition), 1.0);
}`;

const PICTURE_FRAGMENT = /* glsl */ `
uniform sampler2D uAtlas;
in vec4 vTint;
in vec2 vUv;

void main() {
  gl_FragColor = texture(uAtlas, vUv, -0.5) * vTint;
}`;

/** Four vectors a finish: the shader's `vLines`, `vLineLook`, `vCellLook` and `vGlow`. A shine of −1 is outside. */
function finishTableOf(roof: Roof | null): number[] {
  return FINISH_NAMES.flatMap((name) => {
    const { lines = [0, 0], lineTint = 1, cellTint = 1, cellAlpha = 1 } = FINISHES[name];
    const { variety = 0, swell = 0, grain = 0, shine = 0, glow = [0, 0, 0] } = FINISHES[name];
    const lineTints =
      roof && name === roofFinishOf(roof)
        ? rgbOf(roof.lineColour).map((value, channel) => value / (rgbOf(roof.colour)[channel] || 1))
        : [lineTint, lineTint, lineTint];
    return [
      [lines[0], lines[1], lines[2] ?? 0, lines[3] ?? 0],
      [...lineTints, FINISHES[name].isOutside ? -1 : shine],
      [cellTint, cellAlpha, variety, swell],
      [...glow, grain],
    ].flat();
  });
}

/** Two programs serve all the passes: each costs about 100 ms to compile on a software renderer. */
export function materialsOf(
  { venue, layout }: House,
  lights: LightingUniforms,
  textures: { atlas: Texture; grain: Texture },
): Record<Pass, ShaderMaterial> {
  const surface = {
    vertexShader: SURFACE_VERTEX,
    fragmentShader: SURFACE_FRAGMENT,
    side: DoubleSide,
    defines: { DAYLIGHT: venue.site !== null },
    uniforms: {
      ...lights.uniforms,
      uFinishes: { value: new Float32Array(finishTableOf(venue.building.roof)) },
      uLift: { value: layout.stage ? DARK_ADAPTATION : 0 },
      uGrain: { value: textures.grain },
    },
  };
  const picture = {
    vertexShader: PICTURE_VERTEX,
    fragmentShader: PICTURE_FRAGMENT,
    side: DoubleSide,
    blending: CustomBlending,
    blendSrc: OneFactor,
    uniforms: { uAtlas: { value: textures.atlas } },
  };
  const seeThrough = { transparent: true, depthWrite: false };
  return {
    oneSided: new ShaderMaterial({ ...surface, side: FrontSide }),
    opaque: new ShaderMaterial(surface),
    sheer: new ShaderMaterial({ ...surface, ...seeThrough }),
    picture: new ShaderMaterial(picture),
    glow: new ShaderMaterial({ ...picture, ...seeThrough }),
  };
}
