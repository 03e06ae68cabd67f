import { seatAt } from './seat-at';

const seat = (text: string) => seatAt('koshien', 'baseball', text);
const isShaded = (text: string, time: string) => seat(text).sunAt(`2026-08-10T${time}`) === 'shade';

// https://tigars2023.online/rainykohshien/
describe('rain at Koshien', () => {
  it.each([
    'TOSHIBAシート G段 75番',
    'SMBCシート 1塁側 L段 55番',
    'グリーンシート 9段 75番',
    'アイビーシート 11段 65番',
    'ブリーズシート 11段 45番',
    '1塁アルプス席 63段 143番',
    'ライト外野席 52段 171番',
  ])('reaches %s', (text) => {
    expect(seat(text).covered).toBe(false);
  });

  it.each([
    'グリーンシート 10段 95番',
    'グリーンシート 35段 105番',
    'アイビーシート 12段 65番',
    'ブリーズシート 12段 45番',
    'ブリーズシート 40段 85番',
  ])('misses %s', (text) => {
    expect(seat(text).covered).toBe(true);
  });
});

// https://vc-navi.com/6780.html
describe('summer shade at Koshien', () => {
  it('reaches the front on the third-base side in the morning, and only the top on the first-base side', () => {
    expect(isShaded('SMBCシート 3塁側 A段 45番', '08:30')).toBe(true);
    expect(isShaded('アイビーシート 20段 65番', '08:30')).toBe(false);
    expect(isShaded('アイビーシート 40段 65番', '08:30')).toBe(true);
  });

  it.each(['アイビーシート 20段 65番', 'グリーンシート 20段 95番', 'ブリーズシート 20段 45番'])(
    'covers %s at noon',
    (text) => {
      expect(isShaded(text, '12:00')).toBe(true);
    },
  );

  it('spreads over the first-base side in the afternoon, and leaves the third-base side', () => {
    const times = ['12:00', '16:00'];
    expect(times.map((time) => isShaded('アイビーシート 1段 65番', time))).toEqual([false, true]);
    expect(times.map((time) => isShaded('ブリーズシート 20段 45番', time))).toEqual([true, false]);
  });

  // https://tigars2023.online/weather/
  it.each(['SMBCシート 3塁側 F段 45番', 'ブリーズシート 3段 45番'])(
    'misses %s through a 14:00 game',
    (text) => {
      expect(['14:00', '15:00', '16:00', '17:00'].filter((time) => isShaded(text, time))).toEqual([]);
    },
  );

  // https://amatani.info/7180.html
  it('misses the lowest middle row at the Alps end of the first-base side', () => {
    const times = ['09:00', '11:00', '13:00', '15:00'];
    expect(times.filter((time) => isShaded('1塁指定席 中段 1段 5番', time))).toEqual([]);
  });
});

// http://www.aa.cyberhome.ne.jp/~tagucyan/yakyuu/koshien1.htm
it('sees home plate through a fence from the Alps seats beside the infield', () => {
  expect(seat('1塁アルプス席 22段 139番').throughNet).toBe(true);
  expect(seat('1塁アルプス席 50段 55番').throughNet).toBe(false);
});
