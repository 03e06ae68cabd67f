import { seatAt } from './seat-at';

const seat = (text: string) => seatAt('saitama-super-arena', 'concertEnd', text);

// https://livehis.com/house/house_saitama2.html
it('number 136 of floor block B2 at Saitama Super Arena is toward the back of its block', () => {
  expect(seat('アリーナ B2ブロック 136番').rowFromFront).toBeGreaterThan(
    seat('アリーナ B2ブロック').rowFromFront,
  );
});

// The arena-mode chart of https://livekiti.com/
it('in arena mode doors 208–209 face the stage, and doors 222–223 are behind it', () => {
  expect(seat('208扉 10列 148番').offAxisDeg).toBeLessThan(2);
  expect(seat('222扉 10列 470番').restricted).toBe(true);
});
