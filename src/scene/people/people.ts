import { Box3, Frustum, Group, Matrix4, type PerspectiveCamera, type WebGLRenderer } from 'three';
import type { Vec3 } from '../../domain/geometry/vector';
import { BODY, type Posture } from '../../domain/sight/viewer';
import { createLightingUniforms, type Lighting } from '../venue/lighting';
import { rangeTo } from './crowd';
import { FINENESS, piecesOf, shadowOf, type Person } from './figure';
import { createFigureBatch } from './figure-batch';
import { createPrintSheet } from './prints';
import { createSpriteBatch } from './sprite-batch';
import { CELL, createSpriteSheet } from './sprite-sheet';

/** Everyone who can be seen from one eye. Spectators come nearest first. */
export interface Gathering {
  cast: Person[];
  spectators: Person[];
  /** Spectators drawn as glass. */
  ghosts: Person[];
  posture: Posture;
}

/** With the venue's 130,000, a frame stays within 300,000 triangles. */
const TRIANGLES = { all: 164_000, figures: 64_000, ghosts: 16_000, leastForFigures: 24_000 };
const MAX_SPRITES = (TRIANGLES.all - TRIANGLES.leastForFigures) / 2;
const GHOST_OPACITY = 0.25;

/**
 * A mesh is used where a head is at least so tall in the picture, until the figures have so many triangles.
 * Those left over are sprites.
 */
const MESHES = [
  { fineness: FINENESS.fine, headPx: 70, untilTriangles: 20_000 },
  { fineness: FINENESS.middling, headPx: 28, untilTriangles: 44_000 },
  { fineness: FINENESS.coarse, headPx: 20, untilTriangles: TRIANGLES.figures },
];

const finenessFor = (headPx: number, triangles: number) =>
  MESHES.find((mesh) => headPx >= mesh.headPx && triangles < mesh.untilTriangles)?.fineness;

/** Takes in outstretched arms and a trolley. */
const PERFORMER_REACH_M = 3;

/** People look at the cast more closely than at the crowd. */
const CAST_ATTENTION = 3;

export function createPeople(renderer: WebGLRenderer) {
  const lights = createLightingUniforms();
  const prints = createPrintSheet();
  const figures = createFigureBatch(lights, prints, TRIANGLES.figures);
  const glass = createFigureBatch(lights, prints, TRIANGLES.ghosts, GHOST_OPACITY);
  const sheet = createSpriteSheet(renderer, figures);
  const sprites = createSpriteBatch(lights, sheet.texture, MAX_SPRITES);
  sprites.mesh.renderOrder = 5;
  glass.mesh.renderOrder = 20;

  let sheetPosture: Posture | null = null;
  renderer.domElement.addEventListener('webglcontextrestored', () => (sheetPosture = null));

  const frustum = new Frustum();
  const box = new Box3();
  function isInView({ floor, crownM, spotlit }: Person) {
    const reachM = spotlit ? PERFORMER_REACH_M : CELL.widthM / 2;
    box.min.set(floor[0] - reachM, floor[1] - reachM, floor[2] - reachM);
    box.max.set(floor[0] + reachM, floor[1] + crownM + reachM, floor[2] + reachM);
    return frustum.intersectsBox(box);
  }

  /** Fills the batches for one camera, which shows a metre at a metre's distance as `focalPx` pixels. */
  function compose(gathering: Gathering, lighting: Lighting, camera: PerspectiveCamera, focalPx: number) {
    lights.set(lighting);
    if (sheetPosture !== gathering.posture) sheet.draw(gathering.posture);
    sheetPosture = gathering.posture;

    const eye: Vec3 = camera.position.toArray();
    const headPxOf = (person: Person) => (BODY.headHeightM * focalPx) / rangeTo(person, eye);
    frustum.setFromProjectionMatrix(
      new Matrix4().multiplyMatrices(camera.projectionMatrix, camera.matrixWorldInverse),
    );
    const batches = [figures, glass, sprites];
    batches.forEach((batch) => batch.clear());

    for (const ghost of gathering.ghosts.filter(isInView))
      glass.add(ghost, piecesOf(ghost, FINENESS.middling));
    for (const actor of gathering.cast.filter(isInView)) {
      figures.add(
        actor,
        piecesOf(
          actor,
          finenessFor(CAST_ATTENTION * headPxOf(actor), figures.triangleCount()) ?? FINENESS.coarse,
        ),
      );
      glass.add(actor, shadowOf(actor));
    }

    const inView = gathering.spectators.filter(isInView).slice(0, MAX_SPRITES - TRIANGLES.ghosts / 2);
    const spare = () => TRIANGLES.all - figures.triangleCount() - glass.triangleCount() - 2 * inView.length;
    let meshCount = 0;
    for (const person of inView) {
      const fineness = finenessFor(headPxOf(person), figures.triangleCount());
      if (!fineness || spare() < 0 || !figures.add(person, piecesOf(person, fineness))) break;
      meshCount++;
    }

    const penlightCount = Math.min(spare() / 2, MAX_SPRITES - inView.length);
    for (let rank = inView.length - 1; rank >= 0; rank--) {
      const person = inView[rank];
      if (rank >= meshCount) sprites.addPerson(person, eye);
      if (person.look.gesture === 'penlight' && rank < penlightCount) {
        sprites.addPenlight(person, eye, rangeTo(person, eye) / focalPx);
      }
    }
    batches.forEach((batch) => batch.commit());
  }

  return { object: new Group().add(figures.mesh, glass.mesh, sprites.mesh), compose };
}
