import { useTranslation } from 'react-i18next';

import FormField from '../../forms/FormField';

export default function ContactFields({ form }) {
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
      <FormField
        form={form}
        name="phone"
        icon="call-outline"
        label={t('storeProfile.fields.phone')}
        hint={t('storeProfile.fields.phoneHint')}
        direction="ltr"
        inputMode="tel"
        autoComplete="tel"
      />
    </>
  );
}
