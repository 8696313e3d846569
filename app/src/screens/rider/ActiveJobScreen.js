import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Screen from '../../components/layout/Screen';
import JobMap from '../../components/rider/job/JobMap';
import JobOutcome from '../../components/rider/job/JobOutcome';
import JobPanel from '../../components/rider/job/JobPanel';
import RiderSkeleton from '../../components/rider/RiderSkeleton';
import EmptyState from '../../components/states/EmptyState';
import QueryView from '../../components/states/QueryView';
import { useOrders } from '../../hooks/orders/useOrders';

export default function ActiveJobScreen({ navigation }) {
  const { t } = useTranslation();
  const jobsQuery = useOrders({ scope: 'active' });
  const job = jobsQuery.data?.[0];
  const [lastJobId, setLastJobId] = useState(null);
  if (job && job.id !== lastJobId) setLastJobId(job.id);

  if (job) {
    return (
      <Screen fullBleed>
        <JobMap job={job} />
        <JobPanel key={job.id} job={job} />
      </Screen>
    );
  }

  const offersAction = {
    label: t('rider.job.seeOffers'),
    onPress: () => {
      setLastJobId(null);
      navigation.navigate('Offers');
    },
  };

  return (
    <Screen scroll title={t('common.tabs.activeJob')} onRefresh={jobsQuery.refetch}>
      <QueryView query={jobsQuery} skeleton={<RiderSkeleton headerHeight={260} />}>
        {() =>
          lastJobId ? (
            <JobOutcome orderId={lastJobId} action={offersAction} />
          ) : (
            <EmptyState
              illustration="scooter"
              title={t('rider.job.empty.title')}
              message={t('rider.job.empty.message')}
              action={offersAction}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
