import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useApiForm } from '../../../hooks/forms/useApiForm';
import { clampChoiceRange, EMPTY_OPTION } from '../../../utils/catalog/addons';
import Button from '../../controls/Button';
import QuantityStepper from '../../controls/QuantityStepper';
import FormCard from '../../editors/FormCard';
import NameFields from '../../editors/NameFields';
import SubmitFooter from '../../editors/SubmitFooter';
import Sheet from '../../overlays/Sheet';
import Row from '../../ui/Row';
import Text from '../../ui/Text';
import AddonOptionCard from './AddonOptionCard';

/** Edits one add-on group. `onRemove` is omitted for a new one. */
export default function AddonGroupSheet({ group, currency, onConfirm, onRemove, onClose }) {
  const { t } = useTranslation();
  const form = useApiForm({ schemaName: 'AddonGroupInput', defaultValues: group });
  const { fields: options, append, remove } = useFieldArray({ control: form.control, name: 'options' });
  const [min, max] = useWatch({ control: form.control, name: ['min', 'max'] });
  const range = clampChoiceRange({ min, max }, options.length);

  const renderStepper = (name, bounds) => (
    <Row>
      <Text variant="bodyLarge" grow>
        {t(`catalog.addons.${name}`)}
      </Text>
      <QuantityStepper
        name={t(`catalog.addons.${name}`)}
        value={range[name]}
        onChange={(value) => form.setValue(name, value, { shouldDirty: true })}
        {...bounds}
      />
    </Row>
  );

  return (
    <Sheet
      title={t('catalog.addons.groupTitle')}
      footer={
        <SubmitFooter
          form={form}
          label={t('catalog.addons.confirm')}
          onSubmit={(values) => onConfirm({ ...values, ...range })}
        />
      }
      hasUnsavedChanges={form.hasUnsavedChanges}
      onClose={onClose}
    >
      <Row align="flex-start">
        <NameFields form={form} style={styles.field} />
      </Row>
      <Text variant="subtitle">{t('catalog.addons.options')}</Text>
      {options.map((option, index) => (
        <AddonOptionCard
          key={option.id}
          form={form}
          index={index}
          currency={currency}
          onRemove={options.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      {options.length < form.rulesByField.options.maxItems && (
        <Button
          compact
          variant="tinted"
          icon="add"
          label={t('catalog.addons.addOption')}
          onPress={() => append(EMPTY_OPTION)}
        />
      )}
      <FormCard
        icon="options"
        tone="warning"
        title={t('catalog.addons.limits')}
        hint={t(range.min > 0 ? 'catalog.addons.requiredHint' : 'catalog.addons.optionalHint')}
      >
        {renderStepper('min', { min: 0, max: range.max })}
        {renderStepper('max', { min: 1, max: options.length })}
      </FormCard>
      {onRemove && (
        <Button
          compact
          variant="destructiveText"
          icon="trash-outline"
          label={t('catalog.addons.removeGroup')}
          onPress={onRemove}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
});
