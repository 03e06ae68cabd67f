import { defineStrings } from '../define-strings';

export const share = defineStrings({ en: {}, ja: {} });
