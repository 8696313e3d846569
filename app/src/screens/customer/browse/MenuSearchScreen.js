import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import BrowseScreen from '../../../components/browse/BrowseScreen';
import IconButton from '../../../components/controls/IconButton';
import SearchField from '../../../components/forms/SearchField';
import ItemSheet from '../../../components/itemSheet/ItemSheet';
import QueryList from '../../../components/states/QueryList';
import QueryView from '../../../components/states/QueryView';
import EmptyMenu from '../../../components/storePage/EmptyMenu';
import MenuItemRow, { MenuSkeleton } from '../../../components/storePage/MenuItemRow';
import Row from '../../../components/ui/Row';
import { spacing } from '../../../constants/theme';
import { MENU_PAGE_SIZE, useStore, useStoreItems } from '../../../hooks/browse/useStores';
import { useSearchText } from '../../../hooks/forms/useSearchText';

export default function MenuSearchScreen({ navigation, route }) {
  const { storeId } = route.params;
  const { t } = useTranslation();
  const { text, setText, q } = useSearchText();
  const storeQuery = useStore(storeId);
  const itemsQuery = useStoreItems(storeId, { q, limit: MENU_PAGE_SIZE });
  const [openItem, setOpenItem] = useState(null);

  const header = (
    <Row gap="xs" style={styles.header}>
      <IconButton icon="chevron-back" label={t('common.back')} onPress={() => navigation.goBack()} />
      <SearchField
        autoFocus
        placeholder={t('storePage.searchMenu')}
        value={text}
        style={styles.searchField}
        onChangeText={setText}
      />
    </Row>
  );

  return (
    <BrowseScreen header={header}>
      <QueryView query={storeQuery} skeleton={<MenuSkeleton />}>
        {(store) => (
          <>
            <QueryList
              key={q}
              query={itemsQuery}
              skeleton={<MenuSkeleton />}
              emptyState={<EmptyMenu searchText={q} />}
              gap={null}
              contentContainerStyle={styles.list}
              keyboardDismissMode="on-drag"
              renderItem={({ item }) => <MenuItemRow store={store} item={item} onOpen={setOpenItem} />}
            />
            {openItem && <ItemSheet store={store} item={openItem} onClose={() => setOpenItem(null)} />}
          </>
        )}
      </QueryView>
    </BrowseScreen>
  );
}

const styles = StyleSheet.create({
  header: { paddingStart: spacing.xs, paddingEnd: spacing.lg, paddingVertical: spacing.sm },
  searchField: { flex: 1 },
  list: { paddingHorizontal: 0, paddingTop: 0 },
});
