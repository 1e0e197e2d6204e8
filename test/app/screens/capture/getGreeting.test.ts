import { getGreeting } from '../../../../src/screens/capture/getGreeting';

test.each([
  [3, 'Good evening'],
  [4, 'Good morning'],
  [11, 'Good morning'],
  [12, 'Good afternoon'],
  [16, 'Good afternoon'],
  [17, 'Good evening'],
])('local hour %i gives "%s"', (hour, expectedGreeting) => {
  expect(getGreeting(new Date(2027, 0, 12, hour))).toBe(expectedGreeting);
});
