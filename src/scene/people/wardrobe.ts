import type { House } from '../../domain/venue/house';
import type { Block } from '../../domain/venue/model';
import { hexOf, type Hex } from '../venue/colour';
import { showAt } from '../venue/shows';
import type { Look } from './figure';
import type { Hairstyle } from './head';
import type { Print } from './prints';

export const SKINS = [0xf4d2b8, 0xefc8aa, 0xe8bc9a, 0xf6dac4, 0xdcab86, 0xefc8aa, 0xc99670];
const HAIRS = [
  0x231d1e, 0x231d1e, 0x2b2220, 0x2b2220, 0x1e1c22, 0x382822, 0x382822, 0x4c3226, 0x4c3226, 0x68432c,
  0x7e5636,
];
const GAME_HAIRS = [...HAIRS, 0x77757a];
const CONCERT_HAIRS = [...HAIRS, 0xb8925e, 0x6e3436];
const TOPS = [
  0xf3f1ec, 0xf3f1ec, 0xe8dfcf, 0x2a2b32, 0x2a2b32, 0x2c3a5c, 0x9a9ea8, 0x5a6070, 0xc8b394, 0x6f7d5e,
  0xa8c2dc, 0xe6bcc4, 0x8c3c44, 0x54759e, 0xc3b6dc,
];
const TROUSERS = [0x24262e, 0x2f3e5c, 0x4e6588, 0xb4a488, 0x44464e];
const PENLIGHTS = [
  0xff4fa3, 0xff4fa3, 0x4f9dff, 0x4f9dff, 0x62e6ff, 0xb47aff, 0xffffff, 0xffd84a, 0x5cf59a, 0xff5548,
];
const VISITOR_COLOUR = 0x3a4a78;
export const WHITE = 0xf5f4f0;

const MENS_HAIR: Hairstyle[] = ['short', 'short', 'mop'];
const WOMENS_HAIR: Hairstyle[] = ['bob', 'bob', 'long', 'long', 'ponytail', 'bun'];
const SHIRTS: Print[] = ['plain', 'plain', 'plain', 'plain', 'striped', 'hooded'];
const JERSEYS: Print[] = ['jersey', 'jerseyTens', 'pinstripes', 'plain'];

export const teamColourOf = ({ venue }: House, team: 'home' | 'visitor'): Hex =>
  team === 'home' && venue.field ? hexOf(venue.field.teamColour) : VISITOR_COLOUR;

type Outfit = Pick<Look['colours'], 'skin' | 'hair' | 'top' | 'legs'> & Partial<Look['colours']>;

export const coloursOf = (outfit: Outfit): Look['colours'] => ({
  sleeve: outfit.top,
  forearm: outfit.top,
  skirt: outfit.top,
  hat: outfit.top,
  shoe: WHITE,
  prop: 0x24242a,
  shadow: 0x000000,
  ...outfit,
});

/** Someone in a Japanese crowd: mostly women with penlights at a concert, team shirts and caps at a game. */
export function spectatorLookOf(house: House, supporters: Block['supporters'], random: () => number): Look {
  const pick = <Item>(items: readonly Item[]) => items[Math.floor(random() * items.length)];
  const isGame = house.layout.type === 'baseball';
  const isWoman = random() < (isGame ? 0.42 : 0.72);
  const inTeamShirt = isGame && random() < (supporters ? 0.72 : 0.4);
  const teamColour = teamColourOf(house, supporters ?? 'home');
  const skin = pick(SKINS);
  const top = inTeamShirt ? pick([teamColour, teamColour, teamColour, WHITE, WHITE]) : pick(TOPS);
  return {
    hairstyle: inTeamShirt && random() < 0.4 ? 'cap' : pick(isWoman ? WOMENS_HAIR : MENS_HAIR),
    gesture: !isGame && random() < 0.55 ? 'penlight' : pick(['resting', 'resting', 'clapping']),
    skirted: false,
    face: isWoman ? pick(['smiling', 'smiling', 'singing']) : pick(['calm', 'calm', 'shouting']),
    shirt: pick(inTeamShirt ? JERSEYS : SHIRTS),
    colours: coloursOf({
      skin,
      top,
      hair: pick(isGame ? GAME_HAIRS : CONCERT_HAIRS),
      forearm: pick([top, skin]),
      legs: pick(TROUSERS),
      hat: pick([teamColour, 0x24283a]),
      shoe: pick([WHITE, 0x24242a]),
    }),
    glow: random() < 0.65 ? hexOf(pick(showAt(house.venue).lights)) : pick(PENLIGHTS),
  };
}
