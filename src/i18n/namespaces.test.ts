import { expect, test } from '@jest/globals';
import { mapValues, unique } from 'remeda';
import { languageOf } from './language';
import { NAMESPACES } from './namespaces';

const blanksIn = (strings: string | object): unknown =>
  typeof strings === 'string' ? unique(strings.match(/\{\{\w+/g) ?? []).sort() : mapValues(strings, blanksIn);

test.each(Object.entries(NAMESPACES))('%s fills the same blanks in both languages', (_, { ja, en }) => {
  expect(blanksIn(ja)).toEqual(blanksIn(en));
});

test.each([
  [['ja', 'en'], 'ja'],
  [['ko', 'ja', 'en'], 'ja'],
  [['en', 'ja'], 'en'],
  [['fr', null], 'en'],
])('a device that prefers %j gets %s', (codes, language) => {
  expect(languageOf(codes.map((languageCode) => ({ languageCode })))).toBe(language);
});
