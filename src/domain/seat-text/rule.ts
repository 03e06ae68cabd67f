/** Stands where something was taken out, so that its neighbours are not read as one phrase. */
export const GAP = ' … ';

export type Rewrite = [pattern: RegExp, replacement: string | ((...groups: string[]) => string)];

export const SMALL_RANGE = '\\d{1,2}(?: ?[~,、・.-] ?\\d{1,2})?';

export const pattern = (source: string) => new RegExp(source, 'g');
