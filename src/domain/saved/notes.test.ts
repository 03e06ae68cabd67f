import { expect, test } from '@jest/globals';
import { memoSchema, priceSchema } from './notes';

test.each(['a', '席', '😀', '👨‍👩‍👧‍👦', '🇯🇵', '👩🏽‍❤️‍💋‍👨🏿', 'か\u3099'])(
  'a memo holds 100 of %s, and no more',
  (character) => {
    expect(memoSchema.isValidSync(character.repeat(100))).toBe(true);
    expect(memoSchema.isValidSync(character.repeat(101))).toBe(false);
  },
);

test('one letter under thousands of combining marks is too long', () => {
  expect(memoSchema.isValidSync(`a${'\u0301'.repeat(5000)}`)).toBe(false);
});

test('a memo keeps the text after a NUL', () => {
  expect(memoSchema.cast(' front\0 row\n')).toBe('front row');
});

test.each([
  ['12000', 12000],
  ['¥12,000', 12000],
  ['￥１２，０００', 12000],
  ['9800円', 9800],
  ['0', 0],
  [' ', null],
])('the price "%s" is %s', (typed, yen) => {
  expect(priceSchema.validateSync(typed)).toBe(yen);
});

test.each(['-1', '12.5', '1,2', '1e3', '0x10', '1万', 'free', '10000000'])(
  'the price "%s" is refused',
  (typed) => {
    expect(priceSchema.isValidSync(typed)).toBe(false);
  },
);
