import { Box3, Group, type Frustum, type PerspectiveCamera, type WebGLRenderer } from 'three';
import type { Vec3 } from '../../domain/geometry/vector';
import { BODY, type Posture } from '../../domain/sight/viewer';
import { frustumOf, type Lens } from '../lens';
import { createLightingUniforms, type Lighting } from '../venue/lighting';
import { rangeTo } from './crowd';
import { FINENESS, piecesOf, shadowOf, type Person } from './figure';
import { createFigureBatch } from './figure-batch';
import { createPrintSheet } from './prints';
import { createSpriteBatch, spriteTrianglesAt } from './sprite-batch';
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
const TRIANGLES = { figures: 60_000, ghosts: 18_000, sprites: 90_000 };
const GHOST_OPACITY = 0.25;

/**
 * A mesh is used where a head is at least so tall in the picture, until so much of the figures' budget is spent.
 * Those left over are sprites.
 */
const MESHES = [
  { fineness: FINENESS.fine, headPx: 110, untilSpent: 0.35 },
  { fineness: FINENESS.good, headPx: 55, untilSpent: 0.55 },
  { fineness: FINENESS.middling, headPx: 28, untilSpent: 0.8 },
  { fineness: FINENESS.coarse, headPx: 22, untilSpent: 1 },
];

const finenessFor = (headPx: number, spent: number) =>
  MESHES.find((mesh) => headPx >= mesh.headPx && spent < mesh.untilSpent)?.fineness;

/** A narrower picture gets its share of the budget. */
const FULL_BUDGET_PX = 900;

/** Takes in outstretched arms, a bat and a trolley. */
const CAST_REACH_M = 2.5;

function within(frustum: Frustum, people: Person[], reachM = 0): Person[] {
  const box = new Box3();
  const halfM = CELL.widthM / 2 + reachM;
  return people.filter(({ floor, crownM }) => {
    box.min.set(floor[0] - halfM, floor[1] - reachM, floor[2] - halfM);
    box.max.set(floor[0] + halfM, floor[1] + crownM + reachM, floor[2] + halfM);
    return frustum.intersectsBox(box);
  });
}

/** People look at the cast more closely than at the crowd. */
const CAST_ATTENTION = 3;

export function createPeople(renderer: WebGLRenderer) {
  const lights = createLightingUniforms();
  const prints = createPrintSheet();
  const figures = createFigureBatch(lights, prints, TRIANGLES.figures);
  const glass = createFigureBatch(lights, prints, TRIANGLES.ghosts, GHOST_OPACITY);
  const sheet = createSpriteSheet(renderer, figures);
  const sprites = createSpriteBatch(lights, sheet.texture, TRIANGLES.sprites);
  sprites.mesh.renderOrder = 5;
  glass.mesh.renderOrder = 20;

  let sheetPosture: Posture | null = null;
  renderer.domElement.addEventListener('webglcontextrestored', () => (sheetPosture = null));

  /** Fills the batches for one camera. */
  function compose(gathering: Gathering, lighting: Lighting, camera: PerspectiveCamera, lens: Lens) {
    lights.set(lighting);
    if (sheetPosture !== gathering.posture) sheet.draw(gathering.posture);
    sheetPosture = gathering.posture;

    const eye: Vec3 = camera.position.toArray();
    const pixelAt = (person: Person) => rangeTo(person, eye) / lens.focalPx;
    const budget = TRIANGLES.figures * Math.min(1, lens.widthPx / FULL_BUDGET_PX);
    const finenessOf = (person: Person, attention = 1) =>
      finenessFor((attention * BODY.headHeightM) / pixelAt(person), figures.triangleCount() / budget);
    const frustum = frustumOf(camera);
    const batches = [figures, glass, sprites];
    batches.forEach((batch) => batch.clear());

    for (const ghost of within(frustum, gathering.ghosts))
      glass.add(ghost, piecesOf(ghost, FINENESS.middling));
    for (const actor of within(frustum, gathering.cast, CAST_REACH_M)) {
      figures.add(actor, piecesOf(actor, finenessOf(actor, CAST_ATTENTION) ?? FINENESS.coarse));
      glass.add(actor, shadowOf(actor));
    }

    const inView = within(frustum, gathering.spectators);
    let meshCount = 0;
    for (const person of inView) {
      const fineness = finenessOf(person);
      if (!fineness || !figures.add(person, piecesOf(person, fineness))) break;
      meshCount++;
    }

    // Should the budget run out, the farthest penlights go first, and then the farthest people.
    let spare = TRIANGLES.sprites;
    const affords = (person: Person) => (spare -= spriteTrianglesAt(pixelAt(person))) >= 0;
    const drawn = inView.filter(affords);
    const isLit = drawn.map((person) => person.look.gesture === 'penlight' && affords(person));
    for (let rank = drawn.length - 1; rank >= 0; rank--) {
      const pixelM = pixelAt(drawn[rank]);
      if (rank >= meshCount) sprites.addPerson(drawn[rank], eye, pixelM);
      if (isLit[rank]) sprites.addPenlight(drawn[rank], eye, pixelM);
    }
    batches.forEach((batch) => batch.commit());
  }

  return { object: new Group().add(figures.mesh, glass.mesh, sprites.mesh), compose };
}
