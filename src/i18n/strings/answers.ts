import { defineStrings } from '../define-strings';

export const answers = defineStrings({ en: {}, ja: {} });
