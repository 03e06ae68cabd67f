import { Box3, Camera, Group, type Frustum, type PerspectiveCamera, type WebGLRenderer } from 'three';
import type { Vec3 } from '../../domain/geometry/vector';
import { BODY, type Posture } from '../../domain/sight/viewer';
import { frustumOf, type Lens } from '../lens';
import { createLightingUniforms, type Lighting } from '../venue/lighting';
import { rangeTo } from './crowd';
import { FINENESS, piecesOf, shadowOf, type Person } from './figure';
import { createFigureBatch } from './figure-batch';
import { createPrintSheet } from './prints';
import { createSpriteBatch, showsPenlight, spriteTrianglesAt } from './sprite-batch';
import { CELL, createSpriteSheet, sitterAt } from './sprite-sheet';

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
  { fineness: FINENESS.fine, headPx: 110, untilSpent: 0.25 },
  { fineness: FINENESS.good, headPx: 55, untilSpent: 0.42 },
  { fineness: FINENESS.middling, headPx: 28, untilSpent: 0.62 },
  { fineness: FINENESS.coarse, headPx: 22, untilSpent: 1 },
];

const finenessFor = (headPx: number, spent: number) =>
  MESHES.find((mesh) => headPx >= mesh.headPx && spent < mesh.untilSpent)?.fineness;

/** Beyond this, little of a spectator shows but the head. */
const WHOLE_BODY_M = 2;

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

  const batches = [figures, glass, sprites];
  const object = new Group().add(figures.mesh, glass.mesh, sprites.mesh);

  /** Fills the batches for one camera. */
  function compose(gathering: Gathering, lighting: Lighting, camera: PerspectiveCamera, lens: Lens) {
    lights.set(lighting);
    sheet.prepare(gathering.posture);

    const eye: Vec3 = camera.position.toArray();
    const pixelAt = (person: Person) => rangeTo(person, eye) / lens.focalPx;
    const budget = TRIANGLES.figures * Math.min(1, lens.widthPx / FULL_BUDGET_PX);
    const headPxOf = (person: Person) => BODY.headHeightM / pixelAt(person);
    const frustum = frustumOf(camera);
    batches.forEach((batch) => batch.clear());

    for (const ghost of within(frustum, gathering.ghosts))
      glass.add(ghost, piecesOf(ghost, FINENESS.middling));
    for (const actor of within(frustum, gathering.cast, CAST_REACH_M)) {
      figures.add(
        actor,
        piecesOf(actor, finenessFor(CAST_ATTENTION * headPxOf(actor), 0) ?? FINENESS.coarse),
      );
      glass.add(actor, shadowOf(actor));
    }

    const inView = within(frustum, gathering.spectators);
    const castTriangles = figures.triangleCount();
    let meshCount = 0;
    for (const person of inView) {
      const fineness = finenessFor(headPxOf(person), (figures.triangleCount() - castTriangles) / budget);
      if (!fineness) break;
      const body = rangeTo(person, eye) < WHOLE_BODY_M ? fineness : Math.min(fineness, FINENESS.middling);
      if (!figures.add(person, piecesOf(person, fineness, body))) break;
      meshCount++;
    }

    // Should the budget run out, the farthest penlights go first, and then the farthest people.
    let spare = TRIANGLES.sprites;
    const affords = (person: Person) => (spare -= spriteTrianglesAt(pixelAt(person))) >= 0;
    const drawn = inView.filter(affords);
    const isLit = drawn.map((person) => showsPenlight(person, pixelAt(person)) && affords(person));
    for (let rank = drawn.length - 1; rank >= 0; rank--) {
      const pixelM = pixelAt(drawn[rank]);
      if (rank >= meshCount) sprites.addPerson(drawn[rank], eye, pixelM);
      if (isLit[rank]) sprites.addPenlight(drawn[rank], eye, pixelM);
    }
    batches.forEach((batch) => batch.commit());
  }

  /** Has the driver finish these shaders while the app is still finding the venue. Nothing shows. */
  function warmUp() {
    sheet.prepare('seated');
    const outOfFrame = sitterAt(1, 9, 'seated');
    batches.forEach((batch) => batch.clear());
    for (const batch of [figures, glass]) batch.add(outOfFrame, piecesOf(outOfFrame, FINENESS.good));
    sprites.addPerson(outOfFrame, [0, 0, 0], 1);
    batches.forEach((batch) => batch.commit());
    renderer.setRenderTarget(null);
    renderer.render(object, new Camera());
    renderer.getContext().flush();
  }

  return { object, compose, warmUp };
}
