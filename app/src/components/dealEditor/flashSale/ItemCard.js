import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../../hooks/core/useFormat';
import ItemPickerSheet from '../../browse/ItemPickerSheet';
import FormCard from '../../editors/FormCard';
import PickerField from '../../forms/PickerField';
import StoreField from '../StoreField';

/** Picks the `store` of `form`, then its `item`. */
export default function ItemCard({ form, cityId }) {
  const { t } = useTranslation();
  const { getTranslation } = useFormat();
  const [isPicking, setIsPicking] = useState(false);
  const store = useWatch({ control: form.control, name: 'store' });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'item',
    rules: { required: t('dealEditor.chooseItem') },
  });

  return (
    <FormCard icon="flash" tone="warning" title={t('dealEditor.itemOnSale')}>
      <StoreField required form={form} cityId={cityId} onChange={() => field.onChange(null)} />
      {store && (
        <PickerField
          label={t('dealEditor.fields.item')}
          valueText={field.value && getTranslation(field.value)}
          placeholder={t('common.choose')}
          error={fieldState.error?.message}
          onPress={() => setIsPicking(true)}
        />
      )}
      {isPicking && (
        <ItemPickerSheet
          storeId={store.id}
          title={t('dealEditor.chooseItem')}
          onSelect={field.onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </FormCard>
  );
}
