import { defineStrings } from '../define-strings';

export const venues = defineStrings({
  en: {
    search: 'Search venues',
    clearSearch: 'Clear the search',
    last: 'Last venue',
    named: 'Named in the text',
    alsoConcerts: 'also concerts',
    gotIt: 'Got it',
    noMatch: { title: 'No venues match', message: 'Try part of the name, its reading or a nickname.' },
    whichVenue: 'Which venue is this seat at?',
    discard: 'Discard the text',
    box: {
      title: 'Paste or type the seat',
      hint: 'Nothing could be read from the clipboard. Paste the text from your ticket or a listing here.',
      next: 'Continue',
    },
  },
  ja: {
    search: '会場を検索',
    clearSearch: '検索をクリア',
    last: '前回の会場',
    named: 'テキストにある会場',
    alsoConcerts: 'コンサートにも対応',
    gotIt: '確認しました',
    noMatch: { title: '会場が見つかりません', message: '名前の一部や読みがな、愛称でも探せます。' },
    whichVenue: 'どの会場の座席ですか？',
    discard: 'テキストを破棄',
    box: {
      title: '座席を貼り付け・入力',
      hint: 'クリップボードから読み取れませんでした。チケットや出品ページの文字をここに貼り付けてください。',
      next: '次へ',
    },
  },
});
