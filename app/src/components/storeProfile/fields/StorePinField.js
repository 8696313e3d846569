import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import PinField from '../../maps/PinField';

/** The `location` field of `form`. */
export default function StorePinField({ form, ...pinProps }) {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({
    control: form.control,
    name: 'location',
    rules: { required: t('storeProfile.fields.pinRequired') },
  });

  return (
    <PinField
      label={t('storeProfile.fields.pin')}
      markerKind="store"
      value={value}
      error={fieldState.error?.message}
      onChange={onChange}
      {...pinProps}
    />
  );
}
