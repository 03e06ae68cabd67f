import { seatAt } from './seat-at';

// https://musicalact-stage.com/kokusai
it('puts the last stalls row about 52 m from the stage', () => {
  const { approaches } = seatAt('tokyo-forum-hall-a', 'concertEnd', '1階 49列 15番');
  expect(Math.abs(approaches[0].distanceM - 52)).toBeLessThan(2);
});
