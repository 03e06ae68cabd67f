import { compiledVenue, venueIds } from '../../../tools/compiled-venues';
import type { VenueSummary } from '../venue/model';
import { venuesNamedIn } from './named-in';
import { searchVenues } from './search';

const VENUES = venueIds().map(compiledVenue);
const idsOf = (venues: VenueSummary[]) => venues.map(({ id }) => id);

describe('searchVenues', () => {
  it.each([
    '東京ド',
    'とうきょうどーむ',
    'トウキョウドーム',
    'ﾄｳｷｮｳﾄﾞｰﾑ',
    'ＴＯＫＹＯ　ＤＯＭＥ',
    'dome tokyo',
    'びっぐえっぐ',
    'bigegg',
  ])('finds one venue by %s', (text) => expect(idsOf(searchVenues(VENUES, text))).toEqual(['tokyo-dome']));

  it('keeps every venue for an empty search', () =>
    expect(searchVenues(VENUES, '　')).toHaveLength(VENUES.length));

  it.each(['zzz', '.*', '%', 'ド'.repeat(5000)])('finds none for other text (%#)', (text) => {
    expect(idsOf(searchVenues(VENUES, text))).toEqual([]);
  });
});

describe('venuesNamedIn', () => {
  it.each(venueIds())('finds %s, and no other, by each of its names', (id) => {
    const { name, nameEn, aliases } = compiledVenue(id);
    for (const written of [name, nameEn, ...aliases]) {
      expect([written, ...idsOf(venuesNamedIn(VENUES, `会場：${written}（予定） アリーナ A1`))]).toEqual([
        written,
        id,
      ]);
    }
  });

  it('lists venues in the order of the text', () => {
    expect(idsOf(venuesNamedIn(VENUES, '東京ドーム公演。次回は日本武道館'))).toEqual([
      'tokyo-dome',
      'budokan',
    ]);
  });

  it('finds none inside other English words', () => {
    expect(idsOf(venuesNamedIn(VENUES, 'A message: check arena block A1'))).toEqual([]);
  });
});
