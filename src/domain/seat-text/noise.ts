import { pattern, SMALL_RANGE } from './rule';

const MONTH = '(?:JAN|FEB|MAR|APR|MAY|JUN|JUL|AUG|SEP|OCT|NOV|DEC)(?:[A-Z]{0,3}(?:ARY|BER)|CH|IL|E|Y|UST|T)?';

/** Text that looks like part of a seat and is not. */
export const NOISE: RegExp[] = [
  // Addresses on the net.
  /HTTPS?:\/\/[!-~]+|(?<![A-Z\d._+-])[A-Z\d._+-]{1,64}@[A-Z\d.-]+|@[A-Z_][A-Z\d_]*/g,
  // Markup left in a mail: <B> is no block.
  /<\/[A-Z]{1,6}>|<BR ?\/?>|<([A-Z]{1,6})>(?=[^<\n]{0,80}<\/\1>)/g,
  // Labelled lines of a mail, and its greeting, unless the seat is on the same line.
  /^[^\nA-Z\dぁ-龥]{0,3}(?:公演名|興行名|イベント名|タイトル|件名|出演|アーテイスト|氏名|お?名前|ご?住所|所在地|アクセス|最寄|主催|お?問い?合わ?せ|(?:EVENT|TITLE|SUBJECT|NAME|ADDRESS) ?:|DEAR |(?!.{0,20}[\dA-Z] ?(?:[列段]|ブロ)).{1,20}様(?<![名人子れ]様) ?$)(?!.*(?:[\dA-Z] ?[列段]|ブロック|ROW)).*/gm,
  // A greeting that runs on, and a show's title: 南 花子 様 ご当選…, WEST. DOME TOUR.
  /^[一-龥]{1,3} [ぁ-ん一-龥]{1,4} ?様(?<!客様)/gm,
  /^[A-Z ぇ.'’!&-]{0,40}\b(?:TOUR|LIVE|CONCERT)\b/gm,
  // An act's name that ends in a compass point.
  /(?:NORTH|SOUTH|EAST|WEST)\b(?<=[ァ-ー](?<!スタンド|アリーナ|レベル)[A-Z]{4,5})/g,
  // Street addresses, and the other things that 番 numbers.
  /[市区][ぁ-龥]{1,12}\d{1,4}(?:丁目|番|-\d)[\d丁目番地号町-]{0,16}/g,
  /(?<![\d~-]|[列段] ?)\d{1,4}番(?:地|街|出口|ホーム(?![ァ-龥])|線|窓口|乗り?場|のりば|打者)|第(?<![列段] ?第)\d{1,3}番(?!ゲート|入口|扉|通路)/g,
  // A player's number, a place in the batting order, and a turn to enter.
  /(?<![A-Z\d~-])\d\d?番(?=[一-龥ァ-ー]{1,8}(?:選手|投手|捕手|監督|コーチ))(?!通路|ゲート|入口)/g,
  /(?<![A-Z\d~-])[1-9]番・?(?:ピッチャー|キャッチャー|フアースト|セカンド|サード|ショート|DH|指名打者)(?![側寄ベ])/g,
  /(?<![A-Z\d~-]|(?:[列段]|ブロック|[A-Z]\d\d?) ?)[1-9]番[ ・]?(?:レフト|センター|ライト)(?=・?(?![内外側席寄方応指上中下前後最])[一-龥])/g,
  /(?:入場|整列|呼び?出し?)(?:順|は)[ :は]{0,2}[A-Z]?\d{1,4}番?(?:~\d{1,4})?番(?!ゲート|入口|扉|通路|口)/g,
  // Ages and binoculars.
  /(?<![A-Z\d~-]|(?:番号|[列段]は|席番|座番)[ :は]{0,2})[1-6]0代(?!の?[列段番]|ブロ)|(?<![A-Z\d])(?:[4-9]|1\d)[X×][2-5]\d(?!\d)/g,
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
  /(?<![A-Z\d])\d\d? ?\([月火水木金土日祝][・月祝]{0,2}\)/g,
  // Times, and other numbers with a point in them.
  /(?<![A-Z\d])(?:[0-2]?\d:[0-5]\d(?::\d\d)?(?: ?[AP]M\b)?|\d\d? ?[AP]M\b|\d\d?\.\d\d?)(?!\d| ?[列段番])/g,
  // Prices in other money, and a seller's rating.
  /[$€£₩] ?\d[\d,.]{0,8}|(?<![A-Z\d])\d{1,6} ?(?:USD|KRW|TWD|EUR|ドル|ウオン)|[★☆⭐][1-5](?![^ \n])/g,
  // Where a seller's earlier tickets were.
  /過去に?[^\n。]{1,20}実績/g,
  /(?<![^\s。、,!/|()【】番])[^\s。、,!/|()【】番]{1,24}(?<!(?:取引き?|販売|売買|出品|譲渡|譲り|発送)の?)実績/g,
  // Counts that come after their label.
  /(?:枚数|人数|数量|QTY|QUANTITY)[ :】\]\n]{0,4}\d\d?(?![\d列段番階塁])|[計全]\d{1,3}席/g,
  /(?<![A-Z\d]|ROW )\d\d? (?:SEATS?|TICKETS?|ADULTS?)\b(?![ :]{0,2}(?:NO|[A-Z]?\d))/g,
  // How far the seat is from an aisle or a walkway, and a number's last digit.
  pattern(
    `(?:(?:通路|階段|花道|外周|センステ|バクステ|トロッコ|端|[左右])[側席]{0,2}(?:から|より|まで)(?:数えて|[内中奥]側?[にへ]?)?|(?:末尾|下1桁)[はが:]?)(?: (?!${SMALL_RANGE}[列段](?!目)))?${SMALL_RANGE}(?!\\d)(?: ?[番席]目?|[列段]目)?`,
  ),
  /通路の?(?:すぐ)?(?:前|後ろ?|[上下])\d[列段]目|(?:通路の?(?:すぐ)?(?:後ろ?|上)|花道横?|外周|センステ|バクステ)の?最前[列段]?|階段[をは約]?\d\d?段/g,
  // How a party is spread over rows, and rows that are not the seat's.
  /横(?<!通路横)に?1列|(?<![A-Z\d~-])1列(?:に\d[席人名]|\d席(?=の|しか|だけ))|(?<!\d)\d列[にで](?:お並|並ん)|\d[席枚] ?[×X] ?[23][列段]|(?<!最)(?:前|後ろ)[にの]?\d列(?=[はがし])/g,
  /(?<![A-Z\d])(?:[23][列段](?: ?[×X] ?\d|に[分別わ]|で前後)|(?:前後|縦)[23][列段]|\d[列段](?:前(?!後)|後ろ))/g,
  // 1番 as "the most".
  /1番(?<![\d~列段-] ?1番)(?=[端安見近奥右左良高遠好]|いい|よい|通路[側寄])|(?<![\d~-])1番(?=人気|見やす|良い|いい)/g,
  // Words that hold the name of a level, side or block.
  /(?:センター|メイン|バック)ステ(?:ージ)?|(?:アリーナ|ARENA) ?(?:ツアー|TOUR)|ライト(?:アップ|ニング)|(?:流通|合わ?せ)センター|中央[区線]|最前ブロック|[A-Z\d]{1,3}ブロック寄り|ほぼ最[前後]列?/g,
];
