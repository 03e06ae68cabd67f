import { seatAt } from './seat-at';

const seat = (text: string) => seatAt('escon-field', 'baseball', text);

describe('at ES CON Field', () => {
  // https://full-count.jp/2022/05/07/post1217948/2
  it('the front row behind home is about 15 m from the batter', () => {
    expect(Math.abs(seat('Sec.125 1列').distanceM - 15)).toBeLessThan(1);
  });

  // https://nao16blog.hatenablog.com/entry/2023/06/05/210048
  it('row 11 of Sec.127 is behind the backstop net', () => {
    expect(seat('Sec.127 11列').throughNet).toBe(true);
  });
});
