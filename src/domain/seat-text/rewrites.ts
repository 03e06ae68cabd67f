/** Stands where something was taken out, so that its neighbours are not read as one phrase. */
const GAP = ' … ';

type Rewrite = [pattern: RegExp, replacement: string | ((...groups: string[]) => string)];

const MONTH = '(?:JAN|FEB|MAR|APR|MAY|JUN|JUL|AUG|SEP|OCT|NOV|DEC)(?:[A-Z]{0,3}(?:ARY|BER)|CH|IL|E|Y|UST|T)?';
const MASK = '[X○◯〇●×✕*?□■△#]';
const SMALL_RANGE = '\\d{1,2}(?: ?[~,、・.-] ?\\d{1,2})?';

const pattern = (source: string) => new RegExp(source, 'g');
const yen = (amount: number) => ` ¥${Math.round(amount)} `;
const amountOf = (digits = '') => Number(digits.replace(/,/g, ''));

/** Every price becomes `¥` and its digits, which the tokeniser keeps apart from seats. */
const PRICES: Rewrite[] = [
  [
    /¥? ?(?<![\d.])(\d{1,3}(?:\.\d{1,2})?)万(?:(\d)千|(\d,?\d{3}))?円?/g,
    (_, man, sen, rest) => yen(amountOf(man) * 10_000 + amountOf(sen) * 1000 + amountOf(rest)),
  ],
  [
    /(?:[¥\\]|JPY) ?(\d{1,3}(?:,\d{3}){1,2}|\d{1,7})(?: ?円|-)?|(?<!\d)(\d{1,3}(?:,\d{3}){1,2}|\d{1,7}) ?(?:円|YEN|JPY)/g,
    (_, after, before) => yen(amountOf(after ?? before)),
  ],
  [/(?<![\dA-Z,])(\d{1,2},\d\d0)(?![\d,]| ?番)(?<!99,100)/g, (_, digits) => yen(amountOf(digits))],
  [/(金額|価格|料金|定価|PRICE)[ :】]{0,3}(\d{3,7})/g, (_, label, digits) => label + yen(amountOf(digits))],
];

