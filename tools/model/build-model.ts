import { deckPrismOf } from '../../src/domain/venue/block';
import type { House } from '../../src/domain/venue/house';
import { rgbOf } from '../../src/scene/venue/shapes';
import { glbOf } from './glb';
import { Parts } from './parts';

export function buildModel(house: House): Promise<Uint8Array> {
  const parts = new Parts(house);
  for (const block of house.blocks)
    parts.of('deck').prism(deckPrismOf(block), { colour: [0.6, 0.6, 0.6], finish: 'concrete' });
  for (const { kind, colour, prisms } of house.solids) {
    for (const prism of prisms)
      parts.of(kind).prism(prism, { colour: rgbOf(colour), finish: kind === 'net' ? 'net' : 'plain' });
  }
  return glbOf(parts);
}
