import type { Venue } from '@/domain/venue/model';
import { LIST_FILE, venueFileOf } from '@/storage/venue-tables';
import { readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';

/** The venues that `npm run assets` compiled, as plain data: `node --jitless` cannot run SQLite's WebAssembly. */

const venues = new Map<string, Venue>();

export const venueIds = () =>
  readdirSync('venues')
    .filter((file) => file.endsWith('.yaml'))
    .map((file) => basename(file, '.yaml'))
    .sort();

export const sourcePathOf = (id: string) => `venues/${id}.yaml`;
export const compiledPathOf = (id: string) => `generated/venues/${id}.json`;

export function compiledVenue(id: string): Venue {
  const venue: Venue = venues.get(id) ?? JSON.parse(readFileSync(compiledPathOf(id), 'utf8'));
  venues.set(id, venue);
  return venue;
}

/** Paths under `generated/`. */
export const databaseFiles = () => [LIST_FILE, ...venueIds().map(venueFileOf)];

/** Paths under `generated/models/`. */
export const modelFiles = () =>
  venueIds().flatMap((id) => compiledVenue(id).layouts.map(({ modelAsset }) => modelAsset));

export const bundledPaths = () => [
  ...databaseFiles().map((file) => `generated/${file}`),
  ...modelFiles().map((file) => `generated/models/${file}`),
];
