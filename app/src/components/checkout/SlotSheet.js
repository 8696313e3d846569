import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { useSlots } from '../../hooks/checkout/useQuotes';
import { useFormat } from '../../hooks/core/useFormat';
import { useCartStore, useScheduledTime } from '../../state/cartStore';
import Button from '../controls/Button';
import Sheet from '../overlays/Sheet';
import EmptyState from '../states/EmptyState';
import QueryView from '../states/QueryView';
import Skeleton from '../states/Skeleton';
import Row from '../ui/Row';
import SlotGrid from './SlotGrid';

const SKELETON_SLOT_COUNT = 15;

/** Sets the delivery time of an order from `storeId` to one of the store's slots, or back to now. */
export default function SlotSheet({ storeId, onClose }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormat();
  const scheduledFor = useScheduledTime(storeId);
  const setScheduledTime = useCartStore((cart) => cart.setScheduledTime);
  const slotsQuery = useSlots(storeId);
  const [selectedStart, setSelectedStart] = useState(scheduledFor);
  const { items: slots = [], timeZone, open: isStoreOpen = true } = slotsQuery.data ?? {};
  const isSelectionOffered = slots.some((slot) => slot.startsAt === selectedStart);
  const canDeliverNow = scheduledFor !== null && isStoreOpen;

  function saveTime(startsAt) {
    setScheduledTime(storeId, startsAt);
    onClose();
  }

  const footer = (
    <>
      {slots.length > 0 && (
        <Button
          label={t(isSelectionOffered ? 'checkout.time.confirm' : 'checkout.time.choose')}
          value={isSelectionOffered ? formatDayAndTime(selectedStart, timeZone) : undefined}
          disabled={!isSelectionOffered}
          onPress={() => saveTime(selectedStart)}
        />
      )}
      {canDeliverNow && (
        <Button compact variant="text" label={t('checkout.time.nowInstead')} onPress={() => saveTime(null)} />
      )}
    </>
  );
  const skeleton = (
    <Row wrap justify="space-between" style={styles.skeleton}>
      {Array.from({ length: SKELETON_SLOT_COUNT }, (_, index) => (
        <Skeleton key={index} width="31%" height={46} shape="control" />
      ))}
    </Row>
  );

  return (
    <Sheet
      title={t('checkout.time.title')}
      scroll={false}
      footer={(slots.length > 0 || canDeliverNow) && footer}
      onClose={onClose}
    >
      <QueryView query={slotsQuery} skeleton={skeleton}>
        {() =>
          slots.length > 0 ? (
            <SlotGrid
              slots={slots}
              timeZone={timeZone}
              selectedStart={selectedStart}
              onSelect={setSelectedStart}
            />
          ) : (
            <EmptyState
              illustration="calendar"
              title={t('checkout.time.empty.title')}
              message={t('checkout.time.empty.message')}
            />
          )
        }
      </QueryView>
    </Sheet>
  );
}

const styles = StyleSheet.create({ skeleton: { padding: spacing.lg } });
