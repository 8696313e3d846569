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
