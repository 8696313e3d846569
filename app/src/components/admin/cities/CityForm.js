import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSaveCity } from '../../../hooks/admin/useAdminCities';
import { useApiForm } from '../../../hooks/forms/useApiForm';
import { useDiscardGuard } from '../../../hooks/forms/useDiscardGuard';
import { showToast } from '../../../state/overlayStore';
import { buildCityFormValues } from '../../../utils/admin/cityForm';
import BilingualFields from '../../editors/BilingualFields';
import FormCard from '../../editors/FormCard';
import SubmitFooter from '../../editors/SubmitFooter';
import IntroCard from '../../layout/IntroCard';
import Screen from '../../layout/Screen';
import CountryFields from './CountryFields';
import ServiceAreaCard from './ServiceAreaCard';
import TariffCards from './TariffCards';

/** Edits `city`, or creates one if it is undefined. */
export default function CityForm({ title, city, countries }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveCity = useSaveCity(city?.id);
  const form = useApiForm({ schemaName: 'CityInput', defaultValues: buildCityFormValues(city) });
  const countryCode = useWatch({ control: form.control, name: 'country' });
  const country = countries.find(({ code }) => code === countryCode);
  useDiscardGuard(form.hasUnsavedChanges);

  async function submitCity(cityInput) {
    await saveCity.mutateAsync(cityInput);
    showToast({ message: t(city ? 'common.saved' : 'cities.editor.created') });
    navigation.goBack();
  }

  return (
    <Screen
      scroll
      title={title}
      footer={
        <SubmitFooter
          form={form}
          label={t(city ? 'common.save' : 'cities.editor.create')}
          onSubmit={submitCity}
        />
      }
    >
      {!city && (
        <IntroCard
          art="city"
          title={t('cities.editor.introduction.title')}
          message={t('cities.editor.introduction.message')}
        />
      )}
      <FormCard
        icon="business"
        title={t('cities.editor.identity.title')}
        hint={t('cities.editor.identity.subtitle')}
      >
        <BilingualFields form={form} />
        <CountryFields
          form={form}
          countries={countries}
          country={country}
          isCurrencyLocked={Boolean(city?.isCurrencyLocked)}
        />
      </FormCard>
      {country && (
        <>
          <ServiceAreaCard form={form} country={country} />
          <TariffCards form={form} />
        </>
      )}
    </Screen>
  );
}
