import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/** Returns a function that translates the reason code of an ApiError. */
export function useErrorMessage() {
  const { t } = useTranslation();
  return useCallback((error) => t([`errors.${error.code}`, 'errors.internal_error']), [t]);
}
