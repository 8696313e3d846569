import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/core/useFormat';
import { useUpdateOwnStore } from '../../hooks/store/useOwnStore';
import { isolateLeftToRight } from '../../utils/text';
import Button from '../controls/Button';
import SegmentedControl from '../controls/SegmentedControl';
import IntroCard from '../layout/IntroCard';
import Section from '../layout/Section';
import Sheet from '../overlays/Sheet';

const EXTRA_MINUTES = [10, 15, 30, 45];
const DURATION_MINUTES = [30, 60, 120, 240];

export default function BusyModeSheet({ prepMinutes, onClose }) {
  const { t } = useTranslation();
  const { formatMinutes } = useFormat();
  const updateStore = useUpdateOwnStore();
  const [extraMinutes, setExtraMinutes] = useState(15);
  const [durationMinutes, setDurationMinutes] = useState(60);

  const footer = (
    <Button
      label={t('storeProfile.busy.start')}
      loading={updateStore.isPending}
      onPress={() =>
        updateStore.mutate({ busyMode: { extraMinutes, durationMinutes } }, { onSuccess: onClose })
      }
    />
  );

  return (
    <Sheet title={t('storeProfile.busy.title')} footer={footer} onClose={onClose}>
      <IntroCard
        art="cooking"
        title={formatMinutes(prepMinutes + extraMinutes)}
        message={t('storeProfile.busy.preview', { usualTime: formatMinutes(prepMinutes) })}
      />
      <Section title={t('storeProfile.busy.extraTime')}>
        <SegmentedControl
          options={EXTRA_MINUTES.map((value) => ({
            value,
            label: formatMinutes(value),
            shortLabel: isolateLeftToRight(`+${value}`),
          }))}
          value={extraMinutes}
          onChange={setExtraMinutes}
        />
      </Section>
      <Section title={t('storeProfile.busy.duration')}>
        <SegmentedControl
          options={DURATION_MINUTES.map((value) => ({ value, label: t(`storeProfile.durations.${value}`) }))}
          value={durationMinutes}
          onChange={setDurationMinutes}
        />
      </Section>
    </Sheet>
  );
}
