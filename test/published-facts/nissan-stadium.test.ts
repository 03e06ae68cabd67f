import { seatAt } from './seat-at';

const isCovered = (text: string) => seatAt('nissan-stadium', 'concertEnd', text).covered;

// https://yorozu-johokyoku.com/4805.html
describe.each(['メインスタンド', 'バックスタンド', '北サイドスタンド', '南サイドスタンド'])(
  'in Nissan Stadium’s %s',
  (stand) => {
    it.each([1, 18])('row %i of 1階 gets wet', (row) => {
      expect(isCovered(`${stand} 1階 ${row}列 305番`)).toBe(false);
    });

    it.each(['1階 19列', '1階 31列', '2階 9列'])('%s is under the roof', (row) => {
      expect(isCovered(`${stand} ${row} 305番`)).toBe(true);
    });
  },
);
