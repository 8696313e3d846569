import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import OptionSheet from './OptionSheet';
import PickerField from './PickerField';

export default function SelectField({ label, options, value, onChange, ...fieldProps }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label={label}
        valueText={options.find((option) => option.value === value)?.label}
        placeholder={t('common.choose')}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
