import { defineStrings } from '../define-strings';

export const map = defineStrings({ en: {}, ja: {} });
