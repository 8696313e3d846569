import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { VEHICLE_ART } from '../../../constants/art';
import { useOrderAction, useRiderCandidates } from '../../../hooks/admin/useAdminOrders';
import { useFormat } from '../../../hooks/core/useFormat';
import { showToast } from '../../../state/overlayStore';
import Button from '../../controls/Button';
import OptionCard from '../../controls/OptionCard';
import Sheet from '../../overlays/Sheet';
import EmptyState from '../../states/EmptyState';
import QueryView from '../../states/QueryView';
import RowsSkeleton from '../../states/RowsSkeleton';
import Art from '../../ui/Art';
import Text from '../../ui/Text';

export default function AssignRiderSheet({ order, onClose }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const candidatesQuery = useRiderCandidates(order.id);
  const [chosenId, setChosenId] = useState(null);
  const eligibleRiders = candidatesQuery.data?.items.filter((rider) => !rider.isOverCashLimit) ?? [];
  const selectedRider = chosenId ? eligibleRiders.find(({ id }) => id === chosenId) : eligibleRiders[0];
  const sendOffer = useOrderAction(order.id, 'assign_rider', {
    onSuccess: () => {
      onClose();
      showToast({ message: t('admin.actions.assign_rider.done') });
    },
  });

  const footer = selectedRider && (
    <Button
      label={t('admin.assignment.send', { name: selectedRider.name })}
      loading={sendOffer.isPending}
      onPress={() => sendOffer.mutate({ riderId: selectedRider.id })}
    />
  );

  function renderCandidates({ items: riders }) {
    if (riders.length === 0) {
      return (
        <EmptyState
          illustration="scooter"
          title={t('admin.assignment.empty.title')}
          message={t('admin.assignment.empty.message')}
        />
      );
    }
    return (
      <>
        <Text color="secondary">{t('admin.assignment.introduction', { number: order.number })}</Text>
        {riders.map((rider) => (
          <OptionCard
            key={rider.id}
            label={rider.name}
            description={
              rider.isOverCashLimit
                ? t('admin.assignment.overCashLimit')
                : t('admin.assignment.distance', { distance: formatDistance(rider.distanceKm) })
            }
            checked={rider === selectedRider}
            disabled={rider.isOverCashLimit}
            onPress={() => setChosenId(rider.id)}
          >
            <Art name={VEHICLE_ART[rider.vehicleType]} size={36} />
          </OptionCard>
        ))}
      </>
    );
  }

  return (
    <Sheet title={t('admin.actions.assign_rider.label')} footer={footer} onClose={onClose}>
      <QueryView query={candidatesQuery} skeleton={<RowsSkeleton rowCount={3} />}>
        {renderCandidates}
      </QueryView>
    </Sheet>
  );
}
