import { expect, test } from '@jest/globals';
import { tinyHouse } from '../../test/fixtures/tiny-house';
import { joinParts, loadMessageOf, partsOf, type ToPage } from './messages';

test.each(['', 'x'])('a long message crosses in parts that split no character, after %j', (padding) => {
  const message = loadMessageOf(tinyHouse({}), padding + '😀'.repeat(900_000));
  const parts = partsOf(message);
  expect(parts).toHaveLength(3);
  expect(parts.every((part) => part.length < 1e6 && !/\p{Surrogate}/u.test(part))).toBe(true);

  const heard: ToPage[] = [];
  [...parts, ...partsOf({ type: 'recentre' })].forEach(joinParts((joined) => heard.push(joined)));
  expect(heard).toEqual([message, { type: 'recentre' }]);
});
