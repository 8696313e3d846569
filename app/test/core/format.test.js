import { i18n } from '../../src/services/i18n';
import { createFormatters, formatCountdown, formatNumber, getLocalDate } from '../../src/utils/format';

const CAIRO_ZONE = 'Africa/Cairo';

const buildFormatters = (language) =>
  createFormatters({
    language,
    t: i18n.getFixedT(language),
    getCurrentTime: () => Date.parse('2027-01-14T10:00:00Z'),
  });

test.each([
  [999, '999'],
  [1234567, '1,234,567'],
  ['1250.125', '1,250.125'],
  ['-1000.00', '-1,000.00'],
])('%p is grouped as %s', (value, expectedText) => {
  expect(formatNumber(value)).toBe(expectedText);
});

test('a countdown pads its seconds', () => {
  expect(formatCountdown(605)).toBe('10:05');
});

test('a local date follows the given time zone', () => {
  expect(getLocalDate('2027-01-14T22:30:00Z', CAIRO_ZONE)).toBe('2027-01-15');
});

test.each([
  ['en', 'KWD', 'KWD\u00a01.250'],
  ['ar', 'KWD', '1.250\u00a0د.ك'],
  ['ar', 'XYZ', '1.250\u00a0XYZ'],
])('in %s, an amount of %s is written as %s', (language, currency, expectedText) => {
  expect(buildFormatters(language).formatMoney('1.250', currency)).toBe(expectedText);
});

test.each([
  ['60.00', 'EGP', 'EGP\u00a060'],
  ['60.50', 'EGP', 'EGP\u00a060.50'],
  ['5.000', 'KWD', 'KWD\u00a05.000'],
])('the price %s %s is written as %s', (amount, currency, expectedText) => {
  expect(buildFormatters('en').formatPrice(amount, currency)).toBe(expectedText);
});

test('an Arabic time has ASCII digits', () => {
  expect(buildFormatters('ar').formatTime('2027-01-14T13:05:00Z', CAIRO_ZONE)).toMatch(/^3:05\sم$/);
});

test.each([
  ['2027-01-14T21:59:00Z', 'Today'],
  ['2027-01-14T22:00:00Z', 'Tomorrow'],
  ['2027-01-13T10:00:00Z', 'Yesterday'],
  ['2027-01-20T10:00:00Z', 'Jan 20'],
  ['2026-12-30T10:00:00Z', 'Dec 30, 2026'],
])('in Cairo, the day of %s is %s', (instant, expectedText) => {
  expect(buildFormatters('en').formatDay(instant, CAIRO_ZONE)).toBe(expectedText);
});
