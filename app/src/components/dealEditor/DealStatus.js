import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/core/useFormat';
import Tag from '../ui/Tag';
import Text from '../ui/Text';

const TONES = {
  live: 'success',
  scheduled: 'info',
  exhausted: 'warning',
  ended: 'secondary',
  revoked: 'error',
};
const TIME_KEYS = { live: 'ends', scheduled: 'starts', exhausted: 'ends', ended: 'ended', revoked: 'ended' };

/** The status of a coupon or flash sale, and the time that matters in that status. */
export default function DealStatus({ deal: { status, startsAt, endsAt }, timeZone }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormat();
  const time = formatDayAndTime(status === 'scheduled' ? startsAt : endsAt, timeZone);
  return (
    <>
      <Tag tone={TONES[status]} label={t(`dealEditor.statuses.${status}`)} />
      <Text variant="caption" color="hint">
        {t(`dealEditor.times.${TIME_KEYS[status]}`, { time })}
      </Text>
    </>
  );
}
