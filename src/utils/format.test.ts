import { buildFilm } from '@test/factories';

import { formatAge, formatDay, formatRating, formatYearAndRuntime } from './format';

jest.useFakeTimers({ now: new Date('2027-03-10T12:00') });

test.each([
  [49, null],
  [50, '8.2'],
])('the rating with %d votes is %s', (vote_count, expected) => {
  expect(formatRating(buildFilm(1, { rating: 8.16, vote_count }))).toBe(expected);
});

test.each([
  [137, '1953 · 2h 17m'],
  [120, '1953 · 2h'],
  [28, '1953 · 28m'],
  [null, '1953'],
])('a runtime of %s minutes reads "%s"', (runtime, expected) => {
  expect(formatYearAndRuntime(1953, runtime)).toBe(expected);
});

test.each([
  ['2027-03-10T00:00', 'Today'],
  ['2027-03-09T23:59', 'Yesterday'],
  ['2027-03-08T12:00', 'March 8'],
  ['2026-12-31T12:00', 'December 31, 2026'],
])('the day of %s reads "%s"', (timestamp, expected) => {
  expect(formatDay(timestamp)).toBe(expected);
});

test.each([
  ['2027-03-10T10:00', '2 hours ago'],
  ['2027-03-10T12:05', 'just now'],
])('the age of %s reads "%s"', (timestamp, expected) => {
  expect(formatAge(timestamp)).toBe(expected);
});
