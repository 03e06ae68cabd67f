const MINUTE_MS = 60_000;
export const MINUTES_A_DAY = 24 * 60;

/** Japan keeps one zone and no summer time. */
const JAPAN_OFFSET_MS = 9 * 60 * MINUTE_MS;

/** The date in Japan at that instant, as `YYYY-MM-DD`. */
export const japanDayOf = (date: Date) =>
  new Date(date.getTime() + JAPAN_OFFSET_MS).toISOString().slice(0, 10);

/** The instant that many minutes after midnight in Japan. */
export const japanInstantOf = (day: string, minute: number) =>
  new Date(Date.parse(`${day}T00:00:00Z`) - JAPAN_OFFSET_MS + minute * MINUTE_MS);
