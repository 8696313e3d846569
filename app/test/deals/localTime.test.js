import { convertToInstant, getLocalTime } from '../../src/utils/deals/localTime';

// Cairo moves from UTC+2 to UTC+3 at the start of 2027-04-30.
test.each([
  ['2027-01-14', '00:00', '2027-01-13T22:00:00.000Z'],
  ['2027-04-29', '23:30', '2027-04-29T21:30:00.000Z'],
  ['2027-04-30', '01:00', '2027-04-29T22:00:00.000Z'],
])('%s %s in Cairo is %s', (localDate, localTime, expectedInstant) => {
  expect(convertToInstant(localDate, localTime, 'Africa/Cairo')).toBe(expectedInstant);
});

test('a time that daylight saving skips moves forward', () => {
  expect(getLocalTime(convertToInstant('2027-04-30', '00:30', 'Africa/Cairo'), 'Africa/Cairo')).toBe('01:30');
});
