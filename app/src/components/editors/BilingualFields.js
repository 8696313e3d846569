import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import FormField from '../forms/FormField';

const DIRECTIONS_BY_SUFFIX = { En: 'ltr', Ar: 'rtl' };

/**
 * The fields `${name}En` and `${name}Ar` of `form`, the app's language first. Unless `isOptional`, at least one is
 * required. Nested fields take a `pathPrefix` and their input `rules`.
 */
export default function BilingualFields({
  form,
  name = 'name',
  isOptional = false,
  pathPrefix = '',
  rules = form.rulesByField,
  ...fieldProps
}) {
  const { t, i18n } = useTranslation();
  const [firstSuffix, secondSuffix] = i18n.language === 'ar' ? ['Ar', 'En'] : ['En', 'Ar'];
  const secondText = useWatch({ control: form.control, name: `${pathPrefix}${name}${secondSuffix}` });
  const isFirstRequired = !isOptional && !secondText?.trim();
  const firstPath = `${pathPrefix}${name}${firstSuffix}`;
  const { getFieldState, trigger } = form;

  // Text in the second field resolves the error of an empty first one.
  useEffect(() => {
    if (getFieldState(firstPath).invalid) trigger(firstPath);
  }, [firstPath, getFieldState, isFirstRequired, trigger]);

  function renderField(suffix, isRequired) {
    const fieldName = `${name}${suffix}`;
    return (
      <FormField
        key={fieldName}
        form={form}
        name={`${pathPrefix}${fieldName}`}
        rule={{ ...rules[fieldName], required: rules[fieldName].required || isRequired }}
        label={t(`catalog.fields.${fieldName}`)}
        direction={DIRECTIONS_BY_SUFFIX[suffix]}
        {...fieldProps}
      />
    );
  }

  return [renderField(firstSuffix, isFirstRequired), renderField(secondSuffix, false)];
}
