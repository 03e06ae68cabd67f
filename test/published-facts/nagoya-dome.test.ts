import { seatAt } from './seat-at';

// https://dragons.dosugoi.net/e833807.html
it('at Vantelin Dome the field seats are behind a net', () => {
  expect(seatAt('nagoya-dome', 'baseball', 'フィールドシート 1塁側').throughNet).toBe(true);
});

// https://toyokeizai.net/articles/-/48032
it('at Vantelin Dome row 21 is eighth from the front where the wall cuts across the rows', () => {
  expect(seatAt('nagoya-dome', 'baseball', '2階20通路21R列387番').rowFromFront).toBe(8);
});
