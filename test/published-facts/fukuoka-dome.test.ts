import { seatAt } from './seat-at';

// Measured 25 rows from the front in https://toyokeizai.net/articles/-/48200
it('at PayPay Dome a row rises 28 cm', () => {
  const floorOf = (row: number) => seatAt('fukuoka-dome', 'baseball', `3塁側 ${row}列 245番`).floorHeightM;
  expect(floorOf(25) - floorOf(24)).toBeCloseTo(0.28);
});
