import { seatAt } from './seat-at';

// https://dragons.dosugoi.net/e833807.html
it('at Vantelin Dome the field seats are behind a net', () => {
  expect(seatAt('nagoya-dome', 'baseball', 'フィールドシート 1塁側').throughNet).toBe(true);
});
