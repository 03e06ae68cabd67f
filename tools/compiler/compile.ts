import type { Building, Renumbering, Side, Venue } from '@/domain/venue/model';
import { unique } from 'remeda';
import { parse, YAMLError } from 'yaml';
import { ValidationError } from 'yup';
import { addressFaultsOf } from './addresses';
import { missedAnchorsOf } from './anchors';
import { fault, within } from './fault';
import { frameOf } from './frame';
import { layoutOf } from './layouts';
import { bothLanguagesIn, termIn } from './notation/words';
import { simplified } from './outlines';
import { venueSchema, type VenueSource } from './schema';
import { solidOf, solidsOfField } from './solids';
import { blocksOfStand } from './stands';

const SILHOUETTE_TOLERANCE_M = 0.8;

function sourceIn(text: string): VenueSource {
  try {
    // The failsafe schema reads every value as text, so that a label such as 01 or 1e3 stays as written.
    return venueSchema.validateSync(parse(text, { schema: 'failsafe', merge: true }), { abortEarly: false });
  } catch (error) {
    if (error instanceof ValidationError) fault(error.errors.join('\n  '));
    if (error instanceof YAMLError) fault(error.message);
    throw error;
  }
}

const termsIn = (table: Record<string, string> = {}) =>
  Object.entries(table).map(([id, text]) => termIn(id, text));

const sidesOf = ({ sides = {} }: VenueSource): Side[] =>
  Object.entries(sides).map(([id, side]) => {
    const { words, ...marks } = typeof side === 'string' ? { words: side } : side;
    return { ...termIn(id, words), ...marks };
  });

function renumberingOf(table: { event: string; levels: string }, source: VenueSource): Renumbering {
  const levels = table.levels.split(/ +/);
  const unknown = levels.find((id) => !source.levels?.[id]);
  if (unknown) fault(`ticket.renumbered names the unknown level "${unknown}"`);
  return { event: termIn('event', table.event), levels };
}

function buildingOf({ wallTop, wallColour, floorColour, roof }: VenueSource['building']): Building {
  const walls = { wallTopY: wallTop, wallColour, floorColour };
  if (!roof) return { ...walls, roof: null };
  const { eave, apex, crown = null, ...look } = roof;
  return { ...walls, roof: { ...look, eaveY: eave, apexY: apex, crown } };
}

/** To the millimetre. The nudge keeps exact halves from rounding by the last bit of a sine. */
const rounded = (venue: Venue): Venue =>
  JSON.parse(
    JSON.stringify(venue, (key, value) => {
      if (typeof value !== 'number') return value;
      return Number.isFinite(value)
        ? Math.round(value * 1000 + 0.001) / 1000
        : fault(`${key} cannot be computed`);
    }),
  );

function venueOf(id: string, source: VenueSource): Venue {
  const { field, site, ticket, confidence, published, building } = source;
  const frame = frameOf(source);
  const solids = source.solids.map((solid) => solidOf(solid, frame));
  const fabric = {
    venueId: id,
    frame,
    stands: source.stands.flatMap((stand) => blocksOfStand(stand, id, source, frame)),
    fence: frame.path(field?.fence ?? ''),
    rimPoints: frame.path(building.rim ?? ''),
    mainScreens: solids.filter((_, index) => source.solids[index].main),
  };
  const settings = source.layouts.map((layout) =>
    within(`layout ${layout.id}`, () => layoutOf(layout, fabric)),
  );
  const layouts = settings.map(({ layout }) => layout);
  const name = bothLanguagesIn(source.name);

  const venue = rounded({
    id,
    name: name.ja,
    reading: source.reading,
    nameEn: name.en,
    aliases: source.aliases,
    city: bothLanguagesIn(source.city),
    kind: source.kind,
    layoutTypes: unique(layouts.map(({ type }) => type)),
    seatScheme: source.kind === 'baseball' ? 'baseballBlockRowNum' : 'floorBlockRowNum',
    dataVersion: source.dataVersion,
    silhouette: {
      rim: simplified(layouts[0].rim, SILHOUETTE_TOLERANCE_M),
      floor: simplified(layouts[0].floor, SILHOUETTE_TOLERANCE_M),
      colour: building.seatColour,
    },
    ticket: {
      rowWord: ticket.rowWord,
      blockFormat: bothLanguagesIn(ticket.block),
      gateFormat: bothLanguagesIn(ticket.gate),
      example: ticket.example,
      ...(ticket.renumbered && { renumbered: renumberingOf(ticket.renumbered, source) }),
    },
    levels: termsIn(source.levels),
    sides: sidesOf(source),
    zones: termsIn(source.zones),
    confidence: { ...confidence, note: bothLanguagesIn(confidence.note) },
    published: { seats: published.seats, layoutId: published.layout, withFloor: published.withFloor },
    site: site
      ? { latitudeDeg: site.latitude, longitudeDeg: site.longitude, bearingDeg: site.bearing }
      : null,
    field: field
      ? {
          fence: fabric.fence,
          infield: field.infield,
          grassColour: field.grass,
          dirtColour: field.dirt,
          homeDugout: field.homeDugout,
          teamColour: field.teamColour,
        }
      : null,
    building: buildingOf(building),
    layouts,
    blocks: [...fabric.stands.map(({ block }) => block), ...settings.flatMap(({ blocks }) => blocks)],
    solids: [
      ...(field ? within('field', () => solidsOfField(field, frame)) : []),
      ...solids,
      ...settings.flatMap((setting) => setting.solids),
    ],
  });
  const faults = [...addressFaultsOf(venue), ...missedAnchorsOf(source, venue.blocks, frame)];
  return faults.length > 0 ? fault(faults.join('\n  ')) : venue;
}

/** Throws a `SourceFault` that names the venue and the place in its source. */
export const compileVenue = (id: string, text: string) => within(id, () => venueOf(id, sourceIn(text)));

/** The fingerprint of the venue's blocks at each of its data versions, oldest first. */
export const fingerprintsIn = (text: string) => sourceIn(text).fingerprints;
