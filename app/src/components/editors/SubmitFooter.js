import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Button from '../controls/Button';
import FieldError from '../forms/FieldError';

/** The submit button of a useApiForm `form`, under its error, since the invalid field may be scrolled away. */
export default function SubmitFooter({ form, label, disabled, onSubmit }) {
  const { t } = useTranslation();
  const { errors } = useFormState({ control: form.control });
  const hasErrors = Object.keys(errors).length > 0;

  return (
    <>
      {hasErrors && <FieldError message={errors.root?.message ?? t('errors.validation_failed')} />}
      <Button
        label={label}
        loading={form.isSubmitting}
        disabled={disabled}
        onPress={form.createSubmitHandler(onSubmit)}
      />
    </>
  );
}
