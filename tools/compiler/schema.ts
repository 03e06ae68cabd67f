import { LAYOUT_TYPES, SOLID_KINDS } from '@/domain/venue/model';
import { mapValues } from 'remeda';
import {
  array,
  boolean,
  lazy,
  number,
  object,
  string,
  type InferType,
  type ISchema,
  type ObjectShape,
} from 'yup';

/** The shape of a venue's source file. docs/venues.md explains each key. */

const exact = <Shape extends ObjectShape>(shape: Shape) =>
  object(shape).exact('${path} has an unknown key: ${properties}');
const optional = <Shape extends ObjectShape>(shape: Shape) => exact(shape).optional().default(undefined);
const listOf = <Item>(item: ISchema<Item>) => array(item).default([]);
const tableOf = <Value>(value: ISchema<Value>) =>
  lazy((table?: Record<string, unknown>) =>
    object(mapValues(table ?? {}, () => value)).default(undefined),
  ) as unknown as ISchema<Record<string, Value> | undefined>;

const text = string().required();
const metres = number().required();
const colour = string().matches(/^#[0-9a-f]{6}$/i, "${path} must be a quoted colour such as '#1442d6'");
const choice = <Choice extends string>(...choices: Choice[]) => string<Choice>().oneOf(choices);
const axis = choice('right', 'left', 'ahead', 'back');

const placement = { flip: choice('x', 'y'), turn: number(), about: string(), shift: string() };

const band = {
  rows: string(),
  height: number(),
  rise: number().min(0),
  depth: number().min(0.6),
  walkway: number().min(0),
  thickness: number().positive(),
  knownTo: choice('seat', 'row', 'block'),
  layouts: string(),
  numbers: tableOf(text),
  omit: tableOf(text),
  skip: string(),
  // Each of the rest is a series, with a value for each bay.
  level: string(),
  side: string(),
  block: string(),
  zone: string(),
  gate: string(),
  aisle: string(),
  supporters: string(),
  colour: string(),
  firstRow: string(),
  lastRow: string(),
  first: string(),
  last: string(),
  seats: string(),
  align: string(),
  numbering: string(),
  mirror: string(),
  add: string(),
  seatWidth: string(),
  aisleWidth: string(),
  tag: string(),
};
const bands = array(exact(band));

const stand = exact({
  name: text,
  edge: text,
  back: string(),
  faces: string(),
  setback: number().default(0),
  ...band,
  bands,
  copies: listOf(exact({ ...placement, name: string(), ...band, bands })),
});

const floor = optional({
  level: text,
  front: text,
  bands: array(text).required(),
  rows: text,
  seats: text,
  seatWidth: number().default(0.5),
  depth: number().default(0.85),
  aisleWidth: number().default(1.2),
  walkway: number().default(1.8),
  numbering: choice('rightward', 'leftward').default('rightward'),
  numberedThrough: boolean().default(false),
  zone: string().default(''),
  gate: string().default(''),
  colour: colour.default('#3d4350'),
});

const stage = optional({
  front: text,
  faces: string(),
  width: metres,
  depth: metres,
  deck: metres,
  truss: metres,
  screenWidth: number().min(0),
  towers: string(),
  proscenium: boolean().default(false),
  extras: boolean().default(true),
});

const layout = exact({
  id: text.matches(/^[a-z0-9-]+$/),
  type: choice(...LAYOUT_TYPES).required(),
  name: string(),
  middle: string(),
  stage,
  floor,
  closeBeyond: number(),
  close: listOf(text),
});

const solid = exact({
  name: text,
  kind: choice(...SOLID_KINDS).required(),
  colour: colour.required(),
  along: string(),
  at: string(),
  outline: string(),
  shape: choice('box', 'round', 'vee', 'peak').default('box'),
  faces: string(),
  setback: number().default(0),
  width: number().positive().default(0.3),
  depth: number().positive().default(0.3),
  bottom: string().default('0'),
  top: text,
  main: boolean().default(false),
  layouts: string(),
  copies: listOf(exact(placement)),
});

const side = lazy((value) =>
  typeof value === 'string' ? text : exact({ words: text, rowSuffix: string(), numberPrefix: string() }),
);

export const venueSchema = exact({
  name: text,
  reading: text,
  aliases: listOf(text),
  city: text,
  kind: choice('baseball', 'concert').required(),
  dataVersion: number().integer().positive().required(),
  fingerprints: listOf(text),
  ticket: exact({
    rowWord: choice('列', '段').default('列'),
    block: string().default('{}ブロック | Block {}'),
    gate: string().default('{}ゲート | Gate {}'),
    example: text,
    renumbered: optional({ event: text, levels: text }),
  }),
  confidence: exact({
    numbering: choice('charted', 'estimated', 'partial').required(),
    heights: choice('measured', 'estimated').required(),
    asOf: text.matches(/^\d{4}-\d\d$/),
    note: text,
  }),
  published: exact({ seats: number().required(), layout: text, withFloor: boolean().default(false) }),
  site: optional({
    latitude: number().required(),
    longitude: number().required(),
    bearing: number().required(),
  }),
  axes: exact({ x: axis.default('right'), y: axis.default('ahead') }),
  middle: text,
  levels: tableOf(text),
  sides: tableOf(side),
  zones: tableOf(text),
  field: optional({
    fence: text,
    fenceHeight: text,
    fenceColour: colour.required(),
    poleHeight: number().default(20),
    poleColour: colour.default('#f2c718'),
    infield: choice('dirt', 'diamond', 'cutouts').required(),
    grass: colour.required(),
    dirt: colour.required(),
    homeDugout: choice('first', 'third').required(),
    teamColour: colour.required(),
  }),
  building: exact({
    rim: string(),
    wallTop: metres,
    wallColour: colour.required(),
    floorColour: colour.required(),
    seatColour: colour.required(),
    roof: optional({
      shape: choice('flat', 'dome', 'cone', 'gable', 'tent').required(),
      pattern: choice('quilt', 'triangles', 'rings', 'ribs', 'trusses', 'panels').required(),
      eave: metres,
      apex: metres,
      colour: colour.required(),
      lineColour: colour.required(),
      crown: optional({ share: number().required(), colour: colour.required() }),
      retractable: boolean().default(false),
    }),
  }),
  stands: array(stand).required().min(1),
  solids: listOf(solid),
  layouts: array(layout).required().min(1),
  anchors: listOf(exact({ level: text, side: string(), within: number().default(3), seats: tableOf(text) })),
  sources: array(text).required().min(1),
}).label('the file');

export type VenueSource = InferType<typeof venueSchema>;
export type StandSource = InferType<typeof stand>;
export type BandSource = NonNullable<InferType<typeof bands>>[number];
export type LayoutSource = InferType<typeof layout>;
export type FloorSource = NonNullable<InferType<typeof floor>>;
export type StageSource = NonNullable<InferType<typeof stage>>;
export type SolidSource = InferType<typeof solid>;
export type Placement = SolidSource['copies'][number];
