import { seatAt } from './seat-at';

const at = (text: string) => seatAt('yokohama-stadium', 'baseball', text);

describe('at Yokohama Stadium', () => {
  // http://nani-nani-na-ni.net/1852.html
  it.each(['BAY SIDE 38段 25番', 'STAR SIDE 30段 315番', 'ライトウィング 67段', 'レフト 12段 725番'])(
    '%s has no roof',
    (text) => expect(at(text).covered).toBe(false),
  );

  // https://takuro-gu.com/?p=394
  it('the first-base side faces the summer evening sun after the third-base side is in shade', () => {
    expect(at('BAY SIDE 15段 245番').sunAt('2026-07-20T17:45')).toBe('facing');
    expect(at('STAR SIDE 15段 245番').sunAt('2026-07-20T17:45')).toBe('shade');
  });

  it('the lettered rows look through the net, and the main bowl over it', () => {
    expect(at('BAY SIDE C段 266番').throughNet).toBe(true);
    expect(at('BAY SIDE 15段 245番').throughNet).toBe(false);
  });

  // https://akkyaman.com/hamasta-gaiya-wakeari-5073
  it("the fence hides part of the field from the outfield's front row", () => {
    expect(at('ライト 1段 595番').obstacles).toContainEqual(
      expect.objectContaining({ kind: 'fence', subject: 'field' }),
    );
  });
});
