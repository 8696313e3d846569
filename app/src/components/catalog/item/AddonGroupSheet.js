import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useApiForm } from '../../../hooks/forms/useApiForm';
import { clampChoiceRange, EMPTY_OPTION } from '../../../utils/catalog/addons';
import Button from '../../controls/Button';
import BilingualFields from '../../editors/BilingualFields';
import SubmitFooter from '../../editors/SubmitFooter';
import Sheet from '../../overlays/Sheet';
import Row from '../../ui/Row';
import AddonOptionCard from './AddonOptionCard';
import ChoiceRangeField from './ChoiceRangeField';

/** Edits one add-on group. `onRemove` is omitted for a new one. */
export default function AddonGroupSheet({ group, currency, onConfirm, onRemove, onClose }) {
  const { t } = useTranslation();
  const form = useApiForm({ schemaName: 'AddonGroupInput', defaultValues: group });
  const { fields: options, append, remove } = useFieldArray({ control: form.control, name: 'options' });
  const [min, max] = useWatch({ control: form.control, name: ['min', 'max'] });
  const range = clampChoiceRange({ min, max }, options.length);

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
        <BilingualFields form={form} style={styles.field} />
      </Row>
      <ChoiceRangeField
        range={range}
        optionCount={options.length}
        onChange={(name, value) => form.setValue(name, value, { shouldDirty: true })}
      />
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
