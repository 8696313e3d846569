import { useTranslation } from 'react-i18next';

import { useFormat } from '../core/useFormat';

/** Returns a function that gives the name of a settlement account. A deleted rider no longer has one. */
export function useAccountName() {
  const { t } = useTranslation();
  const { getTranslation } = useFormat();
  return (account) => getTranslation(account) || t('settlement.formerRider');
}