/** Text that looks like part of a seat and is not. */
const NOISE: RegExp[] = [
  // Addresses on the net.
  /HTTPS?:\/\/[!-~]+|(?<![A-Z\d._+-])[A-Z\d._+-]{1,64}@[A-Z\d.-]+|@[A-Z_][A-Z\d_]*/g,
  // Labelled lines of a mail, and its greeting, unless the seat is on the same line.
  /^[^\nA-Z\dぁ-龥]{0,3}(?:公演名|興行名|イベント名|タイトル|件名|出演|アーテイスト|氏名|お?名前|ご?住所|所在地|アクセス|最寄|主催|お?問い?合わ?せ|(?:EVENT|TITLE|SUBJECT|NAME|ADDRESS) ?:|DEAR |.{1,20}様(?<![名人子れ]様) ?$)(?!.*(?:[\dA-Z] ?[列段]|ブロック|ROW)).*/gm,
  // A greeting that runs on, and a show's title: 南 花子 様 ご当選…, WEST. DOME TOUR.
  /^[一-龥]{1,3} [ぁ-ん一-龥]{1,4} ?様(?<!客様)/gm,
  /^[A-Z ぇ.'’!&-]{0,40}\b(?:TOUR|LIVE|CONCERT)\b/gm,
  // An act's name that ends in a compass point.
  /(?:NORTH|SOUTH|EAST|WEST)\b(?<=[ァ-ー](?<!スタンド|アリーナ|レベル)[A-Z]{4,5})/g,
  // Street addresses, and the other things that 番 numbers.
  /[市区][ぁ-龥]{1,12}\d{1,4}(?:丁目|番|-\d)[\d丁目番地号町-]{0,16}/g,
  /(?<![\d~-]|[列段] ?)\d{1,4}番(?:地|街|出口|ホーム(?![ァ-龥])|線|窓口|乗り?場|のりば|打者)|第(?<![列段] ?第)\d{1,3}番(?!ゲート|入口|扉|通路)/g,
  // A box's number is no seat's.
  /(?<![A-Z\d])\d{1,3}(?=ボックス|BOX)/g,
  // Booking and queue numbers.
  /(?:(?:整理券?|受付|予約|申込み?|注文|会員|引換票?|払込票?|確認|管理|出品|取引|電話|郵便|抽選|当選|発券|入場|背)(?:番号| ?NO\.?| ?ID|コード)|整番|(?:ORDER|BOOKING|CONFIRMATION|REFERENCE|QUEUE)(?: NUMBER| NO\.?| ID)?)[ :#は】\]\n]{0,4}[A-Z]{0,4}[ -]?\d[A-Z\d-]{0,30}(?:番?~[A-Z]?\d{1,5})?(?: ?番)?/g,
  // Phone numbers.
  /(?<![A-Z\d])(?:0\d{1,3}|\+81[ -]?\d{1,3})[ (-]{1,2}(?:\d{2,4}[ )-]{1,2}\d{4}|(?<=\d{4}.)\d{3}[ -]\d{3})(?!\d)/g,
  // Dates.
  /(?<![A-Z\d])(?:20\d\d[/.-]\d\d?[/.-]\d\d?|\d\d?[/.-]\d\d?[/.-]20\d\d)/g,
  /(?<![A-Z\d/]|[列段] ?|SEATS? )(?:\d\d\/)?(?:1[0-2]|0?[1-9])\/(?:3[01]|[12]\d|0?[1-9])(?:[~・,-]\d\d?)?(?![\d/]| ?[列段番])/g,
  /(?<=[列段] ?)(?:1[0-2]|0?[1-9])\/\d\d?(?![\d/]| ?番)/g,
  pattern(
    `\\b(?:${MONTH}\\.? \\d\\d?(?:ST|ND|RD|TH)?|(?<!(?:SEAT|ROW) )\\d\\d?(?:ST|ND|RD|TH)? ${MONTH})\\b(?![列段番階塁])`,
  ),
  // Times, and other numbers with a point in them.
  /(?<![A-Z\d])(?:[0-2]?\d:[0-5]\d(?::\d\d)?(?: ?[AP]M\b)?|\d\d? ?[AP]M\b|\d\d?\.\d\d?)(?!\d| ?[列段番])/g,
  // Counts that come after their label.
  /(?:枚数|人数|数量|QTY|QUANTITY)[ :】\]\n]{0,4}\d\d?(?![\d列段番階塁])|[計全]\d{1,3}席/g,
  /(?<![A-Z\d]|ROW )\d\d? (?:SEATS?|TICKETS?|ADULTS?)\b(?![ :]{0,2}(?:NO|[A-Z]?\d))/g,
  // How far the seat is from an aisle or a walkway, and a number's last digit.
  pattern(
    `(?:(?:通路|階段|端|[左右])[側席]{0,2}(?:から|より|まで)(?:数えて|[内中奥]側?[にへ]?)?|(?:末尾|下1桁)[はが:]?)(?: (?!${SMALL_RANGE}[列段](?!目)))?${SMALL_RANGE}(?!\\d)(?: ?[番席]目?|[列段]目)?`,
  ),
  /通路の?(?:すぐ)?(?:前|後ろ?|[上下])\d[列段]目|階段[をは約]?\d\d?段/g,
  // How a party is spread over rows, and rows that are not the seat's.
  /横(?<!通路横)に?1列|(?<![A-Z\d~-])1列(?:に\d[席人名]|\d席(?=の|しか|だけ))|(?<!\d)\d列[にで](?:お並|並ん)|\d[席枚] ?[×X] ?[23][列段]|(?<!最)(?:前|後ろ)[にの]?\d列(?=[はがし])/g,
  /(?<![A-Z\d])(?:[23][列段](?: ?[×X] ?\d|に[分別わ]|で前後)|(?:前後|縦)[23][列段]|\d[列段](?:前(?!後)|後ろ))/g,
  // 1番 as "the most".
  /1番(?<![\d~列段-] ?1番)(?=[端安見近奥右左]|通路[側寄])|(?<![\d~-])1番(?=人気|見やす)/g,
  // Words that hold the name of a level, side or block.
  /(?:センター|メイン|バック)ステ(?:ージ)?|(?:アリーナ|ARENA) ?(?:ツアー|TOUR)|ライト(?:アップ|ニング)|(?:流通|合わ?せ)センター|中央[区線]|最前ブロック|[A-Z\d]{1,3}ブロック寄り|ほぼ最[前後]列?/g,
];

function unmask(_: string, digits: string, masks: string): string {
  const scale = 10 ** masks.length;
  return `${Number(digits) * scale}~${(Number(digits) + 1) * scale - 1}`;
}

/** Other ways to write what the tokeniser knows. */
const RESPELLINGS: Rewrite[] = [
  // 指定席C3塁 is class C on the third-base side.
  [/(?<=[A-Z\d])(?=[13]塁)|(?<=[A-Z])(?=\d階)/g, ' '],
  // 外野B20段 is class B, row 20.
  [/(?<=(?:指定|[内外]野)席?[A-Z]{1,2})(?=\d\d?(?: ?[~-] ?\d\d?)? ?[列段])/g, ' '],
  [/(?<![A-Z\d席定野ト])([A-Z]) (?=\d\d? ?ブロ)/g, '$1'],
  // The 番 of 入口14番 is the gate's, and that of 11番通路側 is the seat's.
  [/(?<![\d番前])(ゲート|入口|通路|扉):?(\d{1,3})番(?!目)/g, ' $2$1 '],
  [/番(?=通路[側席横沿寄])/g, '番 '],
  // Other ways to join the ends of a range.
  [/(\d)~([列段番])/g, '$1$2~'],
  [/(?<=\d[列段番]?)(?:[_→]|\.{3})(?=\d{1,3}[列段番])/g, '~'],
  [/([列段番])目?以[上降] ?(?=\d{1,3}\1)/g, '$1~'],
  [/(?<!\d)(\d{1,3})([列段番])未満/g, (_, bound, unit) => `${Number(bound) - 1}${unit}以内`],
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
  [
    pattern(
      `(?<!\\d)(\\d\\d?)(${MASK}(?:${MASK}|\\d)?(?= ?[列段番]|ブロ|ゲート|通路)|(?:[X○◯〇●]{1,2}|××|\\*\\*)(?! ?\\d[枚名]|[A-Z\\d]))`,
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

const REWRITES = [...PRICES, ...NOISE.map((noise): Rewrite => [noise, GAP]), ...RESPELLINGS];

/** Applies the rules to folded text, in order. Every pattern is bounded, so the time is linear. */
export const rewrite = (folded: string) =>
  REWRITES.reduce(
    (text, [rule, replacement]) =>
      typeof replacement === 'string' ? text.replace(rule, replacement) : text.replace(rule, replacement),
    folded,
  );
