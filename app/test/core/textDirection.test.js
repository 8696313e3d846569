import { isolateForeignText } from '../../src/utils/text';

test.each([
  ['14 Brazil St', true],
  ['Arrived hot.', true],
  ['تغليف نظيف.', false],
])('%p is isolated when isRtl=%p', (text, isRtl) => {
  expect(isolateForeignText(text, isRtl)).toBe(`\u2068${text}\u2069`);
});

test.each([
  ['Arrived hot.', false],
  ['Karim في الطريق إليك.', true],
  ['4.9', true],
])('%p keeps the direction of the screen when isRtl=%p', (text, isRtl) => {
  expect(isolateForeignText(text, isRtl)).toBe(text);
});

test('a Latin address is isolated from the Arabic note that follows it', () => {
  expect(isolateForeignText('14 Brazil St · الدور الثالث', true)).toBe(
    '\u206814 Brazil St\u2069 · الدور الثالث',
  );
});
