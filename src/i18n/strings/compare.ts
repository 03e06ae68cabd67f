import { defineStrings } from '../define-strings';

export const compare = defineStrings({ en: {}, ja: {} });
