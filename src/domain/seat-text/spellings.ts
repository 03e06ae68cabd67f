import { fold } from './fold';

/** A spelling as the lexicon files it. Spaces are optional in every word of a venue. */
export const spellingKeyOf = (spelling: string) => fold(spelling).replace(/ /g, '');

/** What the tokeniser reads as a value unaided: 12, K, B31, 321A. */
export const isCode = (label: string) => /^(?:[A-Z]{1,3}|[A-Z]-)?\d+[A-Z]?$|^[A-Z]{1,3}$/.test(label);

const group = (spellings: string) => spellings.split('|').map(spellingKeyOf);

export const FIRST_BASE = group(
  '1塁側|1塁|ファースト側|1B|1B side|1st base|1st base side|first base|first-base|first-base side|first base side',
);
export const THIRD_BASE = group(
  '3塁側|3塁|サード側|3B|3B side|3rd base|3rd base side|third base|third-base|third-base side|third base side',
);
export const RIGHT_FIELD = group('ライト|ライト側|右翼|right field|right-field|right outfield|right stand');
export const LEFT_FIELD = group('レフト|レフト側|左翼|left field|left-field|left outfield|left stand');
export const INFIELD = group('内野|内野席|infield');
export const OUTFIELD = group('外野|外野席|outfield');
export const ARENA = group('アリーナ|アリーナ席|ありーな|arena|arena floor');
export const STAND = group('スタンド|スタンド席|stand|stands');

/** Labels use it for the blocks that lie between two sides. */
export const CENTRE_LINE = { ja: '中心線上', en: 'Centre line' };

export const isBaseWord = (key: string) => FIRST_BASE.includes(key) || THIRD_BASE.includes(key);

/** A term that has one spelling of a group has them all. */
const SYNONYMS = [
  FIRST_BASE,
  THIRD_BASE,
  RIGHT_FIELD,
  LEFT_FIELD,
  INFIELD,
  OUTFIELD,
  ARENA,
  STAND,
  ...[
    '北|north',
    '南|south',
    '東|east',
    '西|west',
    '北東|north-east|northeast',
    '北西|north-west|northwest',
    '南東|south-east|southeast',
    '南西|south-west|southwest',
    'バルコニー|balcony',
    'バックネット裏|ネット裏|behind home',
    '立見|立ち見|standing',
  ].map(group),
];

/** Ways to write a numbered level. Within a family they are the same word; across families only probably. */
const LEVEL_FAMILIES = [
  group('#階|#階席|#F|#st floor|#nd floor|#rd floor|#th floor'),
  group('level #|# level|レベル#|#レベル|レベ#|#レベ|Lv#|#Lv|Lv.#'),
  group('フロア#|#フロア|floor #'),
];

function levelFormsOf(key: string, families: 'own' | 'all'): string[] {
  const number = /\d+/.exec(key)?.[0];
  const own = number && LEVEL_FAMILIES.find((family) => family.includes(key.replace(number, '#')));
  if (!own) return [];
  return (families === 'own' ? own : LEVEL_FAMILIES.flat()).map((form) => form.replace('#', number));
}

export const isNumberedLevel = (key: string) => levelFormsOf(key, 'own').length > 0;

/** 北スタンド is also 北, but バックスタンド is not バック, and S席 is not S. */
function stemOf(key: string): string {
  const stem = key.replace(/(?:席|側|(?<![ァ-ー])スタンド)$/, '');
  return /^[東西南北]$|^(?![A-Z\d]+$).{2}/.test(stem) ? stem : key;
}

/** The spellings that certainly mean the same as this one. */
export function sameSpellingsOf(spelling: string): string[] {
  const key = spellingKeyOf(spelling);
  return [key, key.replace(/[・.-]/g, ''), stemOf(key)].flatMap((form) => [
    form,
    ...levelFormsOf(form, 'own'),
    ...(SYNONYMS.find((synonyms) => synonyms.includes(form)) ?? []),
  ]);
}

const SEAT_CLASS = /^([^A-Z]*?)(?:指定席|指定|席)?([A-Z]{1,2}\d?)(?:指定席|指定|席)?$/;

/** 内野指定席A is also 内野A指定席, 内野指定A席, 内野A, A指定席 and so on; but not A席, which is a concert's price. */
function classFormsOf(key: string): string[] {
  const [, area, letter] = SEAT_CLASS.exec(key) ?? [];
  if (!letter || key === letter) return [];
  const forms = ['指定席#', '指定#', '指定#席', '#指定席', '#指定', '#席', '席#', '席#指定席', '#'];
  const areas = area === '' || area === '内野' ? ['', '内野'] : [area];
  return areas.flatMap((name) =>
    forms.filter((form) => name || form.includes('指定')).map((form) => name + form.replace('#', letter)),
  );
}

/**
 * The spellings that mean the same unless the venue gives them to another term. A numbered level's
 * nickname keeps to its own family: fans may call LEVEL 5 the 2階, but never LEVEL 2.
 */
export function likelySpellingsOf(spelling: string, isNickname: boolean): string[] {
  const key = spellingKeyOf(spelling);
  return [...(isNickname ? [] : levelFormsOf(stemOf(key), 'all')), ...classFormsOf(key)];
}
