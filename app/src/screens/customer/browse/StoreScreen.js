import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import ItemSheet from '../../../components/itemSheet/ItemSheet';
import Screen from '../../../components/layout/Screen';
import EmptyState from '../../../components/states/EmptyState';
import QueryView from '../../../components/states/QueryView';
import Skeleton from '../../../components/states/Skeleton';
import CatalogGrid from '../../../components/storePage/CatalogGrid';
import { MenuSkeleton } from '../../../components/storePage/MenuItemRow';
import RestaurantMenu from '../../../components/storePage/RestaurantMenu';
import StoreInformationSheet from '../../../components/storePage/StoreInformationSheet';
import Column from '../../../components/ui/Column';
import { spacing } from '../../../constants/theme';
import { useBrowseStoresAction } from '../../../hooks/browse/useBrowseStoresAction';
import { MENU_PAGE_SIZE, useStore, useStoreItem, useStoreItems } from '../../../hooks/browse/useStores';
import { showToast } from '../../../state/overlayStore';

function StoreSkeleton() {
  return (
    <>
      <Column gap="md" style={styles.skeleton}>
        <Skeleton height={140} shape="card" />
        <Skeleton width="55%" height={26} />
        <Skeleton width="80%" />
        <Skeleton height={36} shape="full" />
      </Column>
      <MenuSkeleton />
    </>
  );
}

/** The optional route parameter `itemId` opens that item's sheet. */
export default function StoreScreen({ navigation, route }) {
  const { storeId, itemId } = route.params;
  const { t } = useTranslation();
  const browseStoresAction = useBrowseStoresAction();
  const storeQuery = useStore(storeId);
  // The first page loads beside the store, and both layouts start from it.
  const itemsQuery = useStoreItems(storeId, { limit: MENU_PAGE_SIZE });
  const linkedItemQuery = useStoreItem(storeId, itemId);
  const [pressedItem, setPressedItem] = useState(null);
  const [isInformationOpen, setIsInformationOpen] = useState(false);
  const store = storeQuery.data;
  // The menu's copy is preferred because it reloads when a sale ends, and is available offline.
  const menuItem = itemsQuery.data?.find(({ id }) => id === (pressedItem?.id ?? itemId));
  const openItem = menuItem ?? pressedItem ?? linkedItemQuery.data;
  const isLinkedItemMissing = linkedItemQuery.error?.code === 'not_found';

  useEffect(() => {
    if (!isLinkedItemMissing) return;
    showToast({ tone: 'warning', message: t('storePage.item.missing') });
    navigation.setParams({ itemId: undefined });
  }, [isLinkedItemMissing, navigation, t]);

  function closeItem() {
    setPressedItem(null);
    navigation.setParams({ itemId: undefined });
  }

  if (storeQuery.error?.code === 'not_found') {
    return (
      <Screen>
        <EmptyState
          illustration="store"
          title={t('storePage.missing.title')}
          message={t('storePage.missing.message')}
          action={browseStoresAction}
        />
      </Screen>
    );
  }
  if (!store) {
    return (
      <Screen>
        <QueryView query={storeQuery} skeleton={<StoreSkeleton />} />
      </Screen>
    );
  }

  const Layout =
    store.type === 'restaurant' && store.itemCount <= MENU_PAGE_SIZE ? RestaurantMenu : CatalogGrid;
  return (
    <>
      <Layout
        key={store.id}
        store={store}
        onOpenItem={setPressedItem}
        onOpenInformation={() => setIsInformationOpen(true)}
      />
      {openItem && <ItemSheet key={openItem.id} store={store} item={openItem} onClose={closeItem} />}
      {isInformationOpen && (
        <StoreInformationSheet store={store} onClose={() => setIsInformationOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ skeleton: { paddingHorizontal: spacing.lg } });
