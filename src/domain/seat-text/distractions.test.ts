import { summaryOf } from '../../../test/seat-text/readings';
import { compiledVenue } from '../../../tools/compiled-venues';
import { readPaste, readSeat } from './read';

const DOME = compiledVenue('tokyo-dome');
const listed = (text: string, venue = DOME) =>
  readPaste(venue, text).map(({ reading }) => summaryOf(venue, reading));

describe('a number beside a name', () => {
  it.each([
    '4番 佐藤 1階 3塁側 15列',
    '4番・さとう 1階 3塁側 15列',
    '4番の横山くん 1階 3塁側 15列',
    '佐藤 4番 1階 3塁側 15列',
    '協奏曲4番 1階 3塁側 15列',
    '1階 3塁側 15列\n4番 日高',
    '1階 3塁側 15列 2連番 4番 佐藤のタオル付き',
    '1階 3塁側 15列 (4番 佐藤のタオル付き)',
    '1階 3塁側 15列で4番佐藤を見た',
  ])('is left out, with a note: %j', (text) => {
    const reading = readSeat(DOME, text);
    expect(summaryOf(DOME, reading)).toBe('1階 3塁側 15列');
    expect(reading).toMatchObject({
      notes: [{ en: expect.stringContaining('“4番” may not be a seat number') }],
    });
  });

  it.each([
    '1階 3塁側 15列 102番 佐藤 花子',
    '1階 3塁側 15列\n102番 佐藤 花子',
    '4番 佐藤 1階 3塁側 15列 102番',
    '1階 3塁側 15列 102番 1番 近本 2番 中野',
  ])('does not hide the seat’s own: %j', (text) => {
    const reading = readSeat(DOME, text);
    expect(summaryOf(DOME, reading)).toBe('1階 3塁側 A30ブロック 15列 102番');
    expect(reading).toMatchObject({ notes: [] });
  });

  it.each([
    'アリーナ B4 3列 7番 佐藤',
    'アリーナ B4 3列 通路側の7番 発券済',
    'アリーナ B4\n3列\n7番 佐藤',
    'アリーナ B4 3列\n座席番号：7番 佐藤',
    'アリーナ B4 3列\n7番 大人',
  ])('is the seat’s where it carries on the address: %j', (text) =>
    expect(listed(text)).toEqual(['アリーナ B4ブロック 3列 7番']),
  );
});

describe('a table of classes', () => {
  const SEAT = '2階 1塁側 D20ブロック 4列 125番';
  const TABLE = 'SS席 アリーナ 1〜10列 20,000円\nS席 1階 15,000円';

  it.each([
    `${TABLE}\n座席：${SEAT}`,
    `${TABLE}\n\nS席 ${SEAT} 15,000円`,
    `${TABLE}\n座席番号\n2階 1塁側\n4列\n125番`,
    `${TABLE}\nお席：D20-4-125`,
    `VIP席 22,000円(アリーナ前方)\n指定席 11,000円\n◆お座席\n${SEAT}`,
    `お客様の座席：${SEAT}\n\n${TABLE}`,
    `■座席・料金\nSS席\nAブロック 1〜10列\n20,000円\nS席\n11列目以降\n15,000円\n■ご購入内容\n${SEAT}`,
    `指定席S 7,000円 1塁側 1〜20列\n指定席A 6,000円 1塁側 21〜40列\n■ご購入内容\n指定席C 3,000円\n${SEAT}`,
    `S席(1〜10列)15,000円、A席(11〜30列)12,000円 座席：${SEAT}`,
    'Premium (Rows 1-10) ¥15,000\nStandard (Rows 11-30) ¥12,000\nYour seat: 2F first-base side Row 4 Seat 125',
  ])('gives way to the seat, with a note: %j', (text) => {
    expect(listed(text)).toEqual([SEAT]);
    expect(readSeat(DOME, text)).toMatchObject({
      notes: [{ en: expect.stringContaining('classes and prices') }],
    });
  });

  it.each([
    `アリーナ 1〜10列 30,000円\n${SEAT} 9,000円`,
    `30,000円\nアリーナ 1〜10列\n\n9,000円\n${SEAT}`,
    `座席：アリーナ 1〜10列\n30,000円\n座席：${SEAT}\n9,000円`,
    'Arena rows 1-10 ¥30,000\n2F first-base side row 4 seat 125 ¥9,000',
  ])('is not seen in listings: %j', (text) => expect(listed(text)).toEqual(['アリーナ 1〜10列', SEAT]));

  it('leaves the class that was bought to name the stand', () => {
    const mails = [
      'アイビーシート 5,200円\nアルプス席 3,000円\n■ご購入内容\nアイビーシート 5,200円\n座席：29段 17番',
      'アイビーシート 大人 5,200円\nアイビーシート 子供 2,600円\n座席：29段 17番',
    ];
    for (const mail of mails)
      expect(listed(mail, compiledVenue('koshien'))).toEqual(['アイビーシート 1塁側 29段 17番']);
  });
});

describe('a post about two seats', () => {
  it.each([
    '【求】アリーナA5 【譲】2階 1塁側 4列',
    '譲：2階 1塁側 4列\n求：1階 20列以内',
    '変更前：1階 3塁側 33列\n変更後：2階 1塁側 4列',
    '2階 1塁側 4列 (昨年はアリーナ 20列でした)',
  ])('gives the one that is held: %j', (text) => expect(listed(text)).toEqual(['2階 1塁側 4列']));

  it.each(['【求】アリーナA5 12列', '前回はアリーナA5 12列だった', '譲)4/10 2連 求)定価 アリーナA5 12列'])(
    'keeps the only seat of %j',
    (text) => expect(listed(text)).toEqual(['アリーナ A5ブロック 12列']),
  );

  it.each(['2階1塁側4列取引実績あり', '2階1塁側4列 アリーナ最前の実績あり'])(
    'keeps the seat beside the seller’s record in %j',
    (text) => expect(listed(text)).toEqual(['2階 1塁側 4列']),
  );

  it('gives both where it compares them on one line', () => {
    expect(listed('アリーナA5 12列とアリーナB4 3列どっちがいい？')).toEqual([
      'アリーナ A5ブロック 12列',
      'アリーナ B4ブロック 3列',
    ]);
  });
});
