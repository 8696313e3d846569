import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePartnerText } from '../../hooks/admin/usePartnerText';
import { useFormat } from '../../hooks/core/useFormat';
import { useApiForm } from '../../hooks/forms/useApiForm';
import { useDiscardGuard } from '../../hooks/forms/useDiscardGuard';
import { useSubmitStoreApplication } from '../../hooks/store/useOwnStore';
import { useDestinationStore } from '../../state/destinationStore';
import { DEFAULT_INTERVAL, replaceDayIntervals, WEEKDAYS } from '../../utils/storeProfile/hours';
import BilingualFields from '../editors/BilingualFields';
import FormCard from '../editors/FormCard';
import SubmitFooter from '../editors/SubmitFooter';
import SelectField from '../forms/SelectField';
import IntroCard from '../layout/IntroCard';
import Screen from '../layout/Screen';
import Notice from '../ui/Notice';
import SectionTitle from '../ui/SectionTitle';
import ContactFields from './fields/ContactFields';
import StorePinField from './fields/StorePinField';
import StoreTypeField from './fields/StoreTypeField';
import WeeklyHoursField from './hours/WeeklyHoursField';

function buildDefaultValues(store) {
  return {
    type: store?.type ?? 'restaurant',
    nameEn: store?.nameEn ?? '',
    nameAr: store?.nameAr ?? '',
    addressLine: store?.addressLine ?? '',
    phone: store?.phone ?? '',
    location: store ? { lat: store.lat, lng: store.lng } : null,
    hours: store?.hours ?? replaceDayIntervals([], WEEKDAYS, [DEFAULT_INTERVAL]),
  };
}

/** `store` is the earlier application, if there is one. The server derives the city from the pin. */
export default function ApplicationForm({ title, store, cities }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getTranslation } = useFormat();
  const { getReasonText } = usePartnerText();
  const submitApplication = useSubmitStoreApplication();
  const browsedCity = useDestinationStore((state) => state.city);
  const [cityId, setCityId] = useState((store?.city ?? browsedCity)?.id);
  const city = cities.find(({ id }) => id === cityId) ?? cities[0];
  const form = useApiForm({
    schemaName: 'StoreApplication',
    defaultValues: buildDefaultValues(store),
    fieldsByErrorCode: { invalid_phone: 'phone', city_not_served: 'location' },
  });
  useDiscardGuard(form.hasUnsavedChanges);

  function changeCity(newCityId) {
    setCityId(newCityId);
    if (newCityId !== city.id) form.setValue('location', null);
  }

  async function sendApplication({ location, ...details }) {
    await submitApplication.mutateAsync({ ...details, ...location });
    navigation.goBack();
  }

  return (
    <Screen
      scroll
      footer={
        <SubmitFooter form={form} label={t('storeProfile.application.submit')} onSubmit={sendApplication} />
      }
      title={title}
    >
      {store?.statusReason ? (
        <Notice
          icon="chatbox-ellipses"
          message={t('storeProfile.application.declined', { reason: getReasonText(store.statusReason) })}
        />
      ) : (
        <IntroCard
          art="store"
          title={t('storeProfile.application.introTitle')}
          message={t('storeProfile.application.intro')}
        />
      )}
      <FormCard
        icon="storefront"
        title={t('storeProfile.application.about')}
        hint={t('storeProfile.details.nameHint')}
      >
        <StoreTypeField form={form} />
        <BilingualFields form={form} />
      </FormCard>
      <FormCard
        icon="map"
        tone="info"
        title={t('storeProfile.application.location')}
        hint={t('storeProfile.application.locationHint')}
      >
        <SelectField
          label={t('storeProfile.fields.city')}
          options={cities.map((option) => ({ value: option.id, label: getTranslation(option) }))}
          value={city.id}
          onChange={changeCity}
        />
        <StorePinField form={form} defaultPoint={city.center} />
        <ContactFields form={form} country={city.country} />
      </FormCard>
      <SectionTitle title={t('storeProfile.hours.title')} />
      <WeeklyHoursField form={form} />
    </Screen>
  );
}
