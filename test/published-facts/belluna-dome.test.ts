import { seatAt } from './seat-at';

const at = (text: string) => seatAt('belluna-dome', 'baseball', text);

describe('at Belluna Dome', () => {
  // https://www.seibulions.jp/stadium/dome.html gives a roof 223 m across.
  it.each(['107ブロック 60段', '201ブロック 47段', '376ブロック 26段'])('the roof reaches over %s', (text) =>
    expect(at(text).covered).toBe(true),
  );

  // https://9uni-49.blogspot.com/2024/04/ab.html and https://spice.eplus.jp/articles/284074/amp
  it('visitors sit in right field and the home crowd in left', () => {
    expect(at('176ブロック').supporters).toBe('visitor');
    expect(at('376ブロック').supporters).toBe('home');
  });

  // https://9uni-49.blogspot.com/2022/05/2021.html
  it.each(['220ブロック 5段', '104ブロック 5段', '130ブロック 5段', 'F5ブロック 4段'])(
    '%s looks through a net',
    (text) => expect(at(text).throughNet).toBe(true),
  );
});
