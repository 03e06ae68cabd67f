import { isOnFloor, type House } from '@/domain/venue/house';
import { clearanceOf } from './clearance';
import { addDeckBack } from './deck-backs';
import { addDeckEdges } from './deck-edges';
import { addDeckTop } from './decks';
import { glbOf } from './glb';
import { addGround } from './ground';
import { addHangers } from './hangers';
import { Parts } from './parts';
import { addRoof } from './roof';
import { addShell } from './shell';
import { addSolids } from './solids';
import { surroundingsOf } from './surroundings';

/** A layout's GLB, from the same blocks and prisms that the sightlines test. */
export function buildModel(house: House): Promise<Uint8Array> {
  const parts = new Parts(house);
  const works = { house, parts, layersAt: surroundingsOf(house), clearanceOver: clearanceOf(house) };
  for (const block of house.blocks) {
    if (isOnFloor(block)) continue;
    addDeckTop(parts, block);
    addDeckEdges(works, block);
    addDeckBack(works, block);
  }
  addSolids(parts, house);
  addHangers(works);
  addRoof(parts, house);
  addShell(parts.of('shell'), house);
  addGround(works);
  return glbOf(parts);
}
