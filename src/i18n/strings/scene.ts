import { defineStrings } from '../define-strings';

export const scene = defineStrings({
  en: { region: '3D view', label: '3D view from the seat. Drag or use the arrow keys to look around.' },
  ja: { region: '3Dビュー', label: '座席からの3Dビュー。ドラッグまたは矢印キーで見回せます。' },
});
