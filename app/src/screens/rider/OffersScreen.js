import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Screen from '../../components/layout/Screen';
import LocationNotice from '../../components/rider/LocationNotice';
import LocationSheet from '../../components/rider/LocationSheet';
import AvailabilityCard from '../../components/rider/offers/AvailabilityCard';
import OfferList from '../../components/rider/offers/OfferList';
import RiderSkeleton from '../../components/rider/RiderSkeleton';
import TodayStats from '../../components/rider/TodayStats';
import EmptyState from '../../components/states/EmptyState';
import QueryView from '../../components/states/QueryView';
import Notice from '../../components/ui/Notice';
import { useFormat } from '../../hooks/core/useFormat';
import { useIsShortWindow } from '../../hooks/core/useIsShortWindow';
import { useLocationPermission } from '../../hooks/core/useLocationPermission';
import { useActiveJob } from '../../hooks/rider/useJob';
import { useOffers } from '../../hooks/rider/useOffers';
import { useRiderStatus, useUpdateAvailability } from '../../hooks/rider/useRider';

export default function OffersScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const statusQuery = useRiderStatus();
  const offersQuery = useOffers();
  const job = useActiveJob();
  const hasPermission = useLocationPermission().data === 'granted';
  const updateAvailability = useUpdateAvailability();
  const [isExplainingLocation, setIsExplainingLocation] = useState(false);
  const showsOffersFirst = useIsShortWindow() && offersQuery.data?.length > 0;
  const openJob = () => navigation.navigate('ActiveJob');

  function changeAvailability(isAvailable) {
    if (isAvailable && !hasPermission) setIsExplainingLocation(true);
    else updateAvailability.mutate(isAvailable);
  }

  const renderSummary = ({ isAvailable }) => (
    <>
      <AvailabilityCard
        isAvailable={isAvailable}
        hasJob={job !== undefined}
        hasPermission={hasPermission}
        isSaving={updateAvailability.isPending}
        onChange={changeAvailability}
      />
      <TodayStats />
    </>
  );

  function renderWork({ isAvailable }) {
    if (job) {
      return (
        <EmptyState
          illustration="scooter"
          title={t('rider.offers.onJob.title')}
          message={t('rider.offers.onJob.message')}
          action={{ label: t('rider.offers.onJob.action'), onPress: openJob }}
        />
      );
    }
    if (isAvailable)
      return <OfferList query={offersQuery} hasPermission={hasPermission} onAccepted={openJob} />;
    return (
      <EmptyState
        illustration="sleep"
        title={t('rider.offers.unavailable.title')}
        message={t('rider.offers.unavailable.message')}
        action={{
          label: t('rider.offers.unavailable.action'),
          loading: updateAvailability.isPending,
          onPress: () => changeAvailability(true),
        }}
      />
    );
  }

  return (
    <Screen
      scroll
      header={false}
      onRefresh={() => Promise.all([statusQuery.refetch(), offersQuery.refetch()])}
    >
      <QueryView query={statusQuery} skeleton={<RiderSkeleton headerHeight={84} />}>
        {(status) => (
          <>
            {!showsOffersFirst && renderSummary(status)}
            {status.isAvailable && <LocationNotice />}
            {status.hasMissedOffers && <Notice art="alarmClock" message={t('rider.missedOffers')} />}
            {status.isOverCashLimit && (
              <Notice
                art="banknote"
                message={t('rider.overCashLimit', { limit: formatPrice(status.cashLimit, status.currency) })}
              />
            )}
            {renderWork(status)}
            {showsOffersFirst && renderSummary(status)}
          </>
        )}
      </QueryView>
      {isExplainingLocation && (
        <LocationSheet
          onGranted={() => updateAvailability.mutate(true)}
          onClose={() => setIsExplainingLocation(false)}
        />
      )}
    </Screen>
  );
}
