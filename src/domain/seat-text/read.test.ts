import { summaryOf } from '../../../test/seat-text/readings';
import { compiledVenue, venueIds } from '../../../tools/compiled-venues';
import { selectSeats } from '../seats/select';
import { openHouse } from '../venue/house';
import { readFields } from './fields';
import { MAX_PASTE_CHARS, readPaste, readSeat } from './read';

const DOME = compiledVenue('tokyo-dome');
const read = (text: string) => summaryOf(DOME, readSeat(DOME, text));

describe('one seat', () => {
  it.each([
    '2階 1塁側 D20ブロック 4列 125番',
    '２階　１塁側　４列　１２５番',
    '2階1塁側4段125番',
    '125番 4列 1塁側 2階',
    '二階 一塁側 四列 百二十五番',
    '二階 一塁側 四列 一二五番',
    'd20ﾌﾞﾛｯｸ 04列 125番',
    'D-20 ブロック 4 列 125 番',
    'D20-4-125',
    'D20 4 125',
    'D20 4列-125番',
    '2階1塁側4列125',
    '2階 1塁側 4列目 125席',
    'ブロック：D20 列：4 番：125',
    'ブロック\r\nD20\r\n列\r\n4\r\n番\r\n125',
    'ゲート ブロック 列 番\n40 D20 4 125',
    'ゲート40番 通路5番 4列 席番 125',
    '2F, first-base side, row 4, seat 125',
    'SEC D20 ROW 4 SEAT 125',
    'D20ブ口ック 4列 I25番',
    '①2階 ②1塁側 ③4列 ④125番',
    '\ufeffD20ブロック\u00a04列\u200b125番',
    '指定席C1塁D20ブロック4列125番通路側',
    'BLOCK ROW SEAT\nD20 4 125',
    '1塁側\n階 列 番\n2 4 125',
    '2階 1塁側 [4]列[125]番',
    'ブロックはD20 列は4 番号は125',
    '2층 1루측 4열 125번',
    '二层 一垒侧 4排 125号',
    '2階 1塁側 第4列 第125番',
    '2階 1塁側 通路から 4列 125番ホームラン',
    '2\n階\n1\n塁側\n4\n列\n125\n番',
    '①塁側 2階 ④列 125番',
    '02階 ファースト側 4️⃣列 125番',
    'D20 R4 S125',
    '<b>D20 4列 125番</b><br>',
    'D20 4列 125番 佐藤様',
    'D20 4列 125通路側',
    'D20 Row 4 Seat 125 日本シリーズ',
    'D20 1〜9列のうち 4列 125番',
  ])('%j', (text) => expect(read(text)).toBe('2階 1塁側 D20ブロック 4列 125番'));

  it.each([
    '2027/3/14 17:30開演',
    '3/14(日)',
    '3月14日 18時',
    'March 14, 2027 7pm',
    '¥12,800 2枚',
    '大人×2 3連番',
    '受付番号 204-118',
    '整理番号 B12番',
    '0570-02-9999',
    '090 1234 5678',
    '通路から2〜3番目',
    '一番安い',
    '1ドリンク付き',
    '背番号24',
    'ペンライト付き',
    'センターステージ',
    '外野席ではありません',
    '外野寄り',
    '外野に近い',
    'Eブロック寄り',
    '1階コンコース',
    '文京区春日2丁目7番9号',
    '九段下駅 6番出口',
    '協奏曲第3番',
    '整理番号は88番',
    '通路から数えて5,6番',
    '末尾7番',
    '計14席',
    '26ボックス',
    '横一列',
    '3席×2列',
    '前の2列は空席',
    '階段を8段',
    '25番岡本選手',
    '4番サード',
    '入場は25番以降',
    '1番いい席',
    '20代女性',
    '8x42',
    '10(土)',
    '2まい',
    '2 people',
    '$120',
    '花道から2列目',
    '最前列の可能性あり',
    '過去にアリーナ1列の実績',
    'アリーナ最前実績あり',
    'アリーナA5ブロック3列当選実績多数',
  ])('is not changed by %j, which alone is no seat', (noise) => {
    expect(read(`${noise} D20ブロック 4列 ${noise}`)).toBe('2階 1塁側 D20ブロック 4列');
    expect(read(noise)).toBe('error: text');
  });

  it.each([
    'ソナタ8番',
    '7番ライト丸',
    '受付 45番',
    '本町ビル6階',
    'クロークは1階',
    '※特典はアリーナ5列以内のみ',
    "B'z LIVE",
  ])('is not changed by a line that says %j', (line) =>
    expect(read(`${line}\n2階 1塁側 D20 4列 125番`)).toBe('2階 1塁側 D20ブロック 4列 125番'),
  );

  it('takes any side word for the block on the centre line', () => {
    expect(read('2階 3塁側 20列 6番')).toBe('2階 E26ブロック 20列 6番');
  });

  it('lets no gate or class overrule the address, and says so', () => {
    const reading = readSeat(DOME, '指定席S 11ゲート 2階 1塁側 4列 125番');
    expect(summaryOf(DOME, reading)).toBe('2階 1塁側 D20ブロック 4列 125番');
    expect(reading).toMatchObject({
      notes: [{ ja: expect.stringContaining('指定席S') }, { ja: expect.stringContaining('11ゲート') }],
    });
  });
});

