import { KEYWORDS } from '@/domain/seat-text/keywords';
import { placesOf, type Place } from '@/domain/venue/block';
import type { House } from '@/domain/venue/house';
import type { Venue } from '@/domain/venue/model';
import * as fc from 'fast-check';

const oneOf = fc.constantFrom;

const fullWidth = (text: string) =>
  text.replace(/[!-~]/g, (character) => String.fromCharCode(character.charCodeAt(0) + 0xfee0));

function inKanji(value: string): string {
  if (!/^[1-9]\d{0,2}$/.test(value)) return value;
  const units = ['百', '十', ''].slice(-value.length);
  return [...value]
    .map((digit, index) =>
      digit === '0'
        ? ''
        : (digit === '1' && units[index] ? '' : '〇一二三四五六七八九'[+digit]) + units[index],
    )
    .join('');
}

type Forms = Record<'block' | 'row' | 'number', string[]> & { gaps: string[] };

const STYLES: Forms[] = [
  {
    block: ['#ブロック', '#ﾌﾞﾛｯｸ', '# ブロック'],
    row: ['#列', '#段', '# 列'],
    number: ['#番', '# 番'],
    gaps: [' ', '　', ' / ', '\n', '、', '\t'],
  },
  {
    block: ['ブロック:#', 'ブロック： #'],
    row: ['列:#', '列：#'],
    number: ['番:#', '座席番号 #', '席番#'],
    gaps: [' ', '\n', '\r\n'],
  },
  {
    block: ['Block #', 'sec. #'],
    row: ['Row #', 'row: #'],
    number: ['Seat #', 'Seat No. #'],
    gaps: [' ', ', ', '\n'],
  },
];

/** The seat as someone might write it: any style, order, spacing, width and numerals. */
function spellingsOf(venue: Venue, { block, rowIndex, column }: Place): fc.Arbitrary<string> {
  const terms = [
    venue.levels.find(({ id }) => id === block.floor),
    venue.sides.find(({ id }) => id === block.side),
  ];
  const written = (forms: string[], value: string, mayBeKanji: boolean) =>
    fc
      .tuple(oneOf(...forms), fc.boolean())
      .map(
        ([form, kanji]) =>
          value && form.replace('#', kanji && mayBeKanji && form[0] === '#' ? inKanji(value) : value),
      );
  return oneOf(...STYLES).chain((style) =>
    fc
      .tuple(
        ...terms.map((term) => (term ? oneOf(term.ja, term.en) : oneOf(''))),
        written(style.block, block.label, false),
        written(style.row, block.rowLabels[rowIndex], true),
        written(style.number, `${block.firstNumbers[rowIndex] + column}`, true),
      )
      .map((parts) => parts.filter(Boolean))
      .chain((parts) =>
        fc.tuple(fc.shuffledSubarray(parts, { minLength: parts.length }), oneOf(...style.gaps), fc.boolean()),
      )
      .map(([parts, gap, isWide]) => (isWide ? fullWidth(parts.join(gap)) : parts.join(gap))),
  );
}

const digits = (min: number, max: number) => fc.integer({ min, max });

const mailLines = (venue: Venue) =>
  fc
    .tuple(digits(1, 12), digits(1, 28), digits(1000, 9999), digits(1, 999))
    .chain(([month, day, four, three]) =>
      fc.shuffledSubarray(
        [
          '西村 南 様',
          'このたびはお申し込みいただき、ありがとうございます。',
          `受付番号：${four}-${three}`,
          `整理番号 A${three}番`,
          `【公演名】STARLIGHT ARENA TOUR 2027 -East ${day}-`,
          `会場：${venue.name}`,
          `公演日時：2027年${month}月${day}日(土) 開場17:00／開演18:00`,
          `${month}/${day} 18時開演`,
          `2027-${month}-${day}`,
          `席種・枚数：全席指定 ¥${month},800×2枚`,
          `システム手数料 ${three}円`,
          `お問い合わせ 03-${four}-${four}`,
          `TEL 090 ${four} ${four}`,
          `〒112-${four} 東京都中央区北町${month}-${day}-3`,
          `https://example.com/tickets/A${month}/row${day}?seat=${three}`,
          `※アリーナ${month}列目のお客様は、ペンライトをお控えください。`,
          `Order No. B${three}, March ${day}, 2027, 7 pm, 2 tickets`,
          '',
        ],
        { maxLength: 8 },
      ),
    );

/** A seat whose numbering is known, and a mail that gives it. */
export const mailedSeatsIn = ({ venue, blocks }: House) =>
  oneOf(...blocks.filter((block) => block.knownTo === 'seat'))
    .chain((block) => oneOf(...placesOf(block)))
    .chain((place) =>
      fc
        .tuple(mailLines(venue), spellingsOf(venue, place), mailLines(venue))
        .map(([before, seat, after]) => ({
          place,
          text: [...before, seat, ...after].join('\n'),
        })),
    );

/** Text made of what the reader knows, which reaches far more of it than random characters do. */
export function seatLikeText(venue: Venue): fc.Arbitrary<string> {
  const terms = [...venue.levels, ...venue.sides, ...venue.zones];
  const piece = fc.oneof(
    oneOf(...KEYWORDS.flatMap(([spellings]) => spellings.split('|'))),
    oneOf('列', '番', 'ブロック', ' ', ' ', '~', '\n', '最前列', 'XX', '円', '十', '番台'),
    oneOf(...terms.flatMap(({ ja, en, aliases }) => [ja, en, ...aliases])),
    oneOf(...venue.blocks.flatMap(({ label, rowLabels, gates }) => [label, rowLabels[0], ...gates])),
    fc.oneof(fc.nat(40), fc.nat(700)).map(String),
    fc.string({ unit: 'binary', maxLength: 2 }),
  );
  return fc.array(piece, { maxLength: 14, size: 'max' }).map((pieces) => pieces.join(''));
}

/** Some of the parts of a real seat's address, with its row and number widened into ranges. */
export const areaTextsIn = ({ venue, blocks }: House) =>
  fc.tuple(oneOf(...blocks), oneOf(...blocks), fc.nat(60)).chain(([block, other, width]) => {
    const names = [
      venue.levels.find(({ id }) => id === block.floor),
      venue.sides.find(({ id }) => id === block.side),
      venue.zones.find(({ id }) => id === block.zones[0]),
    ].map((term) => term?.ja);
    const [first] = block.firstNumbers;
    const parts = [
      ...names,
      block.gates[0] && venue.ticket.gateFormat.ja.replace('{}', block.gates[0]),
      block.aisles[0] && `${block.aisles[0]}通路`,
      block.label && `${block.label}〜${(width % 2 === 0 && other.label) || block.label}ブロック`,
      width % 5 === 0
        ? '前から3列目以内'
        : `${block.rowLabels[0]}〜${block.rowLabels[width % block.rowCount]}列`,
      `${first}〜${first + width}番`,
    ];
    return fc.subarray(parts.filter(Boolean), { minLength: 1 }).map((some) => some.join(' '));
  });
