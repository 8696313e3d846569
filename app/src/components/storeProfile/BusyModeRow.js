import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/core/useFormat';
import { useUpdateOwnStore } from '../../hooks/store/useOwnStore';
import Toggle from '../controls/Toggle';
import ListRow from '../data/ListRow';
import Card from '../ui/Card';
import BusyModeSheet from './BusyModeSheet';

const END_BUSY_MODE = { busyMode: { extraMinutes: 0, durationMinutes: 0 } };

export default function BusyModeRow({ store }) {
  const { t } = useTranslation();
  const { formatMinutes, formatTime } = useFormat();
  const updateStore = useUpdateOwnStore();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isBusy = store.busyUntil !== null;
  const subtitle = isBusy
    ? t('storeProfile.busy.active', {
        extraTime: formatMinutes(store.busyExtraMinutes),
        time: formatTime(store.busyUntil, store.city.timeZone),
      })
    : t('storeProfile.busy.hint');

  return (
    <Card padded={false}>
      <ListRow icon="flame" tone="warning" title={t('storeProfile.busy.title')} subtitle={subtitle}>
        <Toggle
          label={t('storeProfile.busy.title')}
          value={isBusy}
          disabled={updateStore.isPending}
          onChange={(isOn) => (isOn ? setIsSheetOpen(true) : updateStore.mutate(END_BUSY_MODE))}
        />
      </ListRow>
      {isSheetOpen && <BusyModeSheet prepMinutes={store.prepMinutes} onClose={() => setIsSheetOpen(false)} />}
    </Card>
  );
}
