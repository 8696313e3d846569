const NEW_CITY_VALUES = {
  nameEn: '',
  nameAr: '',
  country: null,
  currency: null,
  timeZone: null,
  center: null,
  radiusKm: '15',
  commissionPercent: '15',
};

const TARIFF_FIELD_NAMES = [
  'riderBasePay',
  'riderPayPerKm',
  'riderCashLimit',
  'parcelBaseFee',
  'parcelFeePerKm',
  'parcelMediumSurcharge',
  'parcelLargeSurcharge',
];

/** Returns the editor's initial values for `city`, or for a new city if it is undefined. */
export function buildCityFormValues(city) {
  const fieldNames = [...Object.keys(NEW_CITY_VALUES), ...TARIFF_FIELD_NAMES];
  const source = city ?? NEW_CITY_VALUES;
  return Object.fromEntries(fieldNames.map((name) => [name, name in source ? source[name] : '']));
}

/** Returns the values that choosing `country` fills in. Empty tariffs come from a city with its currency. */
export function buildCountryDefaults(country, values, cities, isCurrencyLocked) {
  const currency = isCurrencyLocked ? values.currency : country.currency.code;
  const similarCity = cities.find((city) => city.currency === currency);
  const emptyFieldNames = similarCity ? TARIFF_FIELD_NAMES.filter((name) => values[name] === '') : [];
  return {
    country: country.code,
    currency,
    timeZone: country.timeZones[0].id,
    ...Object.fromEntries(emptyFieldNames.map((name) => [name, similarCity[name]])),
  };
}
