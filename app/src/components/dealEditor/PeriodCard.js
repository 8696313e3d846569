import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/core/useFormat';
import { getServerTime } from '../../services/serverClock';
import FormCard from '../editors/FormCard';
import InstantField from './InstantField';

/** The `startsAt` and `endsAt` fields of `form`, in the time zone of `city`. */
export default function PeriodCard({ form, city }) {
  const { t } = useTranslation();
  const { getTranslation } = useFormat();

  function validateEnd(endsAt, { startsAt }) {
    if (Date.parse(endsAt) <= getServerTime()) return t('dealEditor.period.endInPast');
    return Date.parse(endsAt) > Date.parse(startsAt) || t('dealEditor.period.endBeforeStart');
  }

  return (
    <FormCard
      icon="calendar"
      tone="info"
      title={t('dealEditor.period.title')}
      hint={t('dealEditor.period.hint', { city: getTranslation(city) })}
    >
      <InstantField
        form={form}
        name="startsAt"
        rules={{ deps: ['endsAt'] }}
        timeZone={city.timeZone}
        dateLabel={t('dealEditor.period.startDate')}
        timeLabel={t('dealEditor.period.startTime')}
      />
      <InstantField
        form={form}
        name="endsAt"
        rules={{ validate: validateEnd }}
        timeZone={city.timeZone}
        dateLabel={t('dealEditor.period.endDate')}
        timeLabel={t('dealEditor.period.endTime')}
      />
    </FormCard>
  );
}
