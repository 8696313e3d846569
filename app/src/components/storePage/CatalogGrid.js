import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { MENU_PAGE_SIZE, useStoreItems } from '../../hooks/browse/useStores';
import { useTileLayout } from '../../hooks/browse/useTileLayout';
import { useFormat } from '../../hooks/core/useFormat';
import { useSearchText } from '../../hooks/forms/useSearchText';
import { formatNumber } from '../../utils/format';
import BrowseScreen from '../browse/BrowseScreen';
import SearchField from '../forms/SearchField';
import SelectField from '../forms/SelectField';
import QueryList from '../states/QueryList';
import Column from '../ui/Column';
import CatalogHeader from './CatalogHeader';
import EmptyMenu from './EmptyMenu';
import ItemTile, { ItemGridSkeleton } from './ItemTile';
import SectionBar from './SectionBar';
import StoreNotices, { useHasStoreNotices } from './StoreNotices';

// A batch fills about one viewport. The first batch and the window are all that stays mounted.
const BATCH_ROW_COUNT = 4;
const WINDOW_VIEWPORT_COUNT = 5;
const SEARCH_PAGE_SIZE = 30;
// With more sections than this, a searchable list replaces the row of chips.
const MAX_SECTION_CHIP_COUNT = 40;

/** A paged grid of a store's items, narrowed by section or by search. */
export default function CatalogGrid({ store, onOpenItem, onOpenInformation }) {
  const { t } = useTranslation();
  const { getTranslation } = useFormat();
  const { text, setText, q } = useSearchText();
  const [chosenSectionId, setChosenSectionId] = useState(null);
  const sectionId = q ? null : chosenSectionId;
  const itemsQuery = useStoreItems(store.id, { q, sectionId, limit: q ? SEARCH_PAGE_SIZE : MENU_PAGE_SIZE });
  const hasNotices = useHasStoreNotices(store);
  const { columnCount, tileSize } = useTileLayout();

  const sectionProps = {
    options: [
      { value: null, label: t('common.all') },
      ...store.sections.map((section) => ({ value: section.id, label: getTranslation(section) })),
    ],
    value: sectionId,
    onChange: (newSectionId) => {
      setText('');
      setChosenSectionId(newSectionId);
    },
  };

  const header = (
    <Column gap="sm" style={styles.header}>
      <CatalogHeader store={store} onOpenInformation={onOpenInformation} />
      <SearchField
        placeholder={t('storePage.searchItems', {
          count: store.itemCount,
          amount: formatNumber(store.itemCount),
        })}
        value={text}
        style={styles.inset}
        onChangeText={setText}
      />
      {store.sections.length > MAX_SECTION_CHIP_COUNT ? (
        <SelectField label={t('storePage.section')} style={styles.inset} {...sectionProps} />
      ) : (
        <SectionBar {...sectionProps} />
      )}
    </Column>
  );
  const notices = (
    <Column gap="sm">
      <StoreNotices store={store} />
    </Column>
  );

  return (
    <BrowseScreen header={header}>
      <QueryList
        // FlatList cannot change numColumns, and another section or search starts from the top.
        key={JSON.stringify([columnCount, sectionId, q])}
        query={itemsQuery}
        header={hasNotices && !q ? notices : null}
        skeleton={<ItemGridSkeleton />}
        emptyState={<EmptyMenu searchText={q} />}
        numColumns={columnCount}
        initialNumToRender={BATCH_ROW_COUNT}
        maxToRenderPerBatch={BATCH_ROW_COUNT}
        windowSize={WINDOW_VIEWPORT_COUNT}
        columnWrapperStyle={styles.row}
        keyboardDismissMode="on-drag"
        renderItem={({ item }) => <ItemTile store={store} item={item} size={tileSize} onOpen={onOpenItem} />}
      />
    </BrowseScreen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.xs },
  inset: { marginHorizontal: spacing.lg },
  row: { gap: spacing.md },
});
