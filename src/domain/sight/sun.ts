import { getPosition } from 'suncalc';
import { prismOf } from '../geometry/prism';
import { raised, toRadians, type Vec2, type Vec3 } from '../geometry/vector';
import { floorAt, type Place } from '../venue/block';
import type { House } from '../venue/house';
import { isOpaque, type MassKind } from '../venue/masses';
import type { Site } from '../venue/model';
import { ceilingOf } from '../venue/roof';
import { hullOfPrism, rayOutOfWalls } from './hull';
import { japanInstantOf, MINUTES_A_DAY } from './japan-time';
import { wallTopOf } from './outer-wall';
import { perLayout } from './per-layout';
import { firstHit } from './structure';
import type { SunSpell, SunState } from './types';

/** Sun and rain are judged at a seated adult's face. */
const FACE_HEIGHT_M = 1.2;

/** The sun is in the eyes within 50° of a level gaze toward the target. */
const GLARE_COSINE = Math.cos(toRadians(50));

const SPELL_STEP_MINUTES = 10;
const UP: Vec3 = [0, 1, 0];

/** The unit vector toward a compass bearing and a height in the sky. */
export function skyDirectionOf(site: Site, bearingDeg: number, altitudeDeg: number): Vec3 {
  const turn = toRadians(bearingDeg - site.bearingDeg);
  const rise = toRadians(altitudeDeg);
  return [Math.sin(turn) * Math.cos(rise), Math.sin(rise), -Math.cos(turn) * Math.cos(rise)];
}

/** Its y is negative while the sun is down. */
export function sunDirectionAt(site: Site, at: Date): Vec3 {
  const { azimuth, altitude } = getPosition(at, site.latitudeDeg, site.longitudeDeg);
  return skyDirectionOf(site, azimuth, altitude);
}

const faceAt = (place: Place) => raised(floorAt(place), FACE_HEIGHT_M);

const keepsRainOff = (kind: MassKind) =>
  kind === 'deck' || kind === 'canopy' || kind === 'suites' || kind === 'building';

/** Whether rain that falls straight down misses this seat. */
export const isCovered = (house: House, place: Place) =>
  house.venue.building.roof !== null || firstHit(house, faceAt(place), UP, Infinity, keepsRainOff) !== null;

const shellOf = perLayout((house) => {
  const { rim } = house.layout;
  const { wallTopY, roof } = house.venue.building;
  return {
    walls: hullOfPrism(prismOf(rim, 0, wallTopY)),
    wallTopAt: wallTopOf(house),
    ceiling: roof && ceilingOf(roof, rim),
  };
});

/** Sunlight comes in over the wall round the rim or through its windows, and under the edge of any roof. */
function passesShell(house: House, face: Vec3, sun: Vec3): boolean {
  const { walls, wallTopAt, ceiling } = shellOf(house);
  if (!ceiling && face[1] >= walls.maxY) return true;
  const travel = rayOutOfWalls(walls, face, sun);
  const y = face[1] + sun[1] * travel;
  const exit: Vec2 = [face[0] + sun[0] * travel, face[2] + sun[2] * travel];
  return y >= wallTopAt(exit) && (!ceiling || y < ceiling(exit));
}

export function sunStateUnder(house: House, place: Place, sun: Vec3): SunState {
  if (sun[1] <= 0) return 'dark';
  const face = faceAt(place);
  if (!passesShell(house, face, sun) || firstHit(house, face, sun, Infinity, isOpaque)) return 'shade';
  const x = house.target[0] - face[0];
  const z = house.target[2] - face[2];
  return (x * sun[0] + z * sun[2]) / Math.hypot(x, z) > GLARE_COSINE ? 'facing' : 'sun';
}

/** Always `shade` where daylight never reaches the seats. */
export function sunStateAt(house: House, place: Place, at: Date): SunState {
  const { site } = house.venue;
  return site ? sunStateUnder(house, place, sunDirectionAt(site, at)) : 'shade';
}

/** The whole of a day in Japan (`YYYY-MM-DD`), from midnight to midnight, to the nearest ten minutes. */
export function sunSpellsOf(house: House, place: Place, day: string): SunSpell[] {
  const spells: SunSpell[] = [];
  for (let fromMinute = 0; fromMinute < MINUTES_A_DAY; fromMinute += SPELL_STEP_MINUTES) {
    const toMinute = fromMinute + SPELL_STEP_MINUTES;
    const state = sunStateAt(house, place, japanInstantOf(day, (fromMinute + toMinute) / 2));
    const last = spells.at(-1);
    if (last?.state === state) last.toMinute = toMinute;
    else spells.push({ state, fromMinute, toMinute });
  }
  return spells;
}
