import { prismOf, type Prism } from '@/domain/geometry/prism';
import { forwardOf, move, rightOf, type Vec2 } from '@/domain/geometry/vector';
import type { Solid, SolidKind, Stage } from '@/domain/venue/model';
import { stageOutlineOf } from '@/domain/venue/stage-setup';
import { entries } from 'remeda';
import { boxOf } from './prisms';
import type { StageSource } from './schema';
import { OPEN_DECK_SHARE } from './stage';

/** A typical touring set, scaled to the stage. Every show's real set differs. */

const COLOURS = {
  stage: '#1d1d24',
  backdrop: '#101018',
  wing: '#0e0e14',
  truss: '#8b909b',
  speaker: '#131316',
  screen: '#0b0b10',
  tower: '#34373e',
} satisfies Partial<Record<SolidKind, string>>;

type SetPieces = Partial<Record<keyof typeof COLOURS, Prism[]>>;
type Range = [from: number, to: number];

const TRUSS_M = 0.9;
const HANDS = [-1, 1];

/** A box by its place across the stage, back from the front edge, and above the floor. */
function boxOn(
  stage: Stage,
  acrossM: number,
  widthM: number,
  backM: Range,
  heights: Range,
  turnDeg = 0,
): Prism {
  const onAxis = move(stage.centre, forwardOf(stage.facingDeg), (stage.depthM - backM[0] - backM[1]) / 2);
  return boxOf({
    at: move(onAxis, rightOf(stage.facingDeg), acrossM),
    facingDeg: stage.facingDeg + turnDeg,
    widthM,
    depthM: backM[1] - backM[0],
    bottomY: heights[0],
    topY: heights[1],
  });
}

/** A backdrop between two wings, each with a screen on its face. A proscenium's wings are the hall's own wall. */
function endSetOf(stage: Stage, source: StageSource): SetPieces {
  const { widthM, depthM, deckY, trussY } = stage;
  const heightM = trussY - deckY;
  const openDepthM = OPEN_DECK_SHARE * depthM;
  const screenM = source.screenWidth ?? widthM / 5;
  const wingM = screenM + 1;
  const openingM = source.proscenium ? widthM : widthM - 2 * wingM;
  const wingFrontM = source.proscenium ? 0.4 : 0.55 * openDepthM;
  const screenBottomY = deckY + 0.35 * heightM;
  const screenHeights: Range = [screenBottomY, Math.min(trussY - 1.5, screenBottomY + screenM * 0.8)];
  const trussHeights: Range = [trussY - TRUSS_M, trussY];
  const eachSide = (acrossM: number, ...rest: [widthM: number, backM: Range, heights: Range]) =>
    HANDS.map((hand) => boxOn(stage, hand * acrossM, ...rest));
  const wingAcrossM = (openingM + wingM) / 2;
  return {
    backdrop: [boxOn(stage, 0, openingM, [openDepthM, openDepthM + 0.5], [deckY, trussY])],
    wing: eachSide(wingAcrossM, wingM, [wingFrontM, depthM], [source.proscenium ? 0 : deckY, trussY]),
    screen:
      screenM > 0
        ? eachSide(wingAcrossM, screenM, [wingFrontM - 0.35, wingFrontM - 0.05], screenHeights)
        : [],
    truss: [
      boxOn(stage, 0, widthM, [0.5, 0.5 + TRUSS_M], trussHeights),
      boxOn(stage, 0, openingM, [openDepthM / 2, openDepthM / 2 + TRUSS_M], trussHeights),
      ...eachSide((openingM - TRUSS_M) / 2, TRUSS_M, [0.5 + TRUSS_M, openDepthM], trussHeights),
    ],
    speaker: eachSide(openingM / 2 - 0.7, 1.2, [0.4, 1.3], [trussY - 0.4 * heightM, trussY - TRUSS_M]),
  };
}

/** A square of truss hung over the deck, with a screen on each side and speakers at the corners. */
function roundSetOf(stage: Stage, source: StageSource): SetPieces {
  const { centre, widthM, depthM, deckY, trussY } = stage;
  const sides = [0, 90, 180, 270].map((turnDeg) => {
    const [lengthM, reachM] = turnDeg % 180 === 0 ? [widthM, depthM / 2] : [depthM, widthM / 2];
    const facingDeg = stage.facingDeg + turnDeg;
    return { facingDeg, lengthM, at: move(centre, forwardOf(facingDeg), reachM - TRUSS_M / 2) };
  });
  const hungY = trussY - TRUSS_M;
  const dropM = 0.35 * (trussY - deckY);
  const screenM = source.screenWidth ?? 0.6 * Math.min(widthM, depthM);
  const screenBottomY = hungY - Math.min(dropM, screenM * 0.56);
  return {
    truss: sides.map((side) =>
      boxOf({ ...side, widthM: side.lengthM - TRUSS_M, depthM: TRUSS_M, bottomY: hungY, topY: trussY }),
    ),
    screen: sides
      .filter(() => screenM > 0)
      .map((side) => boxOf({ ...side, widthM: screenM, depthM: 0.3, bottomY: screenBottomY, topY: hungY })),
    speaker: sides.map(({ at, facingDeg, lengthM }) =>
      boxOf({
        at: move(at, rightOf(facingDeg), (lengthM - TRUSS_M) / 2),
        facingDeg: facingDeg - 45,
        widthM: 1.1,
        depthM: 0.8,
        bottomY: hungY - dropM,
        topY: hungY,
      }),
    ),
  };
}

export function stageSetOf(stage: Stage, source: StageSource, towers: Vec2[], layoutId: string): Solid[] {
  const facingDeg = stage.facingDeg;
  const pieces: SetPieces = {
    stage: [prismOf(stageOutlineOf(stage), 0, stage.deckY)],
    tower: towers.map((at) =>
      boxOf({ at, facingDeg, widthM: 2.5, depthM: 2.5, bottomY: 0, topY: 0.8 * stage.trussY }),
    ),
    ...(stage.inTheRound ? roundSetOf(stage, source) : endSetOf(stage, source)),
  };
  return entries(pieces)
    .filter(([, prisms]) => prisms.length > 0)
    .map(([kind, prisms]) => ({ kind, colour: COLOURS[kind], layoutIds: [layoutId], prisms }));
}
