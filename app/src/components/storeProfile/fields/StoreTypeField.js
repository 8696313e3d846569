import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { STORE_TYPE_ART } from '../../../constants/art';
import ArtSelector from '../../controls/ArtSelector';
import Notice from '../../ui/Notice';

export default function StoreTypeField({ form }) {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
  } = useController({ control: form.control, name: 'type' });
  const options = Object.entries(STORE_TYPE_ART).map(([type, { art }]) => ({
    value: type,
    art,
    label: t(`common.storeTypes.${type}`),
  }));

  return (
    <>
      <ArtSelector options={options} value={value} onChange={onChange} />
      {value === 'pharmacy' && (
        <Notice tone="info" icon="information-circle" message={t('storeProfile.application.pharmacyRule')} />
      )}
    </>
  );
}
