import { useTranslation } from 'react-i18next';

import FormField from '../forms/FormField';
import PhoneField from '../forms/PhoneField';

/** The name and contact number of a UserUpdate `form`. */
export default function ProfileFields({ form, hasPhoneField = true }) {
  const { t } = useTranslation();
  return (
    <>
      <FormField
        form={form}
        name="name"
        label={t('account.profile.name')}
        icon="person-outline"
        autoComplete="name"
        autoCapitalize="words"
      />
      {hasPhoneField && (
        <PhoneField
          form={form}
          name="contactPhone"
          label={t('account.profile.contactPhone')}
          hint={t('account.profile.contactPhoneHint')}
        />
      )}
    </>
  );
}
