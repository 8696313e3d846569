import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useApiForm } from '../../../hooks/forms/useApiForm';
import Button from '../../controls/Button';
import DateTimeField from '../../forms/DateTimeField';
import FormField from '../../forms/FormField';
import Sheet from '../../overlays/Sheet';
import Row from '../../ui/Row';
import IntervalsEditor from './IntervalsEditor';

/** Edits one dated override. `onRemove` is omitted for a new one. */
export default function OverrideSheet({ override, onConfirm, onRemove, onClose }) {
  const { t } = useTranslation();
  const form = useApiForm({ schemaName: 'HoursOverrideInput', defaultValues: override });

  const validateEndDate = (endsOn, { startsOn }) =>
    endsOn >= startsOn || t('storeProfile.overrides.dateOrder');

  const renderDateField = (name, rules) => (
    <Controller
      control={form.control}
      name={name}
      rules={rules}
      render={({ field, fieldState }) => (
        <DateTimeField
          mode="date"
          label={t(`storeProfile.overrides.${name}`)}
          value={field.value}
          error={fieldState.error?.message}
          style={styles.dateField}
          onChange={field.onChange}
        />
      )}
    />
  );

  return (
    <Sheet
      title={t('storeProfile.overrides.title')}
      footer={
        <Button label={t('storeProfile.hours.confirm')} onPress={form.createSubmitHandler(onConfirm)} />
      }
      hasUnsavedChanges={form.hasUnsavedChanges}
      onClose={onClose}
    >
      <FormField
        form={form}
        name="label"
        label={t('storeProfile.overrides.label')}
        placeholder={t('storeProfile.overrides.labelPlaceholder')}
      />
      <Row align="flex-start" wrap>
        {renderDateField('startsOn', { deps: ['endsOn'] })}
        {renderDateField('endsOn', { validate: validateEndDate })}
      </Row>
      <Controller
        control={form.control}
        name="intervals"
        render={({ field }) => <IntervalsEditor intervals={field.value} onChange={field.onChange} />}
      />
      {onRemove && (
        <Button
          compact
          variant="destructiveText"
          icon="trash-outline"
          label={t('storeProfile.overrides.remove')}
          onPress={onRemove}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  dateField: { flexGrow: 1, flexBasis: 160 },
});
