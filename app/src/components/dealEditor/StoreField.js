import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { useFormat } from '../../hooks/core/useFormat';
import StorePickerSheet from '../browse/StorePickerSheet';
import IconButton from '../controls/IconButton';
import PickerField from '../forms/PickerField';
import Row from '../ui/Row';

/** The `store` field of `form`. Unless it is `required`, it can be cleared to mean all stores of the city. */
export default function StoreField({ form, cityId, required = false, onChange }) {
  const { t } = useTranslation();
  const { getTranslation } = useFormat();
  const [isPicking, setIsPicking] = useState(false);
  const { field, fieldState } = useController({
    control: form.control,
    name: 'store',
    rules: { required: required && t('dealEditor.chooseStore'), onChange },
  });

  return (
    <Row align="flex-end">
      <PickerField
        label={t('dealEditor.fields.store')}
        valueText={field.value && getTranslation(field.value)}
        placeholder={t(required ? 'common.choose' : 'deals.allStores')}
        error={fieldState.error?.message}
        style={styles.field}
        onPress={() => setIsPicking(true)}
      />
      {!required && field.value && (
        <IconButton
          icon="close-circle"
          color="hint"
          label={t('dealEditor.clearStore')}
          style={styles.clearButton}
          onPress={() => field.onChange(null)}
        />
      )}
      {isPicking && (
        <StorePickerSheet
          cityId={cityId}
          title={t('dealEditor.chooseStore')}
          onSelect={field.onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ field: { flex: 1 }, clearButton: { marginBottom: spacing.xs } });