describe('a range', () => {
  it.each([
    ['30〜35列', '30〜35列'],
    ['30列から35列', '30〜35列'],
    ['30段 ～35段の間', '30〜35列'],
    ['３０－３５列', '30〜35列'],
    ['30ー35列', '30〜35列'],
    ['35~30列', '30〜35列'],
    ['Rows 30 to 35', '30〜35列'],
    ['30列以上35列以下', '30〜35列'],
    ['30〜〜35列', '30〜35列'],
    ['30…35列', '30〜35列'],
    ['30〜35列 (2)', '30〜35列'],
    ['30列未満', '27〜29列'],
    ['30数列', '31〜39列'],
    ['三十数列', '31〜39列'],
    ['三十から三十五列', '30〜35列'],
    ['30列と35列の間', '30〜35列'],
    ['30⇒35列', '30〜35列'],
    ['30列\n〜35列', '30〜35列'],
    ['between rows 30 and 35', '30〜35列'],
    ['rows 30 through 35', '30〜35列'],
    ['35±2列', '33〜37列'],
    ['around row 35', '32〜38列'],
    ['〜30列', '27〜30列'],
    ['30列 以内', '27〜30列'],
    ['30列よりも前', '27〜30列'],
    ['45列より上', '45〜47列'],
    ['row 45 or later', '45〜47列'],
    ['30台列', '30〜39列'],
    ['3⚪︎列', '30〜39列'],
    ['40列 36★番', '40列 361〜369番'],
    ['40列 362番 大人 363番 子供', '40列 362〜363番'],
    ['40列 362〜368のうち1席', '40列 362〜368番'],
    ['30番台の列', '30〜39列'],
    ['列は30番台', '30〜39列'],
    ['最前列の次', '28列'],
    ['上段 40列 362〜68番', '40列 362〜368番'],
    ['30列か32列', '30・32列'],
    ['30段台', '30〜39列'],
    ['3○列', '30〜39列'],
    ['30列以内', '27〜30列'],
    ['45列以降', '45〜47列'],
    ['35列前後', '32〜38列'],
    ['1〜28列', '27〜28列'],
    ['最前列', '27列'],
    ['最後列', '47列'],
    ['前から3列目', '29列'],
    ['3列目', '29列'],
    ['後ろから2列目', '46列'],
    ['前から3列目以内', '前から1〜3列目'],
    ['33列(前から2列目)', '33列'],
    ['40列 300番台', '40列 361〜373番'],
    ['40列 360番代', '40列 361〜369番'],
    ['40列 360番台後半', '40列 365〜369番'],
    ['40列 36X番', '40列 361〜369番'],
    ['40列 362,363', '40列 362〜363番'],
    ['40列 362番・363番', '40列 362〜363番'],
    ['40列 362番から3連番', '40列 362〜364番'],
    ['40列 362〜368、2連番', '40列 362〜368番'],
    ['362-368', '362〜368番'],
  ])('%s is %s', (text, seats) =>
    expect(read(`${text} 【B07エリア】`)).toBe(`1階 1塁側 B07ブロック ${seats}`),
  );

  it.each([
    ['D18〜D20ブロック', '2階 1塁側 D18〜D20ブロック'],
    ['D20~18', '2階 1塁側 D18〜D20ブロック'],
    ['ライトスタンド 3〜8列 541〜575番', '外野 ライト 3〜8列 541〜575番'],
    ['D18-20 4列', '2階 1塁側 D18〜D20ブロック 4列'],
    ['レフト 上段 16〜19列', '外野 レフト 16〜19列'],
    ['アリB4 3列', 'アリーナ B4ブロック 3列'],
    ['アリーナ B 4 3列', 'アリーナ B4ブロック 3列'],
    ['D2 アリーナ B4 3列', 'アリーナ B4ブロック 3列'],
    ['D指定席 3塁側 2名様', '2階 3塁側 (指定席D)'],
    ['3塁側 外野席 5列', '外野 レフト 5列'],
    ['レフト側 A46ブロック', '1階 3塁側 A46ブロック'],
    ['41ゲート 12通路', '2階 3塁側 41ゲート 12通路'],
    ['D指定席 3塁側', '2階 3塁側 (指定席D)'],
    ['アリーナ Cブロ 一桁列', 'アリーナ C1〜C17ブロック 1〜9列'],
    ['アリーナ A2〜B4', 'アリーナ A2〜A4・B2〜B4ブロック'],
  ])('%s is %s', (text, label) => expect(read(text)).toBe(label));
});

