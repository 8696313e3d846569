import { useTranslation } from 'react-i18next';

import { getServerTime } from '../../services/serverClock';
import { createStoreLabels } from '../../utils/browse/storeLabels';
import { useFormat } from '../core/useFormat';

export function useStoreLabels() {
  const { t } = useTranslation();
  return createStoreLabels({ t, formatters: useFormat(), getCurrentTime: getServerTime });
}
