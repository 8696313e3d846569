import { useTranslation } from 'react-i18next';

import BilingualFields from '../../../components/editors/BilingualFields';
import FormCard from '../../../components/editors/FormCard';
import ContactFields from '../../../components/storeProfile/fields/ContactFields';
import CuisinesField from '../../../components/storeProfile/fields/CuisinesField';
import StoreEditorFrame from '../../../components/storeProfile/StoreEditorFrame';
import { useApiForm } from '../../../hooks/forms/useApiForm';

export default function StoreDetailsScreen({ route }) {
  const { t } = useTranslation();
  const { city, type, nameEn, nameAr, cuisines, addressLine, phone } = route.params.store;
  const form = useApiForm({
    schemaName: 'OwnStoreUpdate',
    defaultValues: { nameEn, nameAr, cuisines, addressLine, phone: phone ?? '' },
    fieldsByErrorCode: { invalid_phone: 'phone' },
  });

  return (
    <StoreEditorFrame title={t('storeProfile.details.title')} form={form}>
      <FormCard
        icon="storefront"
        title={t('storeProfile.details.name')}
        hint={t('storeProfile.details.nameHint')}
      >
        <BilingualFields form={form} />
      </FormCard>
      <FormCard
        icon="pricetags"
        tone="warning"
        title={t('storeProfile.details.cuisines')}
        hint={t('storeProfile.details.cuisinesHint', { limit: form.rulesByField.cuisines.maxItems })}
      >
        <CuisinesField form={form} storeType={type} />
      </FormCard>
      <FormCard icon="call" tone="info" title={t('storeProfile.details.contact')}>
        <ContactFields form={form} country={city.country} />
      </FormCard>
    </StoreEditorFrame>
  );
}
