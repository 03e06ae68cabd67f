import { seatAt } from './seat-at';

const blockAt = (text: string) => seatAt('yoyogi-first-gym', 'concertEnd', `1階 ${text}ブロック`);

describe('with the usual stage at Yoyogi', () => {
  // https://livekiti.com/代々木第一体育館スタンド席座席表見え方
  it('北 is on the right and 南 on the left', () => {
    expect(blockAt('北 F').eye[0]).toBeGreaterThan(0);
    expect(blockAt('南 F').eye[0]).toBeLessThan(0);
  });

  // http://keyakizaka46labo.com/post-1394/
  it.each(['北', '南'])('%s A is the far end, and L a restricted side view', (side) => {
    expect(blockAt(`${side} A`).distanceM).toBeGreaterThan(blockAt(`${side} B`).distanceM);
    expect(blockAt(`${side} L`).restricted).toBe(true);
  });
});
