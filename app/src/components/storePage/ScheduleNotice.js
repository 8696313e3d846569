import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useStoreLabels } from '../../hooks/browse/useStoreLabels';
import { useFormat } from '../../hooks/core/useFormat';
import { useScheduledTime } from '../../state/cartStore';
import SlotSheet from '../checkout/SlotSheet';
import Button from '../controls/Button';
import Notice from '../ui/Notice';

/** The chosen delivery slot, or when a closed store opens, with a button that opens the slot picker. */
export default function ScheduleNotice({ store }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormat();
  const { formatOpening } = useStoreLabels();
  const scheduledFor = useScheduledTime(store.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = () => setIsSheetOpen(true);

  function renderNotice() {
    if (scheduledFor !== null) {
      const time = formatDayAndTime(scheduledFor, store.timeZone);
      return (
        <Notice tone="info" art="calendar" message={t('storePage.scheduledFor', { time })}>
          <Button compact variant="text" label={t('storePage.changeTime')} onPress={openSheet} />
        </Notice>
      );
    }
    if (store.open) return null;
    if (!store.opensAt) return <Notice art="alarmClock" message={t('storePage.closedIndefinitely')} />;
    return (
      <Notice art="alarmClock" message={formatOpening(store)}>
        {store.itemCount > 0 && <Button compact label={t('storePage.orderAhead')} onPress={openSheet} />}
      </Notice>
    );
  }

  return (
    <>
      {renderNotice()}
      {isSheetOpen && <SlotSheet storeId={store.id} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
