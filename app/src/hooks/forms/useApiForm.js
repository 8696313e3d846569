import { useEffect, useEffectEvent } from 'react';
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
  const { t, i18n } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const form = useForm({ defaultValues });
  const { errors, isDirty, isSubmitting, isSubmitSuccessful } = form.formState;
  const rulesByField = inputRules[schemaName];

  function setServerError(fieldName, { code, details }, options) {
    const isInvalidValue = code === 'validation_failed' && fieldName !== 'root';
    const message = isInvalidValue ? t('common.validation.invalid') : getErrorMessage({ code });
    form.setError(fieldName, { type: 'server', code, details, message }, options);
  }

  function showServerError({ code, details }) {
    setServerError('root', { code, details });
    if (code in fieldsByErrorCode) setServerError(fieldsByErrorCode[code], { code }, { shouldFocus: true });
    for (const fieldName of Object.keys(details.fields ?? {})) {
      if (form.getValues(fieldName) !== undefined) setServerError(fieldName, { code: 'validation_failed' });
    }
  }

  // The form holds its errors as text, so they are produced again in the new language.
  const translateErrors = useEffectEvent(() => {
    for (const [fieldName, error] of Object.entries(errors)) {
      if (error.type === 'server') setServerError(fieldName, error);
      else form.trigger(fieldName);
    }
  });
  useEffect(() => translateErrors(), [i18n.language]);

  // The form-wide error describes the submitted values, so an edit removes it.
  const { clearErrors, subscribe } = form;
  const hasRootError = 'root' in errors;
  useEffect(() => {
    if (!hasRootError) return undefined;
    return subscribe({ formState: { values: true }, callback: () => clearErrors('root') });
  }, [hasRootError, clearErrors, subscribe]);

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
