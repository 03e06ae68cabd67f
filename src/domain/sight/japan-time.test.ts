import { japanDayOf, japanInstantOf } from './japan-time';

it('turns the day at 15:00 UTC', () => {
  expect(japanDayOf(new Date('2026-12-31T14:59:59Z'))).toBe('2026-12-31');
  expect(japanDayOf(new Date('2026-12-31T15:00:00Z'))).toBe('2027-01-01');
});

it('counts minutes from midnight in Japan', () => {
  expect(japanInstantOf('2026-08-01', 18 * 60).toISOString()).toBe('2026-08-01T09:00:00.000Z');
});
