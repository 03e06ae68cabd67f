import type { Language } from '@/domain/venue/model';

/** Words a `YYYY-MM-DD` or `YYYY-MM` date as it stands, whatever the device's time zone. */
export const formatDay = (day: string, language: Language, parts: Intl.DateTimeFormatOptions) =>
  new Date(day).toLocaleDateString(language === 'ja' ? 'ja-JP' : 'en-GB', { ...parts, timeZone: 'UTC' });
