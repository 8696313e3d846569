import { useTranslation } from 'react-i18next';

import FormSkeleton from '../../../components/editors/FormSkeleton';
import Screen from '../../../components/layout/Screen';
import EmptyState from '../../../components/states/EmptyState';
import QueryView from '../../../components/states/QueryView';
import ApplicationForm from '../../../components/storeProfile/ApplicationForm';
import { useUser } from '../../../hooks/account/useAccount';
import { useCities } from '../../../hooks/addresses/useCities';
import { useOwnStore } from '../../../hooks/store/useOwnStore';

export default function StoreApplicationScreen() {
  const { t } = useTranslation();
  const hasApplied = Boolean(useUser()?.approvalStatus);
  const storeQuery = useOwnStore({ enabled: hasApplied });
  const citiesQuery = useCities();
  const title = t('storeProfile.application.title');
  const isStoreMissing = hasApplied && !storeQuery.data;

  if (!isStoreMissing && citiesQuery.data?.length > 0) {
    return <ApplicationForm title={title} store={storeQuery.data} cities={citiesQuery.data} />;
  }
  return (
    <Screen scroll title={title}>
      <QueryView query={isStoreMissing ? storeQuery : citiesQuery} skeleton={<FormSkeleton />}>
        {() => (
          <EmptyState
            illustration="city"
            title={t('storeProfile.application.noCities.title')}
            message={t('storeProfile.application.noCities.message')}
            action={{ label: t('common.retry'), icon: 'refresh', onPress: citiesQuery.refetch }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
