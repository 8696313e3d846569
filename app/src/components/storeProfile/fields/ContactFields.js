import { useTranslation } from 'react-i18next';

import FormField from '../../forms/FormField';
import PhoneField from '../../forms/PhoneField';

export default function ContactFields({ form, country }) {
  const { t } = useTranslation();
  return (
    <>
      <FormField
        form={form}
        name="addressLine"
        icon="location-outline"
        label={t('storeProfile.fields.addressLine')}
        autoComplete="street-address"
      />
      <PhoneField
        form={form}
        name="phone"
        defaultCountry={country}
        label={t('storeProfile.fields.phone')}
        hint={t('storeProfile.fields.phoneHint')}
      />
    </>
  );
}
