import type { Venue } from '@/domain/venue/model';
import { existsSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { sourcePathOf } from '../compiled-venues';
import { compileVenue } from './compile';
import { fault } from './fault';

export const compileVenueFile = (path: string) =>
  compileVenue(basename(path, '.yaml'), readFileSync(path, 'utf8'));

/** A command's venue: an id, or the path of a draft that is not yet in `venues/`. */
export function venueFromArgument(argument: string) {
  const path = argument.endsWith('.yaml') ? argument : sourcePathOf(argument);
  return existsSync(path) ? compileVenueFile(path) : fault(`There is no venue file ${path}`);
}

/** A command's layout: the usual one unless it names another. */
export const layoutFromArgument = ({ id, layouts }: Venue, layoutId = layouts[0].id) =>
  layouts.find((layout) => layout.id === layoutId) ??
  fault(`The layouts of ${id} are: ${layouts.map((layout) => layout.id).join(', ')}`);
