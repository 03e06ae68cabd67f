const KANJI_DIGITS = '〇一二三四五六七八九';

function kanjiValueOf(numeral: string): number {
  let total = 0;
  let digits = 0;
  for (const character of numeral) {
    const digit = KANJI_DIGITS.indexOf(character);
    if (digit >= 0) digits = digits * 10 + digit;
    else [total, digits] = [total + (digits || 1) * (character === '十' ? 10 : 100), 0];
  }
  return total + digits;
}

/** Only before a unit, and not in an adverb or a place's name: 一番安い, 一段高い, 九段下. */
const KANJI_NUMERAL =
  /(?!九段[下南北]|一[番段](?!から|です|目|[一二三四五六七八九十百])[ぁ-ヶ一-龥])[一二三四五六七八九十百][〇一二三四五六七八九十百]{0,4}(?= ?(?:[塁垒壘階层層楼樓列段番桁枚連号扉]|ゲート|通路|入口|ブロック|数[列段番]|(?:[~、・-]|から)[一二三四五六七八九十百]))/g;

/** ④列 and 3️⃣3️⃣列 are values, but the ③ of ③列:4 is a bullet. */
const ORNATE_NUMERAL =
  /(?:[①-⑳㉑-㉟㊱-㊿]|(?:\d\ufe0f?\u20e3){1,3})(?=[塁階列段番](?![:：号]| ?[\d０-９]{1,3}(?![\d０-９塁列段番])))/g;

/** One spelling for text that differs only in width, case, dashes, spacing or numerals. */
export const fold = (text: string) =>
  text
    .replace(ORNATE_NUMERAL, (numeral) => numeral.normalize('NFKC').replace(/\D/g, ''))
    // NFKC would make digits of bullets and footnote marks, and join them to the next number.
    .replace(/[\u2460-\u249b\u24ea\u3251-\u325f\u32b1-\u32bf¹²³]/g, ' ')
    // It also sorts combining marks, in time that grows with the square of their run.
    .replace(/[\p{M}ﾞﾟ]{4,}/gu, '')
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufe00-\ufe0f\ufeff]/g, '')
    .replace(/\r\n?|[\u0085\u2028\u2029]/g, '\n')
    .replace(/[^\S\n]{2,}|[^\S\n ]/g, ' ')
    .replace(/[〜∼⁓〰~]+/g, '~')
    .replace(/[‐-―−─]|(?<![ぁ-ヶー])ー/g, '-')
    // Text read from a photograph confuses ー with 一 and ロ with 口.
    .replace(/(?<=[ァ-ヶ])一(?=[ァ-ヶ])|(?<=[ゲリシ])-(?=[トナ])/g, 'ー')
    .replace(/ブ口/g, 'ブロ')
    .replace(/入ロ|入り口/g, '入口')
    // ウィング and ウイング: each small vowel comes just before its full size in Unicode.
    .replace(/[ァィゥェォ]/g, (vowel) => String.fromCharCode(vowel.charCodeAt(0) + 1))
    .replace(KANJI_NUMERAL, (numeral) => `${kanjiValueOf(numeral)}`);
