import { NOISE } from './noise';
import { RESPELLINGS } from './respellings';
import { GAP, type Rewrite } from './rule';

const yen = (amount: number) => ` ¥${Math.round(amount)} `;
const amountOf = (digits = '') => Number(digits.replace(/,/g, ''));

/** Every price becomes `¥` and its digits, which the tokeniser keeps apart from seats. */
const PRICES: Rewrite[] = [
  // Text read from a photograph parts the thousands: 8, 000円 and 8.000円.
  [/(?<=\d)(?:, |\.|(?= 000))(?= ?\d\d0 ?円) ?/g, ','],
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

const REWRITES = [...PRICES, ...NOISE.map((noise): Rewrite => [noise, GAP]), ...RESPELLINGS];

/** Applies the rules to folded text, in order. Every pattern is bounded, so the time is linear. */
export const rewrite = (folded: string) =>
  REWRITES.reduce(
    (text, [rule, replacement]) =>
      typeof replacement === 'string' ? text.replace(rule, replacement) : text.replace(rule, replacement),
    folded,
  );
