import { TROLLEY_DECK_Y, TROLLEY_WIDTH_M } from '../../domain/venue/stage-setup';
import { STANCES, type StanceName } from './body';
import { ellipsoid, limb, wrap, type Material, type Piece } from './piece';

const RAIL_M = 0.95;
const POSTS = 8;

/** A round cart: a railed deck on a column, with heights from its rider's crown. */
export function trolleyUnder(stance: StanceName): Piece[] {
  const deckY = -STANCES[stance].crownY;
  const groundY = deckY - TROLLEY_DECK_Y;
  const baseM = TROLLEY_WIDTH_M / 2;
  const deckM = 0.75 * baseM;
  const band = (material: Material, [topM, topY]: number[], [bottomM, bottomY]: number[]) =>
    wrap({ material }, [24, 1], (turn, along) => {
      const radiusM = topM + (bottomM - topM) * along;
      return [radiusM * Math.sin(turn), topY + (bottomY - topY) * along, radiusM * Math.cos(turn)];
    });
  const posts = Array.from({ length: POSTS }, (_, post) => {
    const turn = (2 * Math.PI * (post + 0.5)) / POSTS;
    const [x, z] = [deckM * Math.sin(turn), deckM * Math.cos(turn)];
    return limb(
      { material: 'shoe' },
      [
        [x, deckY + RAIL_M, z],
        [x, deckY, z],
      ],
      [0.015, 0.015],
      0.5,
    );
  });
  const rail = wrap({ material: 'shoe' }, [24, 6], (turn, along) => {
    const radiusM = deckM + 0.02 * Math.sin(2 * Math.PI * along);
    return [
      radiusM * Math.sin(turn),
      deckY + RAIL_M + 0.02 * Math.cos(2 * Math.PI * along),
      radiusM * Math.cos(turn),
    ];
  });
  return [
    ...posts,
    rail,
    band('prop', [0, deckY], [deckM, deckY]),
    band('top', [deckM, deckY], [deckM, deckY - 0.35]),
    band('prop', [deckM, deckY - 0.35], [0.4, deckY - 0.5]),
    band('prop', [0.4, deckY - 0.5], [0.4, groundY + 0.7]),
    band('prop', [0.4, groundY + 0.7], [baseM, groundY + 0.6]),
    band('top', [baseM, groundY + 0.6], [baseM, groundY]),
  ];
}

/** Drawn as glass, the discs add up to a shadow that is darkest under the feet. */
export const shadowUnder = (crownY: number): Piece[] =>
  [0.55, 0.38].map((radiusM, layer) =>
    ellipsoid(
      { material: 'shadow' },
      [0, 0.025 * (layer + 1) - crownY, 0],
      [radiusM, 0.002, 0.7 * radiusM],
      1.2,
    ),
  );
