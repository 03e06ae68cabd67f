import { seatAt } from './seat-at';

const seat = (text: string) => seatAt('miyagi-stadium', 'baseball', text);

describe('at Miyagi Stadium', () => {
  // http://kashikoku.info/kobopark-miyagi-exciting-field-seat
  it('the field seats are behind a net', () => {
    expect(seat('エキサイティングフィールドシート3塁側 1列').throughNet).toBe(true);
  });

  // https://syulan.hatenadiary.org/entry/20071222/p1
  it('the afternoon sun is behind the first-base side, and in the eyes of the third-base side', () => {
    expect(seat('内野 1塁側 10列').sunAt('2026-08-01T16:00')).not.toBe('facing');
    expect(seat('内野 3塁側 10列').sunAt('2026-08-01T16:00')).toBe('facing');
  });
});
