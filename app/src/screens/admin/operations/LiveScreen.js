import { useTranslation } from 'react-i18next';

import AdminCityView from '../../../components/admin/AdminCityView';
import CitySwitcher from '../../../components/admin/CitySwitcher';
import LiveBoard from '../../../components/admin/live/LiveBoard';
import LiveBoardSkeleton from '../../../components/admin/live/LiveBoardSkeleton';
import IconButton from '../../../components/controls/IconButton';
import Screen from '../../../components/layout/Screen';
import QueryView from '../../../components/states/QueryView';
import { useAdminCity } from '../../../hooks/admin/useAdminCity';
import { useLiveBoard } from '../../../hooks/admin/useAdminOrders';

export default function LiveScreen({ navigation }) {
  const { t } = useTranslation();
  const { city } = useAdminCity();
  const boardQuery = useLiveBoard(city?.id);
  const actions = city && (
    <>
      <IconButton
        icon="search-outline"
        label={t('admin.search.open')}
        onPress={() => navigation.navigate('OrderSearch')}
      />
      <CitySwitcher />
    </>
  );

  return (
    <Screen
      title={t('common.tabs.live')}
      actions={actions}
      scroll={city !== null}
      onRefresh={boardQuery.refetch}
    >
      <AdminCityView skeleton={<LiveBoardSkeleton />}>
        {() => (
          <QueryView query={boardQuery} skeleton={<LiveBoardSkeleton />}>
            {(board) => <LiveBoard board={board} city={city} />}
          </QueryView>
        )}
      </AdminCityView>
    </Screen>
  );
}
