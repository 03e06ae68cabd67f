import { summaryOf } from '../../../test/seat-text/readings';
import { compiledVenue } from '../../../tools/compiled-venues';
import { EMPTY_FIELDS, readFields } from './fields';
import { readSeat } from './read';

it.each([
  ['a lettered row with no unit', 'budokan', '2階 北西 K 41', '2階 北西 K列 41番'],
  ['no compass point in other words', 'budokan', '東京 西口 2階 南 E列 20番', '2階 南 E列 20番'],
  ['a block joined to its row', 'yokohama-arena', 'アリーナ D7列 21番', 'アリーナ Dブロック 7列 21番'],
  ['the same with no unit', 'yokohama-arena', 'アリーナ A4 21番', 'アリーナ Aブロック 4列 21番'],
  ['a missing row of such a block', 'yokohama-arena', 'アリーナ A12列 21番', 'error: row'],
  ["no level in the venue's name", 'yokohama-arena', '横浜アリーナ センター 26列 41番', 'センター 26列 41番'],
  ['a hyphenated short form', 'osaka-jo-hall', 'G-18-44', 'スタンド Gブロック 18列 44番'],
  ['a level given by its gate', 'k-arena', '706ゲート 15列 130番', 'LEVEL 7 15列 130番'],
  ['a level number after a row', 'k-arena', 'Row 15 Level 7 Seat 130', 'LEVEL 7 15列 130番'],
  ['a stand given by its entrance', 'nissan-stadium', 'W22 10列 242', '2階 メインスタンド 10列 242番'],
  ['a missing number beside unnumbered corners', 'nissan-stadium', 'W22 10列 259', 'error: number'],
  [
    'a class letter that is also a block',
    'jingu',
    '外野B20段3番 Sブロック',
    '外野 レフト Sブロック 20段 3番',
  ],
  ['numbers that run on into left field', 'jingu', '3塁側 30段 260番', '外野 レフト 30段 260番'],
  ['a block named by a word', 'jingu', '1塁 テラスC 2番', 'テラス 1塁側 テラスCブロック 1段 2番'],
  [
    'a numbered block with no unit',
    'belluna-dome',
    '3塁側 334 10段 172番',
    '内野 3塁側 334ブロック 10段 172番',
  ],
  [
    'a word for a level and a side',
    'yokohama-stadium',
    'ﾗｲﾄｳｲﾝｸﾞ 55段 331番',
    'ウィング BAY SIDE 55段 331番',
  ],
  [
    'the main stand, not the one on the field',
    'yokohama-stadium',
    'BAYSIDE 4段 13番',
    '内野 BAY SIDE 4段 13番',
  ],
  [
    'a gate named after a side',
    'escon-field',
    '3rd BASE GATE Sec.120 9列目',
    'FIELD LEVEL 1塁側 Sec.120 9列',
  ],
  ['a part of a section', 'escon-field', 'Sec.329A 2列', 'STAR LEVEL 3塁側 Sec.329 2列'],
  ['a side joined to the row', 'nagoya-dome', '33L列 205番', '2階 3塁側 33L列 205番'],
  ['the same in a range', 'nagoya-dome', '31〜33R列 205番', '2階 1塁側 31〜33列 205番'],
  ['that letter on the number', 'nagoya-dome', '33列 L205番', '2階 3塁側 33L列 205番'],
  ['no sideless deck for a side word', 'jingu', '1塁側 1段 100番', 'error: number'],
  ['a compass point written backwards', 'budokan', '2階 西南 E列 20番', '2階 南西 E列 20番'],
  ['a Korean compass point, and none in a name', 'budokan', '김동수 2층 북서 E열 20번', '2階 北西 E列 20番'],
  ['a level under its heading', 'k-arena', 'LEVEL\n5\n列\n9\n番\n120', 'LEVEL 5 9列 120番'],
  ['no level from a nickname’s number', 'k-arena', 'LEVEL 2 9列 120番', 'error: level'],
  ['no side in an act’s name', 'budokan', 'スターズWEST 2階 南 E列 20番', '2階 南 E列 20番'],
  ['a level that is not there', 'k-arena', 'LEVEL 6 9列 120番', 'error: level'],
  [
    'a gate that is no Chinese seat number',
    'koshien',
    'ライト外野 40段 23号門 175番',
    '外野席 ライト 40段 175番',
  ],
  ['an English outfield stand', 'koshien', 'Right Outfield Row 40 Seat 175', '外野席 ライト 40段 175番'],
  ['番 on a block', 'belluna-dome', '334番ブロック 10段', '内野 3塁側 334ブロック 10段'],
  [
    'a count in a class with no such row',
    'belluna-dome',
    '内野指定席A 3塁側 2列目',
    '内野 3塁側 (内野指定席A) 30段',
  ],
  [
    'a class of both infield and outfield',
    'jingu',
    'レフト B指定席 47段 3番',
    '外野 レフト Xブロック 47段 3番',
  ],
  [
    "the site's tag over the seller's level",
    'zozo-marine',
    'フロア2 6列 【ライト｜1 ~ 11列｜座席番号441 ~ 450】',
    '外野 ライト 6列 441〜450番',
  ],
  [
    'a sector that the numbers make needless',
    'yokohama-stadium',
    'BAY側 B114ブロック K段 262番',
    '内野 BAY SIDE K段 262番',
  ],
  ['a lettered row joined to its seat', 'budokan', '2階 北西 K-41', '2階 北西 K列 41番'],
  ['a numbered block after other words', 'belluna-dome', '良席 334 10段', '内野 3塁側 334ブロック 10段'],
  [
    'a wing that is called outfield',
    'yokohama-stadium',
    '外野 レフトウィング 55段',
    'choose: ウィング STAR SIDE 55段',
  ],
  ['a section in two parts', 'escon-field', 'Sec321', 'STAR LEVEL 1塁側 Sec.321A〜321B'],
  [
    'a side joined to the number',
    'mazda-stadium',
    '内野指定席A 15列 L300',
    '1階 3塁側 (内野指定席A) 15列 L300番',
  ],
  ['a side letter after the row', 'nagoya-dome', '55列 R 103番', '5階 1塁側 55R列 103番'],
  ['a side letter before the row', 'nagoya-dome', '5F L 55列 103番', '5階 3塁側 55L列 103番'],
  ['a side letter before the unit', 'nagoya-dome', '32 L 列 429番', '2階 3塁側 32L列 429番'],
  ['a side letter after the number', 'nagoya-dome', '55列 103番 (R)', '5階 1塁側 55R列 103番'],
  ['a side letter on its own line', 'nagoya-dome', '55列\nR\n103番', '5階 1塁側 55R列 103番'],
  ['a side letter with no units', 'nagoya-dome', '55 R 103', '5階 1塁側 55R列 103番'],
  ['a side letter in English', 'nagoya-dome', 'Row 55 L Seat 103', '5階 3塁側 55L列 103番'],
  ['a side letter as a side', 'nagoya-dome', '5階 R側 55列 103番', '5階 1塁側 55R列 103番'],
  [
    'a side letter against the side',
    'nagoya-dome',
    '1塁側 55列 L 103番',
    'choose: 5階 1塁側 55R列 103番 | 5階 3塁側 55L列 103番',
  ],
  ["no side in a shirt's size", 'nagoya-dome', '1塁側 55列 103番 L サイズ付き', '5階 1塁側 55R列 103番'],
  [
    'a side letter before a dash',
    'mazda-stadium',
    '内野指定席A 33列 L-152',
    '1階 3塁側 (内野指定席A) 33列 L152番',
  ],
  [
    'a row without its letter',
    'zozo-marine',
    'フィールドウイング 3塁側 2列 91番',
    'フィールドウイング・シート 3塁側 F2列 91番',
  ],
  [
    'rows without their letter',
    'zozo-marine',
    'ウイング席 3塁側 1〜3列',
    'フィールドウイング・シート 3塁側 F1〜F3列',
  ],
  [
    'a row apart from its letter',
    'zozo-marine',
    'ウイング席 1塁側 F 2列 91番',
    'フィールドウイング・シート 1塁側 F2列 91番',
  ],
  [
    'such a row with no unit',
    'zozo-marine',
    'ウイング席 1塁側 F2 91番',
    'フィールドウイング・シート 1塁側 F2列 91番',
  ],
  ['no such row where the level is not named', 'zozo-marine', '3塁側 2列 91番', 'error: number'],
  ['a bound on lettered rows', 'budokan', '2階 南 D列以内', '2階 南 A〜D列'],
  ['a guess at lettered rows', 'budokan', '2階 南 M列前後', '2階 南 J〜P列'],
  ['a lettered row run into its seat', 'budokan', '2階 南 E20', '2階 南 E列 20番'],
  [
    'a stand by its compass point',
    'nissan-stadium',
    '東スタンド 2階 10列 422番',
    '2階 バックスタンド 10列 422番',
  ],
  ['a short name for a level', 'k-arena', 'L5 19列 28番', 'LEVEL 5 19列 28番'],
  ['a clipped word for a level', 'saitama-super-arena', '500レベ 2列 378番', '500レベル 2列 378番'],
])('reads %s at %s', (_, id, text, summary) => {
  const venue = compiledVenue(id);
  expect(summaryOf(venue, readSeat(venue, text))).toBe(summary);
});

