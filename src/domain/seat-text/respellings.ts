import { GAP, pattern, SMALL_RANGE, type Rewrite } from './rule';

const MASK = '[X○◯〇●×✕*?□■△#]';

function unmask(_: string, digits: string, masks: string): string {
  const scale = 10 ** masks.length;
  return `${Number(digits) * scale}~${(Number(digits) + 1) * scale - 1}`;
}

/** Other ways to write what the tokeniser knows. */
export const RESPELLINGS: Rewrite[] = [
  // 指定席C3塁 is class C on the third-base side.
  [/(?<=[A-Z\d])(?=[13]塁)|(?<=[A-Z])(?=\d階)/g, ' '],
  // 外野B20段 is class B, row 20.
  [/(?<=(?:指定|[内外]野)席?[A-Z]{1,2})(?=\d\d?(?: ?[~-] ?\d\d?)? ?[列段])/g, ' '],
  [/(?<![A-Z\d席定野ト])([A-Z]) (?=\d\d? ?ブロ)/g, '$1'],
  [/(?<=アリーナ席? ?)([A-Z])(?:ブロック ?|[の ])(\d\d?)(?= \d\d?[列段])/g, '$1$2ブロック'],
  [/\bR(\d\d?)[ ,/]{1,2}S(\d{1,3})\b/g, 'ROW $1 SEAT $2'],
  [/(?<!\d)0(?=\d階)|(?<=[列段] ?)第(?=\d{1,3}番)/g, ''],
  // The 番 of 入口14番 is the gate's, and that of 11番通路側 is the seat's.
  [/(?<![\d番前])(ゲート|入口|通路|扉):?(\d{1,3})番(?!目)/g, ' $2$1 '],
  [/番(?=通路[側席横沿寄])/g, '番 '],
  // Other ways to join the ends of a range.
  [/(\d)~([列段番])/g, '$1$2~'],
  [/(?<=\d[列段番]?)(?:[_→⇒➡➖一]|\.{3}|--)(?=\d{1,3}[列段番])/g, '~'],
  [/([列段番])目?以[上降] ?(?=\d{1,3}\1)/g, '$1~'],
  [/(?<!\d)(\d{1,3})([列段番])未満/g, (_, bound, unit) => `${Number(bound) - 1}${unit}以内`],
  [/(?<=\d)([列段番]?)と(?=\d{1,3}[列段番]の間)/g, '$1~'],
  [/\b(BETWEEN (?:ROWS? |SEATS? )?\d{1,3}) AND (?:ROW |SEAT )?(?=\d)/g, '$1~'],
  [/(?<=\d[列段番]?) ?\n(?=~ ?\d)/g, ''],
  [
    /(?<![A-Z\d])(\d{1,3})([列段番]?) ?± ?(\d)(?!\d)([列段番]?)/g,
    (_, middle, unit, spread, last) =>
      `${Math.max(1, Number(middle) - Number(spread))}~${Number(middle) + Number(spread)}${unit || last} `,
  ],
  // Other ways to write a bound or a decade.
  [/(?<=[\dA-Z][列段番]目?)(?: (?=以[内降])|内(?![ァ-龥]))/g, (found) => (found === ' ' ? '' : '以内')],
  [/(?<=^|[\n(【:]|[^\dA-Z列段番目台代前] )~(\d{1,3}[列段]目?)(?!~)/g, '$1以内'],
  [/\b(?:WITHIN(?: THE)?(?: FIRST)?|FIRST|FRONT) (\d\d?) ROWS\b/g, ' $1列以内'],
  [/\b(?:AROUND|ABOUT|APPROX\.?) ROW (\d\d?|[A-Z])\b/g, ' $1列前後'],
  [/(?<=\d[列段]目?)から$(?!\n[A-Z\d])/gm, '~'],
  [/(?<=[\dA-Z][列段]目?)より下(?!手)/g, '以内'],
  [/(?<=[\dA-Z][列段]目?)より上(?!手)/g, '以降'],
  [/(?<=\d[列段番]目?)位(?!置)/g, '前後'],
  [/\b(?:WITHIN|UP TO) ROW (\d\d?|[A-Z])\b/g, ' $1列以内'],
  [
    /\bROW (\d\d?|[A-Z])(?: (?:OR|AND) (?:LATER|HIGHER|BEYOND|BEHIND|FURTHER|BACK|UP)\b| ONWARDS?\b|\+)/g,
    ' $1列以降',
  ],
  [/\bROW (\d\d?|[A-Z]) OR (?:CLOSER|BETTER|LOWER|EARLIER)\b/g, ' $1列以内'],
  [/(?<=\d0)([台代])([列段番])(?![\d:号])/g, '$2$1'],
  // Text read from a photograph may put each unit on the line after its value.
  [
    /(?<![A-Z\d])(?:[A-Z\d]{1,4}\n(?:階|塁側|ゲート|通路|ブロック|[列段])[ \n]){0,6}\d{1,4}\n番$(?!\n[A-Z]?\d[\d~,・-]{0,9}番?$)/gm,
    (seat) => seat.replace(/\n(?![A-Z\d])/g, '').replace(/\n/g, ' '),
  ],
  // 128~30番 leaves out the hundreds.
  [
    /(?<!\d)(\d)(\d\d)[~-](\d\d)(?=番)/g,
    (all, hundreds, first, last) => (last > first ? `${hundreds}${first}~${hundreds}${last}` : all),
  ],
  // A value in brackets: [10]列.
  [/[\]」』](?=[列段番](?![\d:号]))/g, ''],
  // 列は10番台 and 10番台の列 are rows, and 330番ブロック is a block.
  [/(?<![A-Z\d] ?)([列段])[は:] ?(\d0)番(?=[台代])/g, '$2$1'],
  [/番([台代])の?([列段])(?![\d:差])/g, '$2$1'],
  [/(?<![\d~-]|[列段] ?)(\d{1,3})番([台代]?)ブロック(?![A-Z\d:ぁ-龥])/g, '$1ブロック$2'],
  [/(?<![A-Z\d])(ブロック|[列段]|番号)は(?=[A-Z\d])/g, '$1:'],
  // 1・3塁側, 東南 for 南東, and アリA5.
  [/1[・/,、](?=3塁)(?<![A-Z\d]..)/g, '1塁・'],
  [/([東西])([南北])(?![東西南北])(?<![東西南北]..)/g, '$2$1'],
  [/アリ(?<![ぁ-龥]..)(?=[A-Z](?:\d|ブロ))/g, 'アリーナ'],
  // A seat by the right-field pole need not be in right field.
  [/(?:ポール(?!シート)|ベンチ(?!サイド))(?<=(?:塁側?|ライト|レフト)...)/g, '寄り'],
  // O for 0 and I for 1, in text read from a photograph.
  [
    /(?<![A-Z\d])(?:\d[\dOI]{1,2}(?= ?[列段番])|I[\dO]{1,2}(?= ?番))/g,
    (digits) => digits.replace(/O/g, '0').replace(/I/g, '1'),
  ],
  // Masked digits: 5XX番, 2○列, and those that hide everything.
  [/(?<=\d)[※◎⚪⚫⭕❌★☆♡_]{1,2}(?=[列段番](?![\d:号]))/g, (masks) => '○'.repeat(masks.length)],
  [
    pattern(
      `(?<!\\d)(\\d\\d?)(${MASK}(?:${MASK}|(?<![A-Z]\\d\\d?.)\\d)?(?= ?[列段番]|ブロ|ゲート|通路)|(?:[X○◯〇●]{1,2}|××|\\*\\*)(?! ?\\d[枚名]|[A-Z\\d]))`,
    ),
    unmask,
  ],
  [pattern(`(?<=[A-Z])(?!X)${MASK}{1,2}(?=ブロ)`), ''],
  [pattern(`(?:${MASK}{2,3}|[○◯〇●?])[列段番]|X番`), GAP],
  [/(?<!\d)(\d\d?)0数(?=[列段番])/g, (_, tens) => `${tens}1~${tens}9`],
  [/1(?:桁|ケタ)/g, '1~9'],
  [/2(?:桁|ケタ)/g, '10~99'],
  [/3(?:桁|ケタ)/g, '100~999'],
  // Rows counted from an end.
  [/最前[列段]? ?~ ?(?=\d)/g, '1~'],
  [/最前[列段]?(?=から|より)/g, '前'],
  [/最前[列段]?の(?:次|すぐ後ろ|[1一]つ後ろ)/g, ' 前から2列目 '],
  [/(?:最後[列段尾方]|最上段)(?=から|より)/g, '後ろ'],
  [/最前[列段]?|[一1]番前(?![後半])|\b(?:FRONT|FIRST) ROW\b(?![ :]{1,2}(?:\d|[A-Z]\b))/g, ' 前から1列目'],
  [
    /最後[列段尾]|最上段|[一1]番(?:後ろ|上)|\b(?:BACK|LAST) ROW\b(?![ :]{1,2}(?:\d|[A-Z]\b))/g,
    ' 後ろから1列目',
  ],
  [/\b(\d\d?)(?:ST|ND|RD|TH) ROW\b/g, 'ROW $1'],
  [pattern(`\\bROWS? (${SMALL_RANGE}) FROM THE FRONT`), '前から$1列目'],
  [pattern(`\\bROWS? (${SMALL_RANGE}) FROM THE BACK`), '後ろから$1列目'],
  // 34番から3連番 is 34 to 36.
  [
    /(?<![\d~-])(\d{1,3})番 ?(?:から|より|~)の? ?([2-9])(?:連番?|[枚席](?!目))/g,
    (_, first, count) => `${first}~${Number(first) + Number(count) - 1}番`,
  ],
];
