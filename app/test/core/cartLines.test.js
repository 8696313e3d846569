import inputRules from '../../src/services/generated/inputRules.json';
import { buildCartLine, calculateSubtotal, MAX_QUANTITY, mergeCartLine } from '../../src/utils/cart';

const ITEM = { id: 'item-1', price: '60.00', flashSale: null };
const TAHINI = { id: 'tahini', price: '5.00' };
const PICKLES = { id: 'pickles', price: '2.50' };

const buildLine = (fields) => buildCartLine({ item: ITEM, ...fields });

test('a unit price includes the add-ons', () => {
  expect(buildLine({ options: [TAHINI, PICKLES] }).unitPrice).toBe('67.50');
});

test('a flash sale replaces the price of the item', () => {
  expect(buildLine({ item: { ...ITEM, flashSale: { salePrice: '35.00' } } }).unitPrice).toBe('35.00');
});

test('lines with the same add-ons merge, in whatever order they were chosen', () => {
  const lines = mergeCartLine(
    [buildLine({ options: [TAHINI, PICKLES] })],
    buildLine({ options: [PICKLES, TAHINI], qty: 2 }),
  );

  expect(lines).toMatchObject([{ qty: 3 }]);
});

test.each([{ note: 'No onions' }, { options: [TAHINI] }])('a line with %j stays separate', (fields) => {
  expect(mergeCartLine([buildLine()], buildLine(fields))).toHaveLength(2);
});

test('a merged quantity stops at MAX_QUANTITY', () => {
  expect(mergeCartLine([buildLine({ qty: MAX_QUANTITY })], buildLine())).toMatchObject([
    { qty: MAX_QUANTITY },
  ]);
});

test('MAX_QUANTITY is the server’s limit', () => {
  expect(MAX_QUANTITY).toBe(inputRules.CartLineInput.qty.maximum);
});

test('the subtotal counts every unit', () => {
  expect(calculateSubtotal([buildLine({ qty: 2 }), buildLine({ options: [PICKLES] })])).toBe('182.50');
});
