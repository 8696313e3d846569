// Hermes has no Intl.PluralRules. i18n loads after the deletion, so that its polyfill is what runs.
delete Intl.PluralRules;
const { i18n } = require('../../src/services/i18n');

test.each([
  [0, 'لا أصناف'],
  [1, 'صنف واحد'],
  [2, 'صنفان'],
  [3, '3 أصناف'],
  [11, '11 صنفًا'],
  [100, '100 صنف'],
  [103, '103 أصناف'],
])('the Arabic plural of %i is selected without Intl.PluralRules', (count, expectedText) => {
  expect(i18n.t('common.itemCount', { count, lng: 'ar' })).toBe(expectedText);
});
