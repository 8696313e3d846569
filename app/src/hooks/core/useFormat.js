import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getServerTime } from '../../services/serverClock';
import { createFormatters } from '../../utils/format';

export function useFormat() {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  return useMemo(() => createFormatters({ language, t, getCurrentTime: getServerTime }), [language, t]);
}
