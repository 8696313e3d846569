import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAvailabilityText } from '../../hooks/store/useAvailabilityText';
import { useOwnSections } from '../../hooks/store/useOwnCatalog';
import { useOwnStore, useUpdateOwnStore } from '../../hooks/store/useOwnStore';
import { getAvailability } from '../../utils/storeProfile/availability';
import EmptyState from '../states/EmptyState';

const ILLUSTRATIONS_BY_COLUMN = {
  new: 'bell',
  preparing: 'clipboard',
  ready: 'shoppingBags',
  onTheWay: 'scooter',
  scheduled: 'calendar',
};

function EmptyCatalogState() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState
      illustration="shoppingBags"
      title={t('board.noItems.title')}
      message={t('board.noItems.message')}
      action={{ label: t('board.noItems.action'), onPress: () => navigation.navigate('Catalog') }}
    />
  );
}

function ClosedStoreState({ store }) {
  const { t } = useTranslation();
  const { title, message } = useAvailabilityText(store);
  const updateStore = useUpdateOwnStore();
  const resumeAction = {
    label: t('board.resume'),
    loading: updateStore.isPending,
    onPress: () => updateStore.mutate({ isAcceptingOrders: true }),
  };

  return (
    <EmptyState
      illustration="sleep"
      title={title}
      message={message}
      action={getAvailability(store).isSwitchedOn ? undefined : resumeAction}
    />
  );
}

/** The empty state of `column`. That of the new orders names whatever keeps customers from ordering. */
export default function EmptyColumn({ column }) {
  const { t } = useTranslation();
  const { data: store } = useOwnStore();
  const { data: sections } = useOwnSections();

  if (column === 'new' && sections?.every(({ itemCount }) => itemCount === 0)) return <EmptyCatalogState />;
  if (column === 'new' && store && !store.open) return <ClosedStoreState store={store} />;
  return (
    <EmptyState
      illustration={ILLUSTRATIONS_BY_COLUMN[column]}
      title={t(`board.empty.${column}.title`)}
      message={t(`board.empty.${column}.message`)}
    />
  );
}
