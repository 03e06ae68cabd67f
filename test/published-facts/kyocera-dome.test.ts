import { seatAt } from './seat-at';

describe('at Kyocera Dome', () => {
  // https://aokobura66.hatenablog.com/entry/30415570
  it('the deck above hides the main screen from the lower outfield', () => {
    expect(seatAt('kyocera-dome', 'baseball', 'ライト 下段 25列 605番').obstacles).toContainEqual(
      expect.objectContaining({ kind: 'deckAbove', subject: 'screen' }),
    );
  });

  // https://buffaloes-newsclip.blog.ss-blog.jp/2010-01-14 and
  // https://ameblo.jp/lilies-takahashi/entry-12398547668.html
  it('a net fronts the infield stand, but not the field seats', () => {
    expect(seatAt('kyocera-dome', 'baseball', '三塁側 下段 I列 165番').throughNet).toBe(true);
    expect(seatAt('kyocera-dome', 'baseball', '大商大シート 一塁側 FB 1列').throughNet).toBe(false);
  });

  // https://livekiti.com/京セラドームスタンド席座席表見え方/
  it('an end stage closes the seats from the 500s on', () => {
    expect(seatAt('kyocera-dome', 'concertEnd', '一塁側 下段 25列 485番').restricted).toBe(false);
    expect(seatAt('kyocera-dome', 'concertEnd', '一塁側 下段 25列 502番').restricted).toBe(true);
  });
});
