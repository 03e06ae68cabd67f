import { grouped } from '../format';
import type { Ticket, Words } from '../venue/model';
import { MAX_FIELD_CHARS, MAX_PASTE_CHARS } from './limits';

const PASTE_LIMIT = grouped(MAX_PASTE_CHARS);

/** A clue writes its values the Japanese way: 10〜15・20. */
export const inEnglish = (values: string) => values.replace(/〜/g, '–').replace(/・/g, ' & ');

export const ERRORS = {
  empty: { ja: '座席の文字を貼り付けるか、入力してください', en: 'Paste or type the seat text' },
  tooLong: {
    ja: `文字が多すぎます（${PASTE_LIMIT}文字まで）。座席の部分だけを貼り付けてください`,
    en: `The text is over ${PASTE_LIMIT} characters. Paste only the part with the seat`,
  },
  tooMuch: {
    ja: 'どこが座席なのか判断できません。座席の部分だけを貼り付けてください',
    en: 'Could not tell which part is the seat. Paste only that part',
  },
  noSeat: { ja: '座席を読み取れませんでした', en: 'No seat found in the text' },
  seatless: {
    ja: '立ち見・入場券・駐車券には決まった座席がありません',
    en: 'Standing, admission and parking tickets have no seat',
  },
  emptyForm: { ja: '座席を入力してください', en: 'Enter a seat' },
  blockNotFound: { ja: 'この会場にそのブロックはありません', en: 'Block not found at this venue' },
  blockNeeded: { ja: 'ブロックを入力してください', en: 'Enter the block' },
  fieldTooLong: {
    ja: `${MAX_FIELD_CHARS}文字以内で入力してください`,
    en: `Use at most ${MAX_FIELD_CHARS} characters`,
  },
} satisfies Record<string, Words>;

/** For a field that holds nothing that the venue could print there. */
export const FIELD_ERRORS = {
  level: { ja: 'この会場にその階・エリアはありません', en: 'Level not found at this venue' },
  side: { ja: 'この階・エリアにその方向の席はありません', en: 'Side not found on this level' },
  gate: { ja: 'この会場にそのゲートはありません', en: 'Gate not found at this venue' },
  aisle: { ja: 'この会場にその通路はありません', en: 'Aisle not found at this venue' },
  block: ERRORS.blockNotFound,
  row: {
    ja: '列は「12」や「10〜15」のように入力してください',
    en: 'Enter a row such as 12, or a range such as 10–15',
  },
  number: {
    ja: '番号は「34」や「30〜39」のように入力してください',
    en: 'Enter a seat number such as 34, or a range such as 30–39',
  },
} satisfies Record<string, Words>;

export const blockElsewhere = (block: string): Words => ({
  ja: `ブロック「${block}」は、指定の階・方向にはありません`,
  en: `Block ${inEnglish(block)} is not on this level or side`,
});

export const noSuchRow = (row: string, valid: Words, rowWord: Ticket['rowWord']): Words => ({
  ja: `${row}${rowWord}は見つかりません（ここは${valid.ja}${rowWord}）`,
  en: `Row ${inEnglish(row)} not found. Rows here: ${valid.en}`,
});

export const noSuchNumber = (number: string, valid: Words): Words => ({
  ja: `${number}番は見つかりません（ここは${valid.ja}番）`,
  en: `Seat number ${inEnglish(number)} not found. Numbers here: ${valid.en}`,
});

export const QUESTIONS = {
  severalPlaces: {
    ja: '当てはまる場所が複数あります。どの席ですか？',
    en: 'This fits more than one place. Which is it?',
  },
  contradiction: (a: Words, b: Words): Words => ({
    ja: `「${a.ja}」と「${b.ja}」が食い違っています。正しい席を選んでください`,
    en: `“${a.en}” and “${b.en}” disagree. Choose the right seat`,
  }),
};

export const NOTES = {
  setAside: (text: Words): Words => ({
    ja: `「${text.ja}」はほかの内容と合わないため、使っていません`,
    en: `“${text.en}” does not match the rest, so it was left out`,
  }),
  unknown: (text: Words): Words => ({
    ja: `「${text.ja}」はこの会場のデータにないため、使っていません`,
    en: `“${text.en}” is not in this venue's data, so it was left out`,
  }),
  oneOfRange: {
    ja: '指定の範囲のうち、データにあるのはこの1席だけです',
    en: 'This is the only seat of the range that is in the model',
  },
  folded: {
    ja: '通し番号をブロックの幅に当てはめたため、左右の位置はおおよそです',
    en: 'The number runs on across the floor, so its place within the row is approximate',
  },
  knownToRow: {
    ja: 'この場所は番号の並びが分かっていないため、列全体を表示します',
    en: 'The seat numbering here is not known, so the whole row is shown',
  },
  knownToBlock: {
    ja: 'この場所は列と番号の並びが分かっていないため、エリア全体を表示します',
    en: 'The rows and numbering here are not known, so the whole area is shown',
  },
  renumbered: (event: Words): Words => ({
    ja: `${event.ja}ではこの場所の座席番号が変わり、その並びが分かっていないため、番号は使っていません`,
    en: `These seats are renumbered for ${event.en}. That numbering is not known, so the number was left out`,
  }),
  strayNumber: (number: string): Words => ({
    ja: `「${number}番」は座席番号かどうか分からないため、使っていません。座席番号なら番号の欄に入力してください`,
    en: `“${number}番” may not be a seat number, so it was left out. If it is one, enter it as the seat number`,
  }),
  priceList: {
    ja: '席種ごとの料金の一覧は、座席として読んでいません',
    en: 'The list of seat classes and prices was not read as seats',
  },
  moreListings: (count: number): Words => ({
    ja: `最初の${count}件だけを読み取りました`,
    en: `Only the first ${count} listings were read`,
  }),
};
