import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import ItemSheet from '../../../components/itemSheet/ItemSheet';
import Screen from '../../../components/layout/Screen';
import EmptyState from '../../../components/states/EmptyState';
import QueryView from '../../../components/states/QueryView';
import CatalogGrid from '../../../components/storePage/CatalogGrid';
import RestaurantMenu from '../../../components/storePage/RestaurantMenu';
import StoreInformationSheet from '../../../components/storePage/StoreInformationSheet';
import { CatalogSkeleton, RestaurantSkeleton } from '../../../components/storePage/StoreSkeleton';
import { useBrowseStoresAction } from '../../../hooks/browse/useBrowseStoresAction';
import { MENU_PAGE_SIZE, useStore, useStoreItem, useStoreItems } from '../../../hooks/browse/useStores';
import { showToast } from '../../../state/overlayStore';

/** Of the optional route parameters, `itemId` opens that item's sheet and `storeType` selects the skeleton. */
export default function StoreScreen({ navigation, route }) {
  const { storeId, itemId, storeType = 'restaurant' } = route.params;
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
        <QueryView
          query={storeQuery}
          skeleton={storeType === 'restaurant' ? <RestaurantSkeleton /> : <CatalogSkeleton />}
        />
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
