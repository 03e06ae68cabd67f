import { defineStrings } from '../define-strings';

export const venues = defineStrings({ en: {}, ja: {} });
