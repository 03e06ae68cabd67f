import { seatAt } from './seat-at';

// Advice for whole levels, quoted second-hand from https://www.oshinote.net/k-arena-level7-view/.
// It holds at the back of each level. For the middle of a level the app suggests one step less.
it.each([
  ['LEVEL 3', 6, 8],
  ['LEVEL 5', 8, 10],
  ['LEVEL 7', 10, 12],
])('binoculars that serve all of K-Arena’s %s are %i–%i×', (level, least, most) => {
  const { recommendedPower } = seatAt('k-arena', 'concertEnd', level, 'farthest');
  expect(recommendedPower).toBeGreaterThanOrEqual(least);
  expect(recommendedPower).toBeLessThanOrEqual(most);
});

// https://github.com/Seongyoru/stage-ex derives these from the official drawings, to within 5%.
it.each([
  ['LEVEL 1 34列 70番', 33],
  ['LEVEL 3 1列 107番', 36],
  ['LEVEL 3 12列 108番', 46],
  ['LEVEL 3 29列 1番', 73],
  ['LEVEL 5 1列 120番', 57],
  ['LEVEL 5 17列 120番', 71],
  ['LEVEL 5 26列 1番', 90],
  ['LEVEL 7 1列 142番', 74],
  ['LEVEL 7 28列 142番', 100],
  ['LEVEL 7 28列 1番', 110],
])('K-Arena’s %s is %i m from a performer at the front of the stage', (text, metres) => {
  const performerY = 3.3;
  const [x, y, z] = seatAt('k-arena', 'concertEnd', text).eye;
  expect(Math.abs(Math.hypot(x, y - performerY, z) / metres - 1)).toBeLessThan(0.05);
});
