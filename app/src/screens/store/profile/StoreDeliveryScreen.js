import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import FieldPair from '../../../components/editors/FieldPair';
import FormCard from '../../../components/editors/FormCard';
import FormField from '../../../components/forms/FormField';
import StorePinField from '../../../components/storeProfile/fields/StorePinField';
import StoreEditorFrame from '../../../components/storeProfile/StoreEditorFrame';
import { useApiForm } from '../../../hooks/forms/useApiForm';
import { findViolation } from '../../../utils/validation';

export default function StoreDeliveryScreen({ route }) {
  const { t } = useTranslation();
  const { city, currency, deliveryFee, minOrder, prepMinutes, deliveryRadiusKm, lat, lng } =
    route.params.store;
  const form = useApiForm({
    schemaName: 'OwnStoreUpdate',
    defaultValues: {
      deliveryFee,
      minOrder,
      prepMinutes: String(prepMinutes),
      deliveryRadiusKm: String(deliveryRadiusKm),
      location: { lat, lng },
    },
    fieldsByErrorCode: { city_not_served: 'location', different_city: 'location' },
  });
  const radiusText = useWatch({ control: form.control, name: 'deliveryRadiusKm' });
  const isRadiusValid = findViolation(form.rulesByField.deliveryRadiusKm, radiusText) === null;

  const renderField = (name, fieldProps) => (
    <FormField
      form={form}
      name={name}
      rule={{ required: true }}
      label={t(`storeProfile.delivery.${name}`)}
      {...fieldProps}
    />
  );

  return (
    <StoreEditorFrame title={t('storeProfile.delivery.title')} form={form}>
      <FormCard
        icon="cash"
        tone="success"
        title={t('storeProfile.delivery.fees')}
        hint={t('storeProfile.delivery.feesHint')}
      >
        <FieldPair>
          {renderField('deliveryFee', { currency })}
          {renderField('minOrder', { currency })}
        </FieldPair>
      </FormCard>
      <FormCard
        icon="bicycle"
        title={t('storeProfile.delivery.reach')}
        hint={t('storeProfile.delivery.reachHint')}
      >
        <FieldPair>
          {renderField('prepMinutes', { suffix: t('storeProfile.delivery.minutesUnit') })}
          {renderField('deliveryRadiusKm', { suffix: t('storeProfile.delivery.kilometersUnit') })}
        </FieldPair>
      </FormCard>
      <StorePinField
        form={form}
        defaultPoint={city.center}
        radiusKm={isRadiusValid ? Number(radiusText) : undefined}
      />
    </StoreEditorFrame>
  );
}
