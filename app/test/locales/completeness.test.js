import openApiDocument from '../../../server/openapi.json';
import { listKeys, MESSAGES } from './messages';

const PLURAL_FORMS = { en: ['one', 'other'], ar: ['zero', 'one', 'two', 'few', 'many', 'other'] };
const CLIENT_ERROR_CODES = ['network_error', 'timeout', 'location_denied', 'location_unavailable'];
const UNTRANSLATED_KEYS = ['settings.languages.en'];

// In each key, * stands for a value of the API's enum.
const KEY_TEMPLATES_BY_ENUM = {
  AdminOrderAction: 'admin.actions.*.label',
  ApprovalStatus: 'partners.statuses.*',
  AuditAction: 'admin.audit.actions.*',
  CostBearer: 'admin.parties.*',
  Cuisine: 'common.cuisines.*',
  DealStatus: 'dealEditor.statuses.*',
  FlagKind: 'admin.flags.*.label',
  ImportField: 'catalogImport.fields.*',
  LedgerKind: 'wallet.kinds.*',
  MissingItemPolicy: 'checkout.missingItem.*.label',
  OfferStatus: 'admin.order.offerStatuses.*',
  OrderStatus: 'common.orderStatuses.*',
  ParcelSize: 'common.parcelSizes.*',
  PaymentStatus: 'orders.paymentStatuses.*',
  PayMethod: 'common.payMethods.*',
  ProblemCategory: 'problems.categories.*',
  ReasonCode: 'errors.*',
  RecommendationReason: 'browse.reasons.*',
  RefusalCause: 'catalogImport.causes.*',
  Season: 'deals.seasons.*',
  SettlementKind: 'settlement.kinds.*',
  StoreType: 'common.storeTypes.*',
  VehicleType: 'common.vehicleTypes.*',
};

const KEYS = listKeys('en');
const PLAIN_KEYS = KEYS.filter((key) => key in MESSAGES.en);
const PLURAL_KEYS = KEYS.filter((key) => !(key in MESSAGES.en));

const listEnumValues = (enumName) => openApiDocument.components.schemas[enumName].enum;
const joinPlaceholders = (text) => [...new Set(text.match(/{{\w+}}/g))].sort().join();
const hasSamePlaceholders = (arabicKey, englishKey) =>
  joinPlaceholders(MESSAGES.ar[arabicKey]) === joinPlaceholders(MESSAGES.en[englishKey]);

test('both languages have the same keys', () => {
  expect(listKeys('ar').sort()).toEqual(listKeys('en').sort());
});

test.each(['en', 'ar'])('every plural key has all the forms of %s', (language) => {
  const expectedKeys = PLURAL_KEYS.flatMap((key) => PLURAL_FORMS[language].map((form) => `${key}_${form}`));

  expect(expectedKeys.filter((key) => !MESSAGES[language][key])).toEqual([]);
});

test('a text has the same placeholders in both languages', () => {
  expect(PLAIN_KEYS.filter((key) => !hasSamePlaceholders(key, key))).toEqual([]);
});

test.each(['few', 'many', 'other'])(
  'the Arabic %s form has the placeholders of the English plural',
  (form) => {
    expect(PLURAL_KEYS.filter((key) => !hasSamePlaceholders(`${key}_${form}`, `${key}_other`))).toEqual([]);
  },
);

test('every English text that has words is translated into Arabic script', () => {
  const keysWithWords = PLAIN_KEYS.filter((key) => /[a-z]/i.test(MESSAGES.en[key].replace(/{{\w+}}/g, '')));

  expect(keysWithWords.filter((key) => !/[ء-ي]/.test(MESSAGES.ar[key]))).toEqual(UNTRANSLATED_KEYS);
});

test.each(Object.entries(KEY_TEMPLATES_BY_ENUM))('every %s has a text at %s', (enumName, keyTemplate) => {
  const expectedKeys = listEnumValues(enumName).map((value) => keyTemplate.replace('*', value));

  expect(expectedKeys.filter((key) => !KEYS.includes(key))).toEqual([]);
});

test('every error text belongs to a reason code', () => {
  const expectedKeys = [...listEnumValues('ReasonCode'), ...CLIENT_ERROR_CODES].map(
    (code) => `errors.${code}`,
  );

  expect(KEYS.filter((key) => key.startsWith('errors.') && !expectedKeys.includes(key))).toEqual([]);
});
