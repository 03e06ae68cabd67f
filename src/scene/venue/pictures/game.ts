import { fill, stroke, type Pen } from '../../pen';
import { chanceOf } from '../chance';
import { box, disc, linear, radial, write } from './brush';
import { drawFace } from './portrait';

const AMBER = '#ffc83d';
const WHITE = '#f4f8ff';
const TEAMS = [
  { name: 'AWAY', colour: '#c9413a', runs: '010020', totals: '360', order: '846375921', left: 8 },
  { name: 'HOME', colour: '#2469d6', runs: '20011', totals: '481', order: '648539721', left: 846 },
];
const COUNT = [
  { letter: 'B', colour: '#3ddc6e', lamps: 3, lit: 2 },
  { letter: 'S', colour: AMBER, lamps: 2, lit: 1 },
  { letter: 'O', colour: '#ff5147', lamps: 2, lit: 1 },
];

export function drawScoreboard(pen: Pen): void {
  box(pen, linear(pen, [0, 0, 0, 288], ['#0d1a38', '#060a18']), [0, 0, 1024, 288]);
  const columnX = (column: number) => 322 + column * 44 + (column > 8 ? 8 : 0);
  [...'123456789RHE'].forEach((head, column) => write(pen, '#9db4de', head, [columnX(column), 28, 24]));
  TEAMS.forEach(({ name, colour, runs, totals, order, left }, team) => {
    const y = 72 + team * 50;
    box(pen, colour, [190, y - 23, 104, 44]);
    write(pen, WHITE, name, [242, y, 24]);
    [...runs.padEnd(9), ...totals].forEach((figure, column) => {
      box(pen, '#1a2a50', [columnX(column) - 20, y - 23, 40, 44]);
      write(pen, column > 8 ? AMBER : WHITE, figure, [columnX(column), y, 36]);
    });
    box(pen, colour, [left, 8, 170, 16]);
    [...order].forEach((position, turn) => {
      const top = 30 + turn * 28;
      box(pen, team === 1 && turn === 3 ? '#8a6410' : '#16244a', [left, top, 170, 25]);
      write(pen, AMBER, position, [left + 16, top + 14, 24]);
      box(pen, '#d5def0', [left + 38, top + 8, 64 + 56 * chanceOf(turn, team), 10]);
    });
  });
  COUNT.forEach(({ letter, colour, lamps, lit }, line) => {
    const y = 182 + line * 36;
    write(pen, WHITE, letter, [214, y + 1, 24]);
    for (let lamp = 0; lamp < lamps; lamp++)
      disc(pen, lamp < lit ? colour : '#222e4c', [252 + lamp * 34, y, 13]);
  });
  [
    [470, 226],
    [512, 184],
    [554, 226],
  ].forEach(([x, y], base) =>
    fill(pen, base === 2 ? AMBER : '#34456f', `M${x - 30} ${y + 12}l30-30l30 30l-30 30z`),
  );
  write(pen, WHITE, '148', [690, 220, 64]);
  write(pen, '#9db4de', 'km/h', [796, 232, 24]);
}

export function drawBatter(pen: Pen): void {
  box(pen, linear(pen, [0, 0, 512, 288], ['#2c7bf0', '#0c1f5c']), [0, 0, 512, 288]);
  fill(pen, '#ffffff1c', 'M150 0h110l-110 288h-110zM280 0h24l-110 288h-24z');
  write(pen, WHITE, '24', [400, 70, 64]);
  box(pen, AMBER, [320, 112, 160, 5]);
  ['.312', 'HR 18', 'RBI 64'].forEach((words, line) => write(pen, WHITE, words, [400, 154 + line * 46, 36]));
  pen.translate(160, 0);
  stroke(pen, '#dcb27a', 20, 'M-70 250l-56-200');
  fill(pen, WHITE, 'M-122 288q4-60 46-70l56-16h40l56 16q42 10 46 70z');
  stroke(pen, '#14275f', 6, 'M-24 206l24 34l24-34M0 240v48');
  drawFace(pen);
  stroke(pen, '#a8584e', 3, 'M-13 164q13 6 26 0');
  fill(
    pen,
    radial(pen, [-18, 56, 80], ['#4a67bd', '#101c48']),
    'M-57 104c-6-96 120-96 114 0v44q-12 8-16-6v-38z',
  );
  disc(pen, '#0b1436', [-4, 99, 60, 9]);
}

export function drawBall(pen: Pen): void {
  box(pen, linear(pen, [0, 0, 512, 0], ['#10266b', '#1f7fd8', '#35c7c0']), [0, 0, 512, 288]);
  for (let streak = 0; streak < 9; streak++) {
    stroke(pen, streak % 2 ? AMBER : '#ff7a3d', 9, `M${30 + 130 * chanceOf(streak)} ${76 + streak * 17}H340`);
  }
  disc(pen, radial(pen, [330, 120, 130], ['#ffffff', '#c8d2e4']), [350, 144, 88]);
  stroke(pen, '#d6372f', 5, 'M296 78q50 66 0 132M404 78q-50 66 0 132');
}
