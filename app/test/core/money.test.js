import {
  compareAmounts,
  isZeroAmount,
  multiplyAmount,
  subtractAmounts,
  sumAmounts,
} from '../../src/utils/money';

test.each([
  [['0.10', '0.20'], '0.30'],
  [['1.250', '0.750'], '2.000'],
  [['99999999999999.99', '0.02'], '100000000000000.01'],
  [[], '0'],
])('the sum of %j is %s', (amounts, expectedSum) => {
  expect(sumAmounts(amounts)).toBe(expectedSum);
});

test('a difference can be negative', () => {
  expect(subtractAmounts('2.999', '3.000')).toBe('-0.001');
});

test('a product keeps the digits of its amount', () => {
  expect(multiplyAmount('0.350', 37)).toBe('12.950');
});

test.each([
  ['9.00', '10.00', -1],
  ['1.5', '1.500', 0],
  ['3.000', '2.999', 1],
])('comparing %s with %s gives %i', (first, second, expectedOrder) => {
  expect(compareAmounts(first, second)).toBe(expectedOrder);
});

test.each([
  ['0.000', true],
  ['0.001', false],
])('isZeroAmount(%s) is %p', (amount, expectedResult) => {
  expect(isZeroAmount(amount)).toBe(expectedResult);
});
