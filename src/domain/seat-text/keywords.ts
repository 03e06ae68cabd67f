import type { Clue } from './clue';

/** What the values beside a unit are. An `amount` is a count if it is small, and otherwise a seat number. */
export type Quantity =
  | 'level'
  | 'block'
  | 'row'
  | 'number'
  | 'spot'
  | 'gate'
  | 'aisle'
  | 'fromFront'
  | 'fromBack'
  | 'amount'
  | 'other';

/** How a word after the values widens them. */
export type Shape = 'decade' | 'upTo' | 'onward' | 'about' | 'firstHalf' | 'secondHalf';

export interface Unit {
  kind: 'unit';
  quantity: Quantity;
  /** Where it stands, seen from its values. */
  stands: 'before' | 'after' | 'either';
  /** It has other uses: 3列目 may count from the front, and Aエリア may be no block. */
  doubtful?: boolean;
}

export type Sense =
  | Unit
  | { kind: 'word'; clues: Clue[]; takesClass: boolean }
  | { kind: 'shape'; shape: Shape }
  | { kind: 'origin'; quantity: 'fromFront' | 'fromBack' }
  | { kind: 'priceLabel'; role: 'reference' | 'fee' }
  /** It has a `label` where a block or row is named by a word: テラスA. */
  | { kind: 'value'; label?: string }
  | { kind: 'price' | 'to' | 'dash' | 'and' | 'comma' | 'colon' | 'line' | 'open' | 'close' }
  /** A word that places no seat. One `ofSeat` is said of seats, and so is nobody's name. */
  | { kind: 'text'; ofSeat?: true }
  /** Symbols and particles do not even part their neighbours. One that `heads` introduces the buyer's seat. */
  | { kind: 'mark'; heads?: true }
  | { kind: 'class' | 'near' | 'denial' | 'seatless' | 'notice' | 'footnote' | 'suffix' };

const unit = (quantity: Quantity, stands: Unit['stands'], doubtful = false): Unit => ({
  kind: 'unit',
  quantity,
  stands,
  doubtful,
});

const shape = (name: Shape): Sense => ({ kind: 'shape', shape: name });

const DIRECTIONS = ['東', '西', '南', '北'].flatMap((point) => [`${point}ゲート`, `${point}入口`]).join('|');

/** The words that mean the same at every venue, with `|` between spellings. The longest match wins. */
export const KEYWORDS: [spellings: string, sense: Sense][] = [
  ['ブロック|ブロ|BLOCK|BLK|セクション', unit('block', 'either')],
  ['BLOCKS|SEC|SEC.|SECTION|SECTIONS|ブロック番号|ブロック名', unit('block', 'before')],
  ['エリア|AREA', unit('block', 'either', true)],
  ['列|段', unit('row', 'either')],
  ['れつ|例', unit('row', 'after')],
  ['列目|段目|行目', unit('row', 'after', true)],
  ['ROW|ROWS|列番号', unit('row', 'before')],
  ['番', unit('number', 'either')],
  ['番席|号席|ばん', unit('number', 'after')],
  [
    '座席番号|席番号|席番|座番|番号|SEAT|SEATS|SEAT NO|SEAT NO.|SEAT NUMBER|シート番号',
    unit('number', 'before'),
  ],
  ['席|連番|連', unit('amount', 'after')],
  ['推定位置|EST. SPOT|EST. SPOTS|≈', unit('spot', 'before')],
  ['ゲート|入場ゲート|入口|入場口|扉|GATE|DOOR|ENTRANCE', unit('gate', 'either')],
  ['番ゲート|番入口|番扉|号門|番口', unit('gate', 'after')],
  ['ゲート番号|GATES', unit('gate', 'before')],
  ['通路', unit('aisle', 'either')],
  ['番通路', unit('aisle', 'after')],
  ['AISLE|AISLES|通路番号', unit('aisle', 'before')],
  ['階|レベル|LEVEL', unit('level', 'either')],
  ['枚|名|人|組|つ|個|桁|席目|番目|番手|部|次|回|歳|才|年|月|日|時|分|%|°|割', unit('other', 'after')],
  ['まい|にん|れん|公演|試合|倍|PEOPLE|PERSON|PERSONS|PAX|TOGETHER', unit('other', 'after')],

  ['台|代', shape('decade')],
  ['以内|まで|迄|以下|以前|より前|よりも前', shape('upTo')],
  ['以降|以上|以後|より後|よりも後|から後ろ', shape('onward')],
  ['前後|あたり|辺り|らへん|ら辺|くらい|ぐらい|ほど|弱|程度|付近|近辺|周辺', shape('about')],
  ['前半', shape('firstHalf')],
  ['後半', shape('secondHalf')],
  [
    '前から|前より|前方から|前方より|前列から|下から|フェンスから|グラウンドから|実質',
    { kind: 'origin', quantity: 'fromFront' },
  ],
  ['後ろから|後から|後方から|後列から|うしろから|上から', { kind: 'origin', quantity: 'fromBack' }],

  ['~|から|TO|THROUGH|THRU', { kind: 'to' }],
  ['-', { kind: 'dash' }],
  ['・|&|と|か|または|AND|OR', { kind: 'and' }],
  [',|、|.|/', { kind: 'comma' }],
  [':|=|#', { kind: 'colon' }],
  ['\n', { kind: 'line' }],
  ['【', { kind: 'open' }],
  ['】', { kind: 'close' }],

  ['指定席|指定|自由席|シート|席種|ランク|ホール|ボックス|パターン|CLASS|HALL', { kind: 'class' }],
  ['寄り|より|近く|に近|の近|方面|方向|向き|隣|横|ベース|守備|の選手|コンコース|全体', { kind: 'near' }],
  [
    'ではありません|ではございません|ではない|ではなく|では無|じゃない|じゃありません|でない|以外|実績|の実績|の可能性|も狙え',
    { kind: 'denial' },
  ],
  ['立見|立ち見|立ち席|スタンディング|STANDING|駐車券|駐車場|入場券', { kind: 'seatless' }],
  ['定価|合計|総額|TOTAL|FACE VALUE', { kind: 'priceLabel', role: 'reference' }],
  ['手数料|送料|利用料|ドリンク代|FEE|FEES', { kind: 'priceLabel', role: 'fee' }],
  ['お客様|ください|下さい|場合|いただ|頂き|PLEASE', { kind: 'notice' }],
  ['※', { kind: 'footnote' }],
  ['側|SIDE', { kind: 'suffix' }],
  ['ホーム|ホーム側|ビジター|ビジター側|推定|EST.|NO.', { kind: 'mark' }],
  ['座席|お席|購入内容|当選内容|予約内容|申込内容|YOUR', { kind: 'mark', heads: true }],
  [
    '通路側|通路席|通路横|通路沿|通路近|通路寄|通路隣|通路から|前通路|大通路|前列|後列|上段|中段|下段|横並|横連|隣同士|隣り合|×|…',
    { kind: 'text', ofSeat: true },
  ],
  [
    '前方|後方|上手|下手|良席|神席|角席|端席|左端|右端|見切|のうち|大人|一般|小人|子供|学生|女性|男性|同行|ADULT|CHILD',
    { kind: 'text', ofSeat: true },
  ],
  ['階段|各階|段階|横浜', { kind: 'text' }],
  [`駐車券付|駐車場付|駐車場券付|入場券付|${DIRECTIONS}`, { kind: 'text' }],
];