describe('the floor', () => {
  const seatOf = (text: string) => {
    const reading = readSeat(DOME, text, DOME.layouts[0]);
    return reading.status === 'found' && { ...reading.seats.runs[0], type: reading.layout.type };
  };

  it('takes a number within the row, and moves to a concert layout', () => {
    expect(seatOf('アリーナ B4 3列 7番')).toMatchObject({
      type: 'concertEnd',
      rowIndex: 2,
      column: 6,
      approximate: false,
    });
  });

  it('folds a number that runs on across the floor', () => {
    expect(seatOf('アリーナ B4 3列 43番')).toMatchObject({
      rowIndex: 2,
      column: 6,
      number: 43,
      approximate: true,
    });
  });

  it('wraps a running number at twelve a row', () => {
    expect(seatOf('アリーナ B4 31番')).toMatchObject({ rowIndex: 2, column: 6, row: '', number: 31 });
  });

  const hasLetteredFloor = (id: string) =>
    compiledVenue(id).blocks.some(({ floorPlace, label }) => floorPlace && /^[A-Z]\d/.test(label));

  it.each(venueIds().filter(hasLetteredFloor))('fills the form from a full-width ticket at %s', (id) => {
    const reading = readSeat(compiledVenue(id), 'アリーナ Ａ５ブロック １２列 ３４番');
    const seat = { status: 'found', seats: { count: 1 }, fields: { block: 'A5', row: '12', number: '34' } };
    expect([reading, readFields(compiledVenue(id), reading.fields)]).toMatchObject([seat, seat]);
  });
});

describe('text that is not one place', () => {
  it.each([
    ['2階 4列 125番', '2階 1塁側 D20ブロック 4列 125番 | 2階 3塁側 D32ブロック 4列 125番'],
    ['B12ブロック', '1階 1塁側 B12ブロック | アリーナ B12ブロック'],
    ['2階 3塁側 D20ブロック 4列 125番', '2階 3塁側 D32ブロック 4列 125番 | 2階 1塁側 D20ブロック 4列 125番'],
    ['2〜3列 【D20ブロック｜6〜9列】', '2階 1塁側 D20ブロック 2〜3列 | 2階 1塁側 D20ブロック 6〜9列'],
  ])('%s offers %s', (text, choices) => expect(read(text)).toBe(`choose: ${choices}`));

  it.each([
    ['', 'text'],
    ['座席未定 FC先行', 'text'],
    ['1塁側 立ち見 120番', 'text'],
    ['7階 1塁側 4列 125番', 'level'],
    ['77ゲート', 'gate'],
    ['Q7 4列 5番', 'block'],
    ['アリーナ 4列 5番', 'block'],
    ['D20ブロック 0列', 'row'],
    ['D20ブロック 60〜70列', 'row'],
    ['D20ブロック 4列 1250番', 'number'],
    ['アリーナ B4 3列 900番', 'number'],
    ['1塁側 3列 139番', 'number'],
  ])('%j is an error in its %s', (text, field) => expect(read(text)).toBe(`error: ${field}`));

  it('keeps what it could read beside an unknown block', () => {
    expect(readSeat(DOME, '2階 1塁側 Q7ブロック 4列 5番')).toMatchObject({
      message: { en: 'Block not found at this venue' },
      fields: { level: '2f', side: 'first', block: 'Q7', row: '4', number: '5' },
    });
  });

  it.each([
    ['D20ブロック 11列 125番', 'Row 11 not found. Rows here: 1–10', { row: '10', number: 125 }],
    [
      'B07ブロック 40列 379番',
      'Seat number 379 not found. Numbers here: 361–373',
      { row: '40', number: 373 },
    ],
  ])('%s gives the valid range and the nearest seat', (text, message, seat) => {
    const reading = readSeat(DOME, text);
    expect(reading).toMatchObject({ message: { en: message } });
    const nearest = reading.status === 'error' && reading.nearest;
    expect(nearest && selectSeats(openHouse(DOME, DOME.layouts[0]), nearest)?.runs).toMatchObject([
      { ...seat, count: 1 },
    ]);
  });
});

