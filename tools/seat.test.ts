import { spawnSync } from 'node:child_process';

const run = (args: string[], input = '') =>
  spawnSync(process.execPath, ['--import', 'tsx', 'tools/seat.ts', ...args], { input, encoding: 'utf8' });

const SEAT = { venue: 'tokyo-dome', text: 'D20ブロック 4列 125番' };

it('answers every line of a batch, whatever came before', () => {
  const cases: [question: unknown, answer: object][] = [
    ['{"venue":', { status: 'error', field: 'text' }],
    [null, { status: 'error', field: 'text' }],
    [
      { ...SEAT, venue: 'nowhere' },
      { status: 'error', field: 'venue' },
    ],
    [
      { ...SEAT, venue: 'nowhere.yaml' },
      { status: 'error', field: 'venue' },
    ],
    [
      { ...SEAT, selfHeightCm: 99 },
      { status: 'error', message: expect.stringContaining('selfHeightCm') },
    ],
    [
      { ...SEAT, at: 'noon' },
      { status: 'error', message: expect.stringContaining('ISO time') },
    ],
    [
      { ...SEAT, text: 'D20ブロック 11列' },
      { status: 'error', field: 'row' },
    ],
    [
      { ...SEAT, at: '2027-08-01T12:00' },
      {
        status: 'seat',
        count: 1,
        blocks: ['D20'],
        rows: ['4'],
        numbers: [125, 125],
        target: [0, 1, 0],
        typical: { label: '2階 1塁側 D20ブロック 4列 125番', covered: true, inSun: false },
      },
    ],
    [
      { ...SEAT, text: '2階 4列 125番' },
      { status: 'area', count: 2, blocks: ['D20', 'D32'] },
    ],
    [{ ...SEAT, layoutType: 'concertEnd' }, { typical: { recommendedPower: 12 } }],
    [
      { venue: 'test/fixtures/test-hall.yaml', text: 'Bブロック' },
      { status: 'area', count: 100 },
    ],
  ];
  const input = cases.map(([question]) =>
    typeof question === 'string' ? question : JSON.stringify(question),
  );
  const { stdout, status } = run(['--batch'], `\ufeff${input.join('\r\n')}\r\n\r\n`);
  expect(
    stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
  ).toMatchObject(cases.map(([, answer]) => answer));
  expect(status).toBe(0);
});

it('fails for one text that it cannot read, and names the field', () => {
  const { stdout, status } = run(['tokyo-dome', 'Q7ブロック']);
  expect(JSON.parse(stdout)).toEqual({
    status: 'error',
    field: 'block',
    message: 'Block not found at this venue',
  });
  expect(status).toBe(1);
});
