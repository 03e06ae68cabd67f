import { seatAt } from './seat-at';

const at = (text: string) => seatAt('zozo-marine', 'baseball', text);

describe('at ZOZO Marine', () => {
  // https://kaedechild.com/chiba_marine and, for rows 27–29, http://livehis.com/house/house_marine.html
  it.each([
    ['1塁側 53列 85番', true],
    ['1塁側 33列 85番', false],
    ['ライト 24列 345番', true],
    ['ライト 5列 345番', false],
    ['1塁側 28列 235番', true],
    ['1塁側 10列 235番', false],
  ])('%s is under cover: %s', (text, covered) => expect(at(text).covered).toBe(covered));

  // https://tabibox.com/chiba-marine-stadium/
  it('the afternoon sun is in the eyes of the third-base side, and the first-base side is shaded', () => {
    expect(at('3塁側 18列 135番').sunAt('2026-08-01T16:30')).toBe('facing');
    expect(at('1塁側 18列 135番').sunAt('2026-08-01T16:30')).toBe('shade');
  });
});
