import { boolean, mixed, number, object, string, type ObjectSchema } from 'yup';
import type { Optics } from '../sight/types';
import { DEFAULT_HEIGHTS, HEIGHT_RANGE_CM, type PostureSetting } from '../sight/viewer';
import type { Language } from '../venue/model';

type LanguageSetting = Language | 'auto';

export interface Settings {
  selfHeightCm: number;
  frontHeightCm: number;
  posture: PostureSetting;
  language: LanguageSetting;
  disclaimerSeen: boolean;
  lastVenueId: string | null;
  /** Shared images leave out the row and number, and coarsen the pin. */
  shareAreaOnly: boolean;
  /** The user's own pair. */
  binoculars: Optics | null;
}

export const POSTURE_SETTINGS: PostureSetting[] = ['auto', 'seated', 'standing'];
export const LANGUAGE_SETTINGS: LanguageSetting[] = ['auto', 'ja', 'en'];

export const DEFAULT_SETTINGS: Settings = {
  ...DEFAULT_HEIGHTS,
  posture: 'auto',
  language: 'auto',
  disclaimerSeen: false,
  lastVenueId: null,
  shareAreaOnly: false,
  binoculars: null,
};

export const heightSchema = number().integer().min(HEIGHT_RANGE_CM.min).max(HEIGHT_RANGE_CM.max).required();

export const settingsSchema: ObjectSchema<Settings> = object({
  selfHeightCm: heightSchema,
  frontHeightCm: heightSchema,
  posture: mixed<PostureSetting>().oneOf(POSTURE_SETTINGS).required(),
  language: mixed<LanguageSetting>().oneOf(LANGUAGE_SETTINGS).required(),
  disclaimerSeen: boolean().required(),
  lastVenueId: string().nullable().defined(),
  shareAreaOnly: boolean().required(),
  binoculars: object({
    power: number().min(1).required(),
    realFovDeg: number().positive().nullable().defined(),
  })
    .nullable()
    .defined(),
}).strict();
