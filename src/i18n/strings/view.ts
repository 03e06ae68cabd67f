import { defineStrings } from '../define-strings';

export const view = defineStrings({ en: {}, ja: {} });
