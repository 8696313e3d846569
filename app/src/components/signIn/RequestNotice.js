import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';

import Notice from '../ui/Notice';

const SLOW_REQUEST_THRESHOLD_MS = 5000;

/** Shows `errorMessage`, or says that the pending request is slow. */
export default function RequestNotice({ isPending, errorMessage }) {
  const { t } = useTranslation();
  const [hasPassedThreshold] = useDebounce(isPending, SLOW_REQUEST_THRESHOLD_MS);

  if (isPending) return hasPassedThreshold ? <Notice art="hourglass" message={t('signIn.slow')} /> : null;
  return errorMessage ? <Notice tone="error" icon="alert-circle" message={errorMessage} /> : null;
}