describe('a paste', () => {
  const [NEAR, FAR] = ['1階 1塁側 B07ブロック 40列 362番', '2階 1塁側 D20ブロック 4〜6列'];
  const listed = (text: string) =>
    readPaste(DOME, text).map(({ reading, priceYen }) => [summaryOf(DOME, reading), priceYen]);

  it.each([
    `${NEAR} 12,000円\n${FAR} ¥4500`,
    `${NEAR} 12, 000円\n${FAR} 4.500円`,
    `1.2万円 ${NEAR}\n定価3,000円 4500円 ${FAR} 手数料330円`,
    '¥12,000\n1階 1塁側\n40列 362番\n\n¥4,500\n2階\nD20ブロック\n4〜6列',
    '1階 1塁側\n40列 362番\n金額：12000\n2階 D20\n4〜6列\n金額：4500',
    '40列362番\n【B07エリア】\n12,000円\n4〜6列\n【D20エリア】\n4,500円',
  ])('of two listings gives both, with their prices: %j', (text) => {
    expect(listed(text)).toEqual([
      [NEAR, 12000],
      [FAR, 4500],
    ]);
  });

  it.each(['アリーナ A5 5000円 アリーナ B3 6000円', 'アリーナ A5\n5000円\nアリーナ B3\n6000円'])(
    'parts listings that give only a block: %j',
    (text) => {
      expect(listed(text)).toEqual([
        ['アリーナ A5ブロック', 5000],
        ['アリーナ B3ブロック', 6000],
      ]);
    },
  );

  it('puts a second seat on the line in the area of the first', () => {
    expect(listed('1階 1塁側 40列 362番、41列 363番')).toEqual([
      [NEAR, null],
      ['1階 1塁側 B07ブロック 41列 363番', null],
    ]);
  });

  it("takes a ticket's stub for the same seat", () => {
    expect(listed(`${NEAR}\n切り離し無効\n40列 362番`)).toEqual([[NEAR, null]]);
  });

  it("passes over a mail's notices", () => {
    const mail = `北 一郎 様\n公演名：2階から目薬 ARENA\n座席：${NEAR}\n※アリーナ1列目のお客様は25ゲートをご利用ください。`;
    expect(listed(mail)).toEqual([[NEAR, null]]);
  });

  it('says when it has read only the first twenty listings', () => {
    const listings = readPaste(
      DOME,
      Array.from({ length: 300 }, (_, index) => `${FAR} ${3000 + index}円`).join('\n'),
    );
    expect(listings).toHaveLength(20);
    expect(listings[0].reading).toMatchObject({ notes: [{ en: 'Only the first 20 listings were read' }] });
  });

  it('is read up to the limit, and refused beyond it', () => {
    expect(read(NEAR.padStart(MAX_PASTE_CHARS, 'ご来場をお待ちしております。\n'))).toBe(NEAR);
    expect(readSeat(DOME, NEAR.padEnd(MAX_PASTE_CHARS + 1))).toMatchObject({
      field: 'text',
      message: { en: 'The text is over 20,000 characters. Paste only the part with the seat' },
    });
  });
});
