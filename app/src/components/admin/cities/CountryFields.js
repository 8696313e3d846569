import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAdminCities } from '../../../hooks/admin/useAdminCities';
import { useFormat } from '../../../hooks/core/useFormat';
import { buildCountryDefaults } from '../../../utils/admin/cityForm';
import SelectField from '../../forms/SelectField';

/** The `country`, `currency` and `timeZone` fields of the city editor. `country` is the selected CountryOption. */
export default function CountryFields({ form, countries, country, isCurrencyLocked }) {
  const { t, i18n } = useTranslation();
  const { getTranslation } = useFormat();
  const { data: cities = [] } = useAdminCities();
  const [currency, timeZone] = useWatch({ control: form.control, name: ['currency', 'timeZone'] });
  const { fieldState } = useController({
    control: form.control,
    name: 'country',
    rules: { required: t('common.validation.required') },
  });

  // The region's countries, whose currency symbols the app translates, come first.
  const isRegional = (option) => i18n.exists(`common.currencies.${option.currency.code}`);
  const byName = [...countries].sort((first, second) =>
    getTranslation(first) < getTranslation(second) ? -1 : 1,
  );
  const sortedCountries = [...new Set([...byName.filter(isRegional), ...byName])];
  const currencies = [
    ...new Map(sortedCountries.map((option) => [option.currency.code, option.currency])).values(),
  ];
  const buildOptions = (entries, valueKey) =>
    entries.map((entry) => ({ value: entry[valueKey], label: getTranslation(entry) }));

  const setValue = (name, value) => form.setValue(name, value, { shouldDirty: true, shouldValidate: true });

  function selectCountry(code) {
    const selectedCountry = countries.find((option) => option.code === code);
    const defaults = buildCountryDefaults(selectedCountry, form.getValues(), cities, isCurrencyLocked);
    Object.entries(defaults).forEach(([name, value]) => setValue(name, value));
  }

  return (
    <>
      <SelectField
        label={t('cities.editor.country')}
        options={buildOptions(sortedCountries, 'code').map((option) => ({
          ...option,
          country: option.value,
        }))}
        value={country?.code}
        hint={country ? undefined : t('cities.editor.chooseCountryFirst')}
        error={fieldState.error?.message}
        onChange={selectCountry}
      />
      {country && (
        <>
          <SelectField
            label={t('cities.editor.currency')}
            options={buildOptions(currencies, 'code')}
            value={currency}
            disabled={isCurrencyLocked}
            icon={isCurrencyLocked ? 'lock-closed-outline' : undefined}
            hint={isCurrencyLocked ? t('cities.editor.currencyLocked') : undefined}
            onChange={(code) => setValue('currency', code)}
          />
          <SelectField
            label={t('cities.editor.timeZone')}
            options={buildOptions(country.timeZones, 'id')}
            value={timeZone}
            onChange={(id) => setValue('timeZone', id)}
          />
        </>
      )}
    </>
  );
}
