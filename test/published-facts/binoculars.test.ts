import { seatAt } from './seat-at';

// https://duck-maa.com/binoculars-select/ advises 5–8× on the floor at 25–50 m, 8–10× in the lower stand at
// about 100 m, and 12× or more in the upper stand at about 150 m.
describe('at a Tokyo Dome concert', () => {
  it.each([
    ['1階 A09ブロック', 100, 8, 10],
    ['2階 D25ブロック', 150, 12, 12],
  ])('%s is about %i m away and needs %i–%i×', (text, aboutM, least, most) => {
    const { distanceM, recommendedPower } = seatAt('tokyo-dome', 'concertEnd', text);
    expect(Math.abs(distanceM / aboutM - 1)).toBeLessThan(0.15);
    expect(recommendedPower).toBeGreaterThanOrEqual(least);
    expect(recommendedPower).toBeLessThanOrEqual(most);
  });

  it('advises less than the guide on the front of the floor, where 4× already brings the stage within 12 m', () => {
    const { distanceM, recommendedPower } = seatAt('tokyo-dome', 'concertEnd', 'アリーナ C8ブロック 1列');
    expect(distanceM).toBeGreaterThan(25);
    expect(recommendedPower).toBe(4);
  });

  it('suggests stabilised binoculars upstairs', () => {
    expect(seatAt('tokyo-dome', 'concertEnd', '2階').stabilised).toBe(true);
  });
});

// Bic Camera's advice, in https://nlab.itmedia.co.jp/nl/amp/2304/12/news008.html
it.each(['concertEnd', 'concert360', 'concertCenter'] as const)(
  '6× serves the whole Budokan in %s',
  (type) => {
    expect(seatAt('budokan', type, '2階', 'farthest').recommendedPower).toBeLessThanOrEqual(6);
  },
);
