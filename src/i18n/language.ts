import { useTranslation } from 'react-i18next';
import type { Language, VenueSummary } from '@/domain/venue/model';

/** The first of the device's preferred languages that the app speaks, or else English. */
export const languageOf = (locales: readonly { languageCode: string | null }[]): Language =>
  locales.map(({ languageCode }) => languageCode).find((code) => code === 'ja' || code === 'en') ?? 'en';

/** The language on screen. The domain's `Words` are indexed by it. */
export const useLanguage = (): Language => (useTranslation().i18n.language === 'ja' ? 'ja' : 'en');

export const venueNameOf = (venue: Pick<VenueSummary, 'name' | 'nameEn'>, language: Language) =>
  language === 'ja' ? venue.name : venue.nameEn;
