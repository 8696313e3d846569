import { useTranslation } from 'react-i18next';

import { useRemainingSeconds } from '../../hooks/core/useServerTime';
import { formatCountdown } from '../../utils/format';
import Tag from '../ui/Tag';

const URGENT_SECONDS = 180;

/** The time left to answer before `deadline`. */
export default function CountdownTag({ deadline }) {
  const { t } = useTranslation();
  const remainingSeconds = useRemainingSeconds(deadline);
  return (
    <Tag
      icon="timer-outline"
      tone={remainingSeconds <= URGENT_SECONDS ? 'error' : 'secondary'}
      label={t('orders.answerIn', { time: formatCountdown(remainingSeconds) })}
    />
  );
}
