import { buildInternationalPhone, splitPhone } from '../../src/utils/account/phone';

test.each([
  ['1001234567', '+201001234567'],
  ['+965 5001-2345', '+965 50012345'],
  ['0096550012345', '+96550012345'],
  ['\u202a+96550012345\u202c', '+96550012345'],
])('%s typed in Egypt becomes %s', (text, expectedPhone) => {
  expect(buildInternationalPhone(text, 'EG')).toBe(expectedPhone);
});

test('a listed calling code is split from the national number', () => {
  expect(splitPhone('+96550012345')).toEqual({ country: 'KW', nationalNumber: '50012345' });
});

test('a number with an unlisted calling code stays whole', () => {
  expect(splitPhone('+33612345678')).toEqual({ country: null, nationalNumber: '+33612345678' });
});
