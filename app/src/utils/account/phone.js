/** The countries in the picker. A number of any other country is typed with its + prefix. */
export const CALLING_CODES = {
  EG: '+20',
  KW: '+965',
  SA: '+966',
  AE: '+971',
  QA: '+974',
  BH: '+973',
  OM: '+968',
  JO: '+962',
  IQ: '+964',
  LB: '+961',
  PS: '+970',
  SY: '+963',
  YE: '+967',
  SD: '+249',
  LY: '+218',
  TN: '+216',
  DZ: '+213',
  MA: '+212',
  GB: '+44',
  US: '+1',
};

/** Splits an international number. If its calling code is not listed, `country` is null and the text stays whole. */
export function splitPhone(phone) {
  const country = Object.keys(CALLING_CODES).find((code) => phone.startsWith(CALLING_CODES[code])) ?? null;
  return {
    country,
    nationalNumber: country ? phone.slice(CALLING_CODES[country].length).trimStart() : phone,
  };
}

/** Prefixes the calling code of `country`, unless `text` already begins with + or 00. */
export function buildInternationalPhone(text, country) {
  // A number pasted from a contact list can contain invisible direction marks.
  const phone = text
    .replace(/[^\d+ ]/g, '')
    .trimStart()
    .replace(/^00/, '+');
  return phone.startsWith('+') ? phone : `${CALLING_CODES[country]}${phone}`;
}
