import { defineStrings } from '../define-strings';

export const entry = defineStrings({ en: {}, ja: {} });
