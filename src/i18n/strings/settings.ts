import { defineStrings } from '../define-strings';

/** Each language is named in itself, so that it can be found from the other. */
const LANGUAGE_NAMES = { ja: '日本語', en: 'English' };

export const settings = defineStrings({
  en: {
    ...LANGUAGE_NAMES,
    heights: 'Default heights',
    posture: 'Default posture',
    auto: 'Auto',
    autoPosture: 'Auto is seated for baseball and standing for concerts.',
    language: 'Language',
    sharing: 'Shared images',
    about: 'About',
    privacy: 'Your seats and settings stay on this device. The app sends nothing anywhere.',
    units: 'Units',
    metres: 'Metres',
    dataVersion: 'Data version',
    data: '{{dataVersion}} ({{venues}} venues)',
    appVersion: 'App version',
  },
  ja: {
    ...LANGUAGE_NAMES,
    heights: '身長の初期値',
    posture: '姿勢の初期値',
    auto: '自動',
    autoPosture: '「自動」は、野球では座った状態、コンサートでは立った状態です。',
    language: '言語 / Language',
    sharing: 'シェアする画像',
    about: 'このアプリについて',
    privacy: '保存した座席と設定はこの端末だけに保存され、外部には送信されません。',
    units: '単位',
    metres: 'メートル',
    dataVersion: 'データのバージョン',
    data: '{{dataVersion}}（{{venues}}会場）',
    appVersion: 'アプリのバージョン',
  },
});
