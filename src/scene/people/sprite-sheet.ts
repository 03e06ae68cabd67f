import { LinearMipmapNearestFilter, OrthographicCamera, WebGLRenderTarget, type WebGLRenderer } from 'three';
import type { Posture } from '../../domain/sight/viewer';
import { STANCES } from './body';
import { FINENESS, piecesOf, type Look, type Person } from './figure';
import type { FigureBatch } from './figure-batch';
import type { Hairstyle } from './head';
import { coloursOf } from './wardrobe';

const TURNS = 8;
const HAIRSTYLES: Hairstyle[] = ['short', 'bob', 'long', 'cap'];
const ROW_OF: Record<Hairstyle, number> = { short: 0, mop: 0, ponytail: 0, bun: 0, bob: 1, long: 2, cap: 3 };
const GESTURES = ['resting', 'penlight'] as const;

/** A cell holds one figure, with its crown `headroomM` below the top. */
export const CELL = {
  columns: TURNS * GESTURES.length,
  rows: HAIRSTYLES.length,
  widthM: 0.64,
  heightM: 1.8,
  headroomM: 0.03,
};
const CELL_PX = { width: 64, height: 192 };

/** Red stands for skin, green for hair and blue for clothes, so that a sprite can be dyed as anyone. */
const CHANNELS = coloursOf({
  skin: 0xff0000,
  hair: 0x00ff00,
  top: 0x0000ff,
  legs: 0x00c018,
  shoe: 0x00ff00,
  prop: 0x00ff00,
});

/** The column that shows this look turned so far from facing the viewer. */
export const columnOf = (look: Look, turnRad: number) =>
  (Math.round((turnRad * TURNS) / (2 * Math.PI)) & (TURNS - 1)) + (look.gesture === 'penlight' ? TURNS : 0);

export const rowOf = (look: Look) => ROW_OF[look.hairstyle];

export function sitterAt(row: number, column: number, stance: Posture): Person {
  const crownM = STANCES[stance].crownY;
  const [hairstyle, gesture] = [HAIRSTYLES[row], GESTURES[Math.floor(column / TURNS)]];
  return {
    floor: [(column + 0.5) * CELL.widthM, (row + 1) * CELL.heightM - CELL.headroomM - crownM, 0],
    facingRad: (2 * Math.PI * column) / TURNS,
    look: { hairstyle, gesture, skirted: false, face: 'calm', shirt: 'plain', colours: CHANNELS, glow: 0 },
    crownM,
    stance,
    openness: 1,
    spotlit: true,
  };
}

/** Pictures of the near crowd's own figures, so that nobody changes on becoming a sprite. */
export function createSpriteSheet(renderer: WebGLRenderer, figures: FigureBatch) {
  const target = new WebGLRenderTarget(CELL.columns * CELL_PX.width, CELL.rows * CELL_PX.height, {
    generateMipmaps: true,
    minFilter: LinearMipmapNearestFilter,
  });
  const camera = new OrthographicCamera(0, CELL.columns * CELL.widthM, CELL.rows * CELL.heightM, 0, 99, 101);
  camera.position.z = 100;

  let drawn: Posture | null = null;
  renderer.domElement.addEventListener('webglcontextrestored', () => (drawn = null));

  function prepare(stance: Posture) {
    if (drawn === stance) return;
    drawn = stance;
    renderer.setRenderTarget(target);
    renderer.setClearAlpha(0);
    renderer.clear();
    figures.ink.value = 0;
    for (let row = 0; row < CELL.rows; row++) {
      figures.clear();
      for (let column = 0; column < CELL.columns; column++) {
        const sitter = sitterAt(row, column, stance);
        figures.add(sitter, piecesOf(sitter, FINENESS.middling));
      }
      figures.commit();
      renderer.render(figures.mesh, camera);
    }
    figures.ink.value = 1;
  }

  return { texture: target.texture, prepare };
}
