import { defineStrings } from '../define-strings';

export const share = defineStrings({
  en: {
    title: 'Share image',
    send: 'Share',
    preview: 'The image to share: {{seat}}',
    areaOnly: 'Hide my row and number',
    areaOnlyHint: 'The map shows only the area, and figures are rounded.',
    captionWithNote: '{{caption}} ({{note}})',
    about: '~{{figure}}',
    magnification: 'Magnification',
    failed: 'Could not create image',
    downloaded: 'Image downloaded',
  },
  ja: {
    title: '画像をシェア',
    send: 'シェアする',
    preview: 'シェアする画像：{{seat}}',
    areaOnly: '列と番号を隠す',
    areaOnlyHint: 'マップはエリアだけを示し、数値はおおよその値にします。',
    captionWithNote: '{{caption}}（{{note}}）',
    about: '約{{figure}}',
    magnification: '倍率',
    failed: '画像を作成できませんでした',
    downloaded: '画像をダウンロードしました',
  },
});
