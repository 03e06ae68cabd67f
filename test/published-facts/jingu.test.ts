import { seatAt } from './seat-at';

const at = (text: string) => seatAt('jingu', 'baseball', text);

describe('at Jingu', () => {
  // https://toyokeizai.net/articles/-/49061
  it.each([
    ['2階 8段 50番', true],
    ['1塁側 45段 125番', false],
    ['レフト Qブロック 30段 5番', false],
  ])('%s is under the roof: %s', (text, covered) => expect(at(text).covered).toBe(covered));

  // https://tokimekidays-yuri.com/jingu-viewfrom-a2/ has the net's top edge across the batter from row 30.
  it('the plate rises clear of the net at about row 30', () => {
    expect(at('3塁側 27段 128番').throughNet).toBe(true);
    expect(at('3塁側 33段 128番').throughNet).toBe(false);
  });

  // https://livekiti.com/meizizinnguukyuuzyou-sutanndo/
  it('the first-base side faces the late sun', () => {
    expect(at('1塁側 12段 125番').sunAt('2026-08-01T17:00')).toBe('facing');
    expect(at('3塁側 12段 125番').sunAt('2026-08-01T17:00')).not.toBe('facing');
  });
});
