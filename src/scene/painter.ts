import {
  Camera,
  LinearSRGBColorSpace,
  Mesh,
  RingGeometry,
  Scene,
  ShaderMaterial,
  WebGLRenderer,
  WebGLRenderTarget,
  type Object3D,
  type PerspectiveCamera,
} from 'three';
import type { Optics } from '../domain/sight/types';
import { aimedCamera, lensOf, type Gaze, type Lens } from './lens';
import type { PictureSize } from './messages';
import { createPen } from './pen';
import { createPeople } from './people/people';
import type { Outlook } from './world';

/** Darkens toward the rim of the circle that fits the viewport, and is black beyond it. */
function createVignette() {
  const material = new ShaderMaterial({
    vertexShader: /* glsl */ `
      varying vec2 vPlace;
      void main() {
        vPlace = position.xy;
        gl_Position = vec4(position.xy, 0.0, 1.0);
      }`,
    fragmentShader: /* glsl */ `
      varying vec2 vPlace;
      void main() {
        float radius = length(vPlace);
        gl_FragColor = vec4(0.0, 0.0, 0.0, 0.3 * smoothstep(0.75, 1.0, radius) + 0.7 * smoothstep(0.975, 1.0, radius));
      }`,
    transparent: true,
    depthTest: false,
  });
  const vignette = new Mesh(new RingGeometry(0.75, 1.6, 12), material);
  vignette.frustumCulled = false;
  return vignette;
}

const POLL_MS = 2;

/** Throws where there is no WebGL 2. */
export function createPainter(canvas: HTMLCanvasElement) {
  const gl = canvas.getContext('webgl2', { alpha: false, antialias: true });
  if (!gl) throw new Error('WebGL 2 is not available');
  const renderer = new WebGLRenderer({ canvas, context: gl });
  // Shaders write sRGB themselves, so one program serves the canvas and every render target.
  renderer.outputColorSpace = LinearSRGBColorSpace;
  renderer.autoClear = false;
  renderer.debug.onShaderError = (_, program) => {
    throw new Error(`A shader does not compile: ${gl.getProgramInfoLog(program)}`);
  };
  const people = createPeople(renderer);
  const scene = new Scene().add(people.object);
  const vignette = createVignette();
  const flat = new Camera();

  /** Draws the venue and its people into the target's viewport. */
  function drawOutlook(
    outlook: Outlook,
    camera: PerspectiveCamera,
    lens: Lens,
    target: WebGLRenderTarget | null,
  ) {
    people.compose(outlook.gathering, outlook.lighting, camera, lens);
    renderer.setRenderTarget(target);
    renderer.clear();
    renderer.render(scene.add(outlook.structure), camera);
    scene.remove(outlook.structure);
  }

  function drawVignette(lens: Lens) {
    if (lens.isBinocular) renderer.render(vignette, flat);
  }

  function drawSharp(outlook: Outlook, lens: Lens, gaze: Gaze, target: WebGLRenderTarget | null) {
    drawOutlook(outlook, aimedCamera(outlook, lens, gaze), lens, target);
    drawVignette(lens);
  }

  /** Renders afresh at any size, and leaves the screen as it is. */
  function photograph(outlook: Outlook, optics: Optics, gaze: Gaze, size: PictureSize): HTMLCanvasElement {
    const { widthPx, heightPx } = size;
    const lens = lensOf(optics, size);
    const target = new WebGLRenderTarget(widthPx, heightPx, { samples: 4, resolveDepthBuffer: false });
    target.viewport.set(lens.leftPx, lens.bottomPx, lens.widthPx, lens.heightPx);
    const image = new ImageData(widthPx, heightPx);
    drawSharp(outlook, lens, gaze, target);
    renderer.readRenderTargetPixels(target, 0, 0, widthPx, heightPx, new Uint8Array(image.data.buffer));
    renderer.setRenderTarget(null);
    target.dispose();
    if (renderer.getContext().isContextLost()) throw new Error('The WebGL context is lost');

    for (let alpha = 3; alpha < image.data.length; alpha += 4) image.data[alpha] = 255;
    const pen = createPen(size);
    pen.putImageData(image, 0, 0);
    // GL's rows run from the bottom up.
    pen.scale(1, -1);
    pen.drawImage(pen.canvas, 0, -heightPx);
    return pen.canvas;
  }

  /** Resolves once the GPU has done all that it was given. */
  const finished = async () => {
    const fence = gl.fenceSync(gl.SYNC_GPU_COMMANDS_COMPLETE, 0);
    gl.flush();
    while (fence && gl.clientWaitSync(fence, 0, 0) === gl.TIMEOUT_EXPIRED) {
      await new Promise((resolve) => setTimeout(resolve, POLL_MS));
    }
    gl.deleteSync(fence);
  };

  /** Drivers finish a shader only when it first draws, so this draws to one pixel, and does not wait. */
  function rehearse(draw: () => void) {
    renderer.setScissor(0, 0, 1, 1);
    renderer.setScissorTest(true);
    draw();
    renderer.setScissorTest(false);
    gl?.flush();
  }

  return {
    renderer,
    drawOutlook,
    drawVignette,
    drawSharp,
    photograph,
    finished,
    rehearse,
    warmUpPeople: people.warmUp,
    warmUpStructure: (structure: Object3D) => rehearse(() => renderer.render(structure, flat)),
  };
}

export type Painter = ReturnType<typeof createPainter>;
