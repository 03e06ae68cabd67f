import {
  Euler,
  Frustum,
  Group,
  Mesh,
  PlaneGeometry,
  Quaternion,
  ShaderMaterial,
  Vector3,
  Vector4,
  WebGLRenderTarget,
  type PerspectiveCamera,
} from 'three';
import { NAKED_EYE } from '../domain/sight/optics';
import { cameraAt, frustumOf, lensOf, type Lens } from './lens';
import type { Painter } from './painter';
import type { Outlook } from './world';

/** The turns from a cube's front face to each of its faces, as pitch and yaw in quarters. */
const FACES = [
  [0, 0],
  [0, 1],
  [0, -1],
  [1, 0],
  [-1, 0],
  [0, 2],
].map(([pitch, yaw]) =>
  new Quaternion().setFromEuler(new Euler((pitch * Math.PI) / 2, (yaw * Math.PI) / 2, 0)),
);
const COLUMNS = 3;
const ROWS = 2;

/** Holds the store to 37 MB with its depth. */
const MAX_FACE_PX = 896;
/** Faces overlap by this much, so that filtering never reaches a neighbour in the store. */
const OVERLAP_PX = 1;
/** Through binoculars, one plate this many views wide and high is kept instead. */
const PLATE_VIEWS = { across: 2.2, up: 1.6 };

const DRAFT_SCALE = 0.6;

/** Points round the edge of the view, and its middle. */
const PROBES = Array.from({ length: 33 }, (_, step) => step / 16 - 1)
  .flatMap((along) => [
    [along, -1],
    [along, 1],
    [-1, along],
    [1, along],
  ])
  .concat([[0, 0]]);

/**
 * The eye never moves, so a drag only turns pictures that are already drawn. The naked eye gets the faces of
 * a cube, each drawn when first seen. Binoculars get a plate at their own resolution, redrawn when the view
 * reaches its edge.
 */
export function createPanorama({ renderer, drawOutlook }: Painter) {
  const store = new WebGLRenderTarget();
  store.scissorTest = true;
  const geometry = new PlaneGeometry().translate(0, 0, -1);
  const plates = FACES.map(() => {
    const material = new ShaderMaterial({
      vertexShader: /* glsl */ `
        uniform vec4 uCell;
        varying vec2 vUv;
        void main() {
          vUv = uCell.xy + uv * uCell.zw;
          gl_Position = projectionMatrix * modelViewMatrix * vec4(position, 1.0);
        }`,
      fragmentShader: /* glsl */ `
        uniform sampler2D uStore;
        varying vec2 vUv;
        void main() {
          gl_FragColor = texture2D(uStore, vUv);
        }`,
      uniforms: { uStore: { value: store.texture }, uCell: { value: new Vector4() } },
      depthTest: false,
    });
    return new Mesh(geometry, material);
  });
  const group = new Group().add(...plates);
  const probe = new Vector3();
  /** Which way the cube's front faces; null until something is drawn. */
  let front: Quaternion | null = null;
  let covered = new Frustum();

  function drawPlate(index: number, outlook: Outlook, facing: Quaternion, cell: Vector4, lens: Lens) {
    const { focalPx } = lens;
    const camera = cameraAt(outlook.eye, { widthPx: cell.width, heightPx: cell.height }, focalPx);
    camera.quaternion.copy(facing);
    camera.updateMatrixWorld();
    store.viewport.copy(cell);
    store.scissor.copy(cell);
    drawOutlook(outlook, camera, lens, store);
    covered = frustumOf(camera);

    const plate = plates[index];
    const [widthPx, heightPx] = [cell.width - OVERLAP_PX, cell.height - OVERLAP_PX];
    plate.visible = true;
    plate.position.copy(camera.position);
    plate.quaternion.copy(facing);
    plate.scale.set(widthPx / focalPx, heightPx / focalPx, 1);
    plate.material.uniforms.uCell.value.set(
      (cell.x + OVERLAP_PX / 2) / store.width,
      (cell.y + OVERLAP_PX / 2) / store.height,
      widthPx / store.width,
      heightPx / store.height,
    );
  }

  function coverWithPlate(outlook: Outlook, lens: Lens, camera: PerspectiveCamera) {
    if (
      plates[0].visible &&
      PROBES.every(([x, y]) => covered.containsPoint(probe.set(x, y, 0.9).unproject(camera)))
    )
      return;
    const widthPx = Math.min(store.width, Math.round(PLATE_VIEWS.across * lens.widthPx));
    const heightPx = Math.min(store.height, Math.round(PLATE_VIEWS.up * lens.heightPx));
    drawPlate(0, outlook, camera.quaternion, new Vector4(0, 0, widthPx, heightPx), lens);
  }

  function coverWithCube(outlook: Outlook, lens: Lens, facePx: number, camera: PerspectiveCamera) {
    const cube = (front ??= camera.quaternion.clone());
    FACES.forEach((turn, index) => {
      if (plates[index].visible) return;
      const facing = cube.clone().multiply(turn);
      const toFace = facing.clone().invert().multiply(camera.quaternion);
      const isSeen = PROBES.some(([x, y]) => {
        probe.set(x, y, 0).applyMatrix4(camera.projectionMatrixInverse).applyQuaternion(toFace);
        // The slack takes in a face's corner that lies between two probes.
        return -1.05 * probe.z >= Math.max(Math.abs(probe.x), Math.abs(probe.y));
      });
      const cell = new Vector4(index % COLUMNS, Math.floor(index / COLUMNS), 1, 1).multiplyScalar(facePx);
      if (isSeen) drawPlate(index, outlook, facing, cell, { ...lens, focalPx: facePx / 2 - OVERLAP_PX });
    });
  }

  function forget() {
    front = null;
    plates.forEach((plate) => (plate.visible = false));
  }
  forget();

  function resize(lens: Lens): number {
    const facePx = Math.min(MAX_FACE_PX, 2 * Math.ceil(lensOf(NAKED_EYE, lens).focalPx + OVERLAP_PX));
    store.setSize(COLUMNS * facePx, ROWS * facePx);
    return facePx;
  }

  function present(camera: PerspectiveCamera) {
    renderer.setRenderTarget(null);
    renderer.render(group, camera);
  }

  return {
    forget,
    draw(outlook: Outlook, lens: Lens, camera: PerspectiveCamera) {
      const facePx = resize(lens);
      if (lens.isBinocular) coverWithPlate(outlook, lens, camera);
      else coverWithCube(outlook, lens, facePx, camera);
      present(camera);
    },
    /** Just this view, smaller and by way of the store, which has no antialiasing. */
    draft(outlook: Outlook, lens: Lens, camera: PerspectiveCamera) {
      resize(lens);
      const [widthPx, heightPx] = [lens.widthPx, lens.heightPx].map(
        (px) => Math.ceil(DRAFT_SCALE * px) + 2 * OVERLAP_PX,
      );
      const cell = new Vector4(0, 0, Math.min(widthPx, store.width), Math.min(heightPx, store.height));
      drawPlate(0, outlook, camera.quaternion, cell, { ...lens, focalPx: DRAFT_SCALE * lens.focalPx });
      present(camera);
      forget();
    },
  };
}
