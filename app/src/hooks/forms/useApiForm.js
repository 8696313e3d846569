import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ApiError } from '../../services/apiClient';
import inputRules from '../../services/generated/inputRules.json';
import { parseFormValues } from '../../utils/validation';
import { useErrorMessage } from '../core/useErrorMessage';

/**
 * A react-hook-form form for the request model `schemaName` of the OpenAPI file, whose rules FormField applies.
 * `fieldsByErrorCode` names the field beside which a reason code is shown, as in `{ invalid_phone: 'phone' }`.
 */
export function useApiForm({ schemaName, defaultValues, fieldsByErrorCode = {} }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const form = useForm({ defaultValues });
  const { isDirty, isSubmitting, isSubmitSuccessful } = form.formState;
  const rulesByField = inputRules[schemaName];

  function showServerError(error) {
    form.setError('root', { message: getErrorMessage(error) });
    if (error.code in fieldsByErrorCode) {
      form.setError(
        fieldsByErrorCode[error.code],
        { message: getErrorMessage(error) },
        { shouldFocus: true },
      );
    }
    for (const fieldName of Object.keys(error.details.fields ?? {})) {
      if (form.getValues(fieldName) !== undefined) {
        form.setError(fieldName, { message: t('common.validation.invalid') });
      }
    }
  }

  /** Returns a press handler that validates the form and awaits `submitValues(values)`. */
  const createSubmitHandler = (submitValues) => () =>
    form.handleSubmit(async (values) => {
      try {
        await submitValues(parseFormValues(rulesByField, values));
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        showServerError(error);
      }
    })();

  return {
    ...form,
    rulesByField,
    isSubmitting,
    hasUnsavedChanges: isDirty && !isSubmitting && !isSubmitSuccessful,
    createSubmitHandler,
  };
}
