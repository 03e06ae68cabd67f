import { centroidOf, closestOnPath } from '../../domain/geometry/polygon';
import {
  at,
  facingFrom,
  forwardOf,
  move,
  onPlan,
  rightOf,
  toRadians,
  type Vec2,
  type Vec3,
} from '../../domain/geometry/vector';
import type { House } from '../../domain/venue/house';
import type { Stage } from '../../domain/venue/model';
import { TROLLEY_DECK_Y } from '../../domain/venue/stage-setup';
import type { Hex } from '../venue/colour';
import { STANCES, type GestureName, type StanceName } from './body';
import type { Look, Person } from './figure';
import type { Hairstyle } from './head';
import { coloursOf, SKINS, teamColourOf, WHITE } from './wardrobe';

function actor(
  spot: Vec2,
  floorY: number,
  facingDeg: number,
  stance: StanceName,
  look: Look,
  spotlit: boolean,
): Person {
  const crownM = STANCES[stance].crownY;
  return {
    floor: at(spot, floorY),
    facingRad: toRadians(facingDeg),
    crownM,
    stance,
    look,
    openness: 1,
    spotlit,
  };
}

function costume(hairstyle: Hairstyle, hair: Hex, top: Hex, gesture: GestureName): Look {
  const skirted = hairstyle !== 'short' && hairstyle !== 'mop';
  const skin = SKINS[skirted ? 3 : 0];
  const colours = coloursOf({ skin, hair, top, legs: skirted ? skin : WHITE, forearm: skirted ? skin : top });
  return {
    hairstyle,
    gesture,
    skirted,
    face: skirted ? 'singing' : 'shouting',
    shirt: 'braided',
    colours,
    glow: 0,
  };
}

/** A group in member colours, from the centre outward. */
const MEMBERS = [
  costume('mop', 0x4a2e22, 0xe02a44, 'singing'),
  costume('long', 0x2a1e1e, 0xff7fb8, 'waving'),
  costume('bob', 0x8a5a34, 0xffc93a, 'posing'),
  costume('mop', 0xd2ae72, 0x2f74f0, 'posing'),
  costume('short', 0x221c20, 0x24b57c, 'cheering'),
];
const ROAMERS = [
  costume('ponytail', 0x5a3826, 0xa070f5, 'waving'),
  costume('mop', 0x2a2024, 0xff8a34, 'waving'),
  costume('long', 0x74482c, 0x58cdf0, 'singing'),
  costume('short', 0x8a8a94, 0x2c2c44, 'singing'),
];
const MEMBER_GAP_M = 1.7;

/** The centre of the group stands at the target. Those away from the main stage turn to the viewer. */
function performersOf(house: House, stage: Stage, eye: Vec2): Person[] {
  const centre = onPlan(house.target);
  const facingEye = (spot: Vec2) => facingFrom(spot, eye);
  const facingDeg = stage.inTheRound ? facingEye(centre) : stage.facingDeg;
  const group = MEMBERS.map((look, index) => {
    const rank = Math.ceil(index / 2);
    const beside = move(centre, rightOf(facingDeg), (index % 2 ? rank : -rank) * MEMBER_GAP_M);
    return actor(
      move(beside, forwardOf(facingDeg), -0.6 * rank),
      stage.deckY,
      facingDeg,
      'astride',
      look,
      true,
    );
  });
  const roamer = (spot: Vec2, deckY: number, index: number) =>
    actor(spot, deckY, facingEye(spot), 'astride', ROAMERS[index], true);
  const roamers = house.platforms.map(({ outline, deckY }, index) =>
    roamer(centroidOf(outline), deckY, index + 1),
  );
  if (house.trolleyRoute.length > 0) {
    roamers.push({ ...roamer(closestOnPath(house.trolleyRoute, eye), TROLLEY_DECK_Y, 0), onTrolley: true });
  }
  return [...group, ...roamers];
}

const MOUND_Y = 0.25;
const PITCHER: Vec2 = [0, -18.3];
const FIELDERS: Vec2[] = [
  [18, -25],
  [9, -41],
  [-10, -41],
  [-19, -26],
  [-42, -79],
  [0, -96],
  [42, -79],
];
const BASE_UMPIRES: Vec2[] = [
  [25.5, -24],
  [3, -47],
  [-25.5, -24],
];

function playersOf(house: House): Person[] {
  const uniform = (top: Hex, trim: Hex, legs: Hex, gesture: GestureName, shirt: Look['shirt']): Look => ({
    hairstyle: 'cap',
    gesture,
    skirted: false,
    face: 'calm',
    shirt,
    colours: coloursOf({
      skin: SKINS[4],
      hair: 0x231d1e,
      top,
      legs,
      forearm: trim,
      hat: trim,
      shoe: 0x24242a,
      prop: 0xb98546,
    }),
    glow: 0,
  });
  const fielder = uniform(WHITE, teamColourOf(house, 'home'), WHITE, 'fielding', 'jerseyTens');
  const batter = uniform(teamColourOf(house, 'visitor'), 0x1c2238, 0xc4c8d0, 'batting', 'jersey');
  const umpire = uniform(0x8fb4dc, 0x1c2030, 0x5c606c, 'resting', 'plain');
  const facingHome = (spot: Vec2, stance: StanceName, look: Look, floorY = 0) =>
    actor(spot, floorY, facingFrom(spot, [0, 0]), stance, look, false);
  return [
    facingHome(PITCHER, 'astride', fielder, MOUND_Y),
    facingHome([0, 1.2], 'crouching', fielder),
    facingHome([-0.85, -0.1], 'braced', batter),
    facingHome([-0.2, 2], 'ready', umpire),
    ...FIELDERS.map((spot) => facingHome(spot, 'ready', fielder)),
    ...BASE_UMPIRES.map((spot) => facingHome(spot, 'standing', umpire)),
  ];
}

/** Whom the crowd has come to see. */
export const castOf = (house: House, eye: Vec3): Person[] =>
  house.layout.stage ? performersOf(house, house.layout.stage, onPlan(eye)) : playersOf(house);
