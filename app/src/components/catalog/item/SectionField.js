import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../../hooks/core/useFormat';
import Button from '../../controls/Button';
import FieldError from '../../forms/FieldError';
import SelectField from '../../forms/SelectField';
import SectionSheet from '../SectionSheet';

/** The `sectionId` field of `form`. A section can be created without leaving the form. */
export default function SectionField({ form, sections }) {
  const { t } = useTranslation();
  const { getTranslation } = useFormat();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({
    control: form.control,
    name: 'sectionId',
    rules: { required: t('catalog.fields.sectionRequired') },
  });

  return (
    <>
      {sections.length > 0 && (
        <SelectField
          label={t('catalog.fields.section')}
          options={sections.map((section) => ({ value: section.id, label: getTranslation(section) }))}
          value={value}
          onChange={onChange}
        />
      )}
      <Button
        compact
        variant="tinted"
        icon="add"
        label={t('catalog.sections.add')}
        onPress={() => setIsSheetOpen(true)}
      />
      <FieldError message={error?.message} />
      {isSheetOpen && (
        <SectionSheet onSaved={({ id }) => onChange(id)} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
