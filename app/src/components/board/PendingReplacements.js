import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/core/useFormat';
import Notice from '../ui/Notice';

export default function PendingReplacements({ order }) {
  const { t } = useTranslation();
  const { formatTime, getTranslation } = useFormat();
  return order.replacements.map((replacement) => (
    <Notice
      key={replacement.lineId}
      tone="info"
      icon="swap-horizontal"
      message={t('board.missing.pending', {
        name: getTranslation(replacement),
        time: formatTime(replacement.expiresAt, order.timeZone),
      })}
    />
  ));
}
