import { defineStrings } from '../define-strings';

export const flow = defineStrings({ en: {}, ja: {} });
