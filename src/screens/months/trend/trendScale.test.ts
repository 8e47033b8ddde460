import { getPageStartIndex, getValueDomain } from './trendScale';

it.each([
  [
    [52, 295],
    [0, 295],
  ],
  [
    [-168, -20],
    [-168, 0],
  ],
  [[0], [0, 1]],
])('gives the values %j the domain %j', (values, expectedDomain) => {
  expect(getValueDomain(values)).toEqual(expectedDomain);
});

it.each([
  [35, 30],
  [30, 30],
  [29, 24],
  [0, 0],
  [-1, 30],
])('puts index %i of 36 months on the page of 6 that starts at %i', (selectedIndex, expectedStartIndex) => {
  expect(getPageStartIndex(36, 6, selectedIndex)).toBe(expectedStartIndex);
});
