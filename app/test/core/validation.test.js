import { normalizeDigits } from '../../src/utils/text';
import { findViolation, getCurrencyDigits, parseFormValues } from '../../src/utils/validation';

test.each([
  [{ type: 'string', required: true }, '  ', { key: 'required' }],
  [{ type: 'string', minLength: 3 }, 'ab', { key: 'minLength', limit: 3 }],
  [{ type: 'string', maxLength: 3 }, 'abcd', { key: 'maxLength', limit: 3 }],
  [{ type: 'string', pattern: '^[A-Z]+$' }, 'A B', { key: 'invalid' }],
  [{ type: 'integer' }, '1.5', { key: 'integer' }],
  [{ type: 'number' }, '1e3', { key: 'number' }],
  [{ type: 'decimal' }, '-1', { key: 'number' }],
  [{ type: 'integer', minimum: 1 }, '0', { key: 'minimum', limit: 1 }],
  [{ type: 'decimal', exclusiveMinimum: 0 }, '0', { key: 'exclusiveMinimum', limit: 0 }],
  [{ type: 'integer', maximum: 100 }, '101', { key: 'maximum', limit: 100 }],
  [{ type: 'decimal', fractionDigits: 2 }, '1.255', { key: 'fractionDigits', limit: 2 }],
])('the rule %j refuses %p', (rule, text, expectedViolation) => {
  expect(findViolation(rule, text)).toEqual(expectedViolation);
});

test.each([
  [{ type: 'integer', minimum: 1 }, ''],
  [{ type: 'integer', minimum: 1, maximum: 100 }, ' 100 '],
  [{ type: 'decimal', fractionDigits: 3 }, '1.255'],
])('the rule %j accepts %p', (rule, text) => {
  expect(findViolation(rule, text)).toBeNull();
});

test.each([
  ['integer', ' 12 ', 12],
  ['decimal', ' 1.250 ', '1.250'],
  ['decimal', '', null],
  ['string', '007', '007'],
])('the %s text %p is sent as %p', (type, text, expectedValue) => {
  expect(parseFormValues({ field: { type } }, { field: text })).toEqual({ field: expectedValue });
});

test.each([
  ['١٫٢٥٠', '1.250'],
  ['۱۲۳۴۵۶', '123456'],
])('%s is normalized to %s', (text, expectedText) => {
  expect(normalizeDigits(text)).toBe(expectedText);
});

test.each([
  ['EGP', 2],
  ['KWD', 3],
])('%s has %i fraction digits', (currency, expectedCount) => {
  expect(getCurrencyDigits(currency)).toBe(expectedCount);
});
