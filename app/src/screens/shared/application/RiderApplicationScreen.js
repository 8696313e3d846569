import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import ArtSelector from '../../../components/controls/ArtSelector';
import Button from '../../../components/controls/Button';
import FormCard from '../../../components/editors/FormCard';
import FormSkeleton from '../../../components/editors/FormSkeleton';
import FormField from '../../../components/forms/FormField';
import SelectField from '../../../components/forms/SelectField';
import IntroCard from '../../../components/layout/IntroCard';
import Screen from '../../../components/layout/Screen';
import EmptyState from '../../../components/states/EmptyState';
import QueryView from '../../../components/states/QueryView';
import { VEHICLE_ART } from '../../../constants/art';
import { useUser } from '../../../hooks/account/useAccount';
import { useRiderApplication, useSubmitRiderApplication } from '../../../hooks/account/useRiderApplication';
import { useCities } from '../../../hooks/addresses/useCities';
import { useDestination } from '../../../hooks/addresses/useDestination';
import { useFormat } from '../../../hooks/core/useFormat';
import { useApiForm } from '../../../hooks/forms/useApiForm';
import { useDiscardGuard } from '../../../hooks/forms/useDiscardGuard';

function RiderApplicationForm({ application, cities }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getTranslation } = useFormat();
  const destination = useDestination();
  const submitApplication = useSubmitRiderApplication();
  const preferredCityId = application?.cityId ?? destination.city?.id;
  const form = useApiForm({
    schemaName: 'RiderApplicationInput',
    defaultValues: {
      cityId: (cities.find(({ id }) => id === preferredCityId) ?? cities[0]).id,
      vehicleType: application?.vehicleType ?? 'motorcycle',
      plateNumber: application?.plateNumber ?? '',
    },
  });
  const { field: cityField } = useController({ control: form.control, name: 'cityId' });
  const { field: vehicleField } = useController({ control: form.control, name: 'vehicleType' });
  const hasPlate = vehicleField.value !== 'bicycle';
  useDiscardGuard(form.hasUnsavedChanges);

  const sendApplication = form.createSubmitHandler(async (values) => {
    await submitApplication.mutateAsync({ ...values, plateNumber: hasPlate ? values.plateNumber : null });
    navigation.goBack();
  });

  return (
    <Screen
      title={t('account.riderApplication.title')}
      scroll
      footer={
        <Button
          label={t('account.riderApplication.submit')}
          loading={form.isSubmitting}
          onPress={sendApplication}
        />
      }
    >
      <IntroCard
        art="map"
        title={t('account.riderApplication.introTitle')}
        message={t('account.riderApplication.introMessage')}
      />
      <FormCard icon="location" title={t('account.riderApplication.where')}>
        <SelectField
          label={t('account.city')}
          options={cities.map((city) => ({ value: city.id, label: getTranslation(city) }))}
          value={cityField.value}
          onChange={cityField.onChange}
        />
      </FormCard>
      <FormCard icon="bicycle" title={t('account.riderApplication.vehicle')}>
        <ArtSelector
          options={Object.entries(VEHICLE_ART).map(([value, art]) => ({
            value,
            art,
            label: t(`common.vehicleTypes.${value}`),
          }))}
          value={vehicleField.value}
          onChange={vehicleField.onChange}
        />
        {hasPlate && (
          <FormField
            form={form}
            name="plateNumber"
            label={t('account.riderApplication.plateNumber')}
            hint={t('account.riderApplication.plateNumberHint')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        )}
      </FormCard>
    </Screen>
  );
}

export default function RiderApplicationScreen() {
  const { t } = useTranslation();
  // Read once, so that sending a first application does not replace the form with a loading state.
  const [hasApplied] = useState(useUser().approvalStatus !== null);
  const citiesQuery = useCities();
  const applicationQuery = useRiderApplication({ enabled: hasApplied });
  const isAwaitingApplication = hasApplied && !applicationQuery.data;

  if (citiesQuery.data?.length > 0 && !isAwaitingApplication) {
    return <RiderApplicationForm application={applicationQuery.data} cities={citiesQuery.data} />;
  }
  return (
    <Screen title={t('account.riderApplication.title')} scroll onRefresh={citiesQuery.refetch}>
      <QueryView query={isAwaitingApplication ? applicationQuery : citiesQuery} skeleton={<FormSkeleton />}>
        {() => (
          <EmptyState
            illustration="city"
            title={t('addresses.city.empty.title')}
            message={t('account.riderApplication.noCities')}
          />
        )}
      </QueryView>
    </Screen>
  );
}
