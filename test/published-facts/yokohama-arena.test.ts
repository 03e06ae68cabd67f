import { seatAt } from './seat-at';

// https://bino.hinode-opt.jp/column/miekata_dome.html gives round figures for halls of this class.
it.each([
  ['concertCenter', 'typical', 50],
  ['concertEnd', 'farthest', 100],
] as const)('in %s at Yokohama Arena the %s upper seat is about %i m away', (type, pick, aboutM) => {
  const { distanceM } = seatAt('yokohama-arena', type, 'スタンド 北', pick);
  expect(Math.abs(distanceM / aboutM - 1)).toBeLessThan(0.15);
});
