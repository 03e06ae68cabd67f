import type { Href } from 'expo-router';
import { isDefined, mapValues, pickBy } from 'remeda';
import { boolean, date, object, string, tuple, ValidationError } from 'yup';
import type { Vec2 } from '@/domain/geometry/vector';
import { numberIn, type NumberRange } from '@/domain/number-range';
import type { SeatPick } from '@/domain/seats/types';
import type { Optics } from '@/domain/sight/types';
import { HEIGHT_RANGE_CM, SOLE_RANGE_CM, type Viewer } from '@/domain/sight/viewer';
import type { StageSetup } from '@/domain/venue/stage-setup';

export const SEAT_PICKS = ['nearest', 'typical', 'farthest'] as const satisfies SeatPick[];
export const POWER_RANGE = { min: 1, max: 20 };
export const REAL_FOV_RANGE_DEG = { min: 2, max: 20 };

/** Wider than any venue. */
const PLAN_RANGE_M = { min: -300, max: 300 };
const PRICE_RANGE_YEN = { min: 0, max: Number.MAX_SAFE_INTEGER };

/** What a `/map` or `/view` link carries. Whatever is left out takes its default. */
export interface SeatLink {
  venueId: string;
  /** The app's own label for the seats, never pasted text: mails hold names and booking numbers. */
  seat?: string;
  layoutId?: string;
  setup?: StageSetup;
  /** Only what differs from Settings need be given. */
  viewer?: Partial<Viewer>;
  optics?: Optics;
  pick?: SeatPick;
  /** The time whose sun lights the view. */
  at?: Date | null;
  priceYen?: number | null;
}

export type LinkParams = Record<string, string | undefined>;

const flag = (on?: boolean) => (on ? '1' : undefined);
const point = (place?: Vec2 | null) => place?.map((metres) => Number(metres.toFixed(2))).join('_');

/** Has every key, so that setting these on a route also removes the ones that no longer apply. */
export function paramsOf({ setup, viewer, optics, ...link }: SeatLink): LinkParams {
  return {
    venue: link.venueId,
    seat: link.seat,
    layout: link.layoutId,
    pick: link.pick === 'typical' ? undefined : link.pick,
    magnification: optics?.power === 1 ? undefined : optics?.power.toString(),
    fov: optics?.realFovDeg?.toString(),
    selfHeight: viewer?.selfHeightCm?.toString(),
    frontHeight: viewer?.frontHeightCm?.toString(),
    posture: viewer?.posture,
    sole: viewer?.soleCm?.toString(),
    runway: flag(setup?.runway),
    centreStage: point(setup?.centreStage),
    backStage: point(setup?.backStage),
    trolley: flag(setup?.trolley),
    at: link.at?.toISOString(),
    price: link.priceYen?.toString(),
  };
}

export const seatHref = (pathname: '/map' | '/view', link: SeatLink): Href => ({
  pathname,
  params: pickBy(paramsOf(link), isDefined),
});

export const entryHref = (venueId: string): Href => ({ pathname: '/entry', params: { venue: venueId } });

const wholeNumberIn = (range: NumberRange) => numberIn(range).integer().optional();

const planPoint = tuple([numberIn(PLAN_RANGE_M), numberIn(PLAN_RANGE_M)])
  .transform((given: unknown) => (typeof given === 'string' ? given.split('_') : given))
  .nullable()
  .default(null);

const PARAMS = object({
  venue: string().required(),
  seat: string(),
  layout: string(),
  pick: string().oneOf(SEAT_PICKS),
  magnification: numberIn(POWER_RANGE).default(1),
  fov: numberIn(REAL_FOV_RANGE_DEG).nullable().default(null),
  selfHeight: wholeNumberIn(HEIGHT_RANGE_CM),
  frontHeight: wholeNumberIn(HEIGHT_RANGE_CM),
  posture: string().oneOf(['seated', 'standing'] as const),
  sole: wholeNumberIn(SOLE_RANGE_CM),
  runway: boolean().default(false),
  centreStage: planPoint,
  backStage: planPoint,
  trolley: boolean().default(false),
  at: date().min('2000-01-01').max('2100-01-01'),
  price: wholeNumberIn(PRICE_RANGE_YEN),
});

/** Equal for routes that carry the same link, whatever else is in their params and in whatever order. */
export const linkKeyOf = (params: Record<string, unknown>) =>
  JSON.stringify(mapValues(PARAMS.fields, (_, name) => params[name]));

/** Gives the link, or the name of a parameter that is missing or unusable. */
export function readLink(params: Record<string, unknown>): SeatLink | { badParam: string } {
  try {
    const given = PARAMS.validateSync(params, { stripUnknown: true });
    const { runway, centreStage, backStage, trolley, posture } = given;
    return {
      venueId: given.venue,
      seat: given.seat,
      layoutId: given.layout,
      pick: given.pick,
      optics: { power: given.magnification, realFovDeg: given.magnification === 1 ? null : given.fov },
      viewer: pickBy(
        { selfHeightCm: given.selfHeight, frontHeightCm: given.frontHeight, posture, soleCm: given.sole },
        isDefined,
      ),
      setup: { runway, centreStage, backStage, trolley },
      at: given.at,
      priceYen: given.price,
    };
  } catch (error) {
    if (error instanceof ValidationError) return { badParam: error.path ?? '' };
    throw error;
  }
}
