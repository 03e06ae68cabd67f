import { defineStrings } from '../define-strings';

export const flow = defineStrings({
  en: {
    pick: { label: 'Seat within the range', nearest: 'Nearest', typical: 'Typical', farthest: 'Farthest' },
    layout: 'Layout',
    variant: 'Stage layout',
    variantIs: 'Stage layout: {{name}}',
    to: { plate: 'to home plate', stage: 'to the stage' },
    absent: 'This seat is not there in the “{{layout}}” layout. Switch back to see it.',
    cleared: 'This stage set-up takes this seat’s place.',
    restricted: 'Restricted view: this block is usually closed in this layout.',
    badLink: {
      title: 'This link cannot be opened',
      param: 'Its “{{name}}” is missing or not valid.',
      venue: 'Its venue is not in this version of the app.',
      layout: 'This venue has no such layout.',
      enterSeat: 'Check the seat',
    },
  },
  ja: {
    pick: { label: '範囲内のどの席か', nearest: '最も近い', typical: '真ん中', farthest: '最も遠い' },
    layout: 'レイアウト',
    variant: 'ステージ配置',
    variantIs: 'ステージ配置：{{name}}',
    to: { plate: 'ホームまで', stage: 'ステージまで' },
    absent: 'この席は「{{layout}}」のレイアウトにはありません。元に戻すと表示されます。',
    cleared: 'このステージ構成では、この席はなくなります。',
    restricted: '見切れ席です。このレイアウトでは通常は販売されません。',
    badLink: {
      title: 'このリンクは開けません',
      param: '「{{name}}」の指定がないか、正しくありません。',
      venue: 'このバージョンには収録されていない会場です。',
      layout: 'この会場にはないレイアウトです。',
      enterSeat: '座席を確認する',
    },
  },
});
