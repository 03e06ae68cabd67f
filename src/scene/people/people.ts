import { Frustum, Group, Matrix4, Sphere, type PerspectiveCamera, type WebGLRenderer } from 'three';
import type { Vec3 } from '../../domain/geometry/vector';
import { BODY, type Posture } from '../../domain/sight/viewer';
import { createLightingUniforms, type Lighting } from '../venue/lighting';
import { rangeTo } from './crowd';
import { FINENESS, piecesOf, type Person } from './figure';
import { createFigureBatch } from './figure-batch';
import { createPrintSheet } from './prints';
import { createSpriteBatch } from './sprite-batch';
import { createSpriteSheet } from './sprite-sheet';

/** Everyone who can be seen from one eye. Spectators come nearest first. */
export interface Gathering {
  cast: Person[];
  spectators: Person[];
  /** Spectators drawn as glass. */
  ghosts: Person[];
  posture: Posture;
}

/** With the venue's 130,000, a frame stays within 300,000 triangles. */
const TRIANGLES = { all: 168_000, figures: 64_000, ghosts: 16_000, leastForFigures: 24_000 };
const MAX_SPRITES = (TRIANGLES.all - TRIANGLES.leastForFigures) / 2;
const GHOST_OPACITY = 0.2;

/** How tall a head must be in the picture to get each mesh; below the last it is a sprite. */
const HEAD_PX = { fine: 44, middling: 20, coarse: 13 };

const finenessFor = (headPx: number) =>
  FINENESS[headPx >= HEAD_PX.fine ? 'fine' : headPx >= HEAD_PX.middling ? 'middling' : 'coarse'];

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
  const reach = new Sphere(undefined, 1.1);
  function isInView({ floor, crownM }: Person) {
    reach.center.set(floor[0], floor[1] + crownM / 2, floor[2]);
    reach.radius = crownM / 2 + 0.3;
    return frustum.intersectsSphere(reach);
  }

  /** Fills the batches for one camera, which shows a metre at a metre's distance as `focalPx` pixels. */
  function compose(gathering: Gathering, lighting: Lighting, camera: PerspectiveCamera, focalPx: number) {
    lights.set(lighting);
    if (sheetPosture !== gathering.posture) sheet.draw(gathering.posture);
    sheetPosture = gathering.posture;

    const eye: Vec3 = camera.position.toArray();
    const headPxOf = (person: Person) =>
      (BODY.headHeightM * focalPx) /
      Math.hypot(rangeTo(person, eye), person.floor[1] + person.crownM - eye[1]);
    frustum.setFromProjectionMatrix(
      new Matrix4().multiplyMatrices(camera.projectionMatrix, camera.matrixWorldInverse),
    );
    const batches = [figures, glass, sprites];
    batches.forEach((batch) => batch.clear());

    for (const ghost of gathering.ghosts.filter(isInView))
      glass.add(ghost, piecesOf(ghost, FINENESS.middling));
    for (const actor of gathering.cast.filter(isInView)) {
      figures.add(actor, piecesOf(actor, finenessFor(CAST_ATTENTION * headPxOf(actor))));
      glass.add(actor, shadowOf(actor));
    }

    const inView = gathering.spectators.filter(isInView).slice(0, MAX_SPRITES - TRIANGLES.ghosts / 2);
    const spare = () => TRIANGLES.all - figures.triangleCount() - glass.triangleCount() - 2 * inView.length;
    const meshRangeM = (BODY.headHeightM * focalPx) / HEAD_PX.coarse;
    let meshCount = 0;
    for (const person of inView) {
      if (rangeTo(person, eye) > meshRangeM || spare() < 0) break;
      if (!figures.add(person, piecesOf(person, finenessFor(headPxOf(person))))) break;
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
