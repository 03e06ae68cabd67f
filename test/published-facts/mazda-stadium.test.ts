import type { SeatPick } from '@/domain/seats/types';
import { seatAt } from './seat-at';

const seat = (text: string, pick?: SeatPick) => seatAt('mazda-stadium', 'baseball', text, pick);

// https://kurumicat.com/mazda001
describe('rain at Mazda Stadium', () => {
  describe.each([
    'SS指定席 1塁寄り',
    'SS指定席 3塁寄り',
    'S指定席 1塁側',
    'S指定席 3塁側',
    '内野指定席A 1塁側',
  ])('in %s', (area) => {
    it.each(['nearest', 'typical', 'farthest'] as const)('misses the %s seat of rows 26–33 only', (pick) => {
      const covered = [10, 24, 26, 33].filter((row) => seat(`${area} ${row}列`, pick).covered);
      expect(covered).toEqual([26, 33]);
    });
  });

  it('reaches the back of class A on the third-base side, between the upper decks', () => {
    expect(seat('内野指定席A 3塁側 30列', 'nearest').covered).toBe(false);
  });

  it.each(['外野指定席 ライト 27列', '内野指定席B 33列'])('misses %s, under a performance deck', (text) => {
    expect(seat(text).covered).toBe(true);
  });
});

// https://kurumicat.com/20250727mazda
describe('on the evening of 27 July at Mazda Stadium', () => {
  it('shade spreads out along the first-base side', () => {
    expect(seat('S指定席 1塁側 15列').sunAt('2025-07-27T17:35')).toBe('shade');
    expect(seat('内野指定席A 1塁側 15列').sunAt('2025-07-27T18:00')).toBe('shade');
  });

  it('right field still faces the sun at 18:00, and has lost it by 18:45', () => {
    const { sunAt } = seat('外野指定席 ライト 10列');
    expect(sunAt('2025-07-27T18:00')).toBe('facing');
    expect(sunAt('2025-07-27T18:45')).toBe('shade');
  });
});

// https://ybkyujou.com/?p=1494
it('neither net nor heads spoil row 17 of class S at Mazda Stadium', () => {
  const { throughNet, hiddenPct } = seat('S指定席 3塁側 17列', 'farthest');
  expect(throughNet).toBe(false);
  expect(hiddenPct).toBeLessThan(10);
});
