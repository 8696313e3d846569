import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import FormField from '../forms/FormField';

/**
 * The `nameEn` and `nameAr` fields of `form`, below `pathPrefix` if they are nested. At least one is required.
 * `rules` supplies the input rules of nested fields.
 */
export default function NameFields({ form, pathPrefix = '', rules = form.rulesByField, ...fieldProps }) {
  const { t } = useTranslation();
  const [englishPath, arabicPath] = [`${pathPrefix}nameEn`, `${pathPrefix}nameAr`];
  const arabicName = useWatch({ control: form.control, name: arabicPath });

  return (
    <>
      <FormField
        form={form}
        name={englishPath}
        rule={{ ...rules.nameEn, required: rules.nameEn.required || !arabicName?.trim() }}
        label={t('catalog.fields.nameEn')}
        direction="ltr"
        {...fieldProps}
      />
      <FormField
        form={form}
        name={arabicPath}
        rule={rules.nameAr}
        label={t('catalog.fields.nameAr')}
        direction="rtl"
        {...fieldProps}
      />
    </>
  );
}
