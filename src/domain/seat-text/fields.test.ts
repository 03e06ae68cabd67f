import { summaryOf } from '../../../test/seat-text/readings';
import { compiledVenue } from '../../../tools/compiled-venues';
import { EMPTY_FIELDS, guidesFor, readFields } from './fields';
import type { SeatFields } from './types';

const DOME = compiledVenue('tokyo-dome');
const SEAT = { ...EMPTY_FIELDS, level: '2f', side: 'first', block: 'D20', row: '4', number: '125' };

describe('readFields', () => {
  it.each<[Partial<SeatFields>, string]>([
    [{}, '4列 125番'],
    [{ block: 'ｄ２０', row: ' ４列 ', number: '１２５番' }, '4列 125番'],
    [{ block: '' }, '4列 125番'],
    [{ row: '4-6', number: '122〜125' }, '4〜6列 122〜125番'],
    [{ row: '4,6', number: '12X' }, '4・6列 121〜129番'],
    [{ row: '3列以内', number: '120番台' }, '1〜3列 121〜129番'],
    [{ number: '125-' }, '4列 125番'],
    [{ number: '' }, '4列'],
  ])('takes %j as %s', (change, seats) => {
    expect(summaryOf(DOME, readFields(DOME, { ...SEAT, ...change }))).toBe(`2階 1塁側 D20ブロック ${seats}`);
  });

  it.each<[keyof SeatFields, string]>([
    ['level', 'roof'],
    ['block', 'Q7'],
    ['block', 'D32'],
    ['block', '<b>'],
    ['row', '11'],
    ['row', '-4'],
    ['row', '4.5'],
    ['row', '4abc'],
    ['row', 'よん'],
    ['number', '0'],
    ['number', 'abc'],
    ['number', '1e2'],
    ['number', '1'.repeat(61)],
  ])('names the %s when it holds %j, and keeps what was typed', (field, typed) => {
    const fields = { ...SEAT, [field]: typed };
    expect(readFields(DOME, fields)).toMatchObject({ status: 'error', field, fields });
  });

  it('asks for a seat while the form is empty', () => {
    expect(readFields(DOME, EMPTY_FIELDS)).toMatchObject({ status: 'error', field: 'text' });
  });
});

describe('guidesFor', () => {
  it('offers only the fields that the level prints', () => {
    const names = guidesFor(DOME, { ...EMPTY_FIELDS, level: 'arena' }).map(({ name }) => name);
    expect(names).toEqual(expect.arrayContaining(['level', 'block', 'row', 'number']));
    expect(names).not.toContain('side');
  });

  it('gives the values that the earlier fields leave', () => {
    const guides = guidesFor(DOME, { ...SEAT, level: '1f', block: 'B07', row: '40' });
    expect(Object.fromEntries(guides.map(({ name, range }) => [name, range]))).toMatchObject({
      row: '27–47',
      number: '361–373',
    });
    expect(guides[1].options.map(({ value }) => value)).toEqual(['first', 'third']);
  });
});
