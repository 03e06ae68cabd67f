import { defineStrings } from '../define-strings';

export const scene = defineStrings({
  en: { label: '3D view from the seat. Drag or use the arrow keys to look around.' },
  ja: { label: '座席からの3Dビュー。ドラッグまたは矢印キーで見回せます。' },
});
