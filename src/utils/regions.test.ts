import { selectDefaultRegion } from './regions';

test.each([
  [['GB', 'FR'], 'GB'],
  [['419', 'MX'], 'MX'],
  [[null], 'US'],
])('the locale regions %j default to %s', (codes, expected) => {
  expect(selectDefaultRegion(codes.map(regionCode => ({ regionCode })))).toBe(expected);
});