it('gives the whole row, and says so, where the numbering is unknown', () => {
  const reading = readSeat(compiledVenue('escon-field'), 'Sec.120 9列 4番');
  expect(reading).toMatchObject({ notes: [{ en: expect.stringContaining('the whole row is shown') }] });
  expect(reading.status === 'found' && reading.seats.count).toBeGreaterThan(1);
});

it('takes a row without its letter in the form too', () => {
  const venue = compiledVenue('zozo-marine');
  const reading = readFields(venue, {
    ...EMPTY_FIELDS,
    level: 'wing',
    side: 'third',
    row: '2',
    number: '91',
  });
  expect(summaryOf(venue, reading)).toBe('フィールドウイング・シート 3塁側 F2列 91番');
});

describe('a stand that one kind of event renumbers', () => {
  const venue = compiledVenue('koshien');

  it.each([
    '第109回全国高等学校野球選手権大会 1塁アルプス席 30段 55番',
    '公演名：第99回選抜高等学校野球大会\n1塁アルプス席 30段 55番',
    'ｾﾝﾊﾞﾂ 1アル 30段 175番',
    'High-school baseball, 1B Alps, row 30, seats 55-56',
  ])('gives only the row, and says why: %j', (text) => {
    const reading = readSeat(venue, text);
    expect(summaryOf(venue, reading)).toBe('アルプス席 1塁側 30段');
    expect(reading).toMatchObject({
      notes: [{ en: expect.stringContaining('renumbered for high-school games') }],
    });
  });

  it.each([
    ['阪神 vs 巨人 1塁アルプス 30段 55番', 'アルプス席 1塁側 30段 55番'],
    ['高校野球 ライト外野 40段 175番', '外野席 ライト 40段 175番'],
  ])('keeps the number of %s', (text, label) => {
    const reading = readSeat(venue, text);
    expect(summaryOf(venue, reading)).toBe(label);
    expect(reading).toMatchObject({ notes: [] });
  });
});
