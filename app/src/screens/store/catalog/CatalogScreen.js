import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import CatalogEmptyState from '../../../components/catalog/CatalogEmptyState';
import CatalogItemRow from '../../../components/catalog/CatalogItemRow';
import CatalogToolsSheet from '../../../components/catalog/CatalogToolsSheet';
import ChipSelector from '../../../components/controls/ChipSelector';
import IconButton from '../../../components/controls/IconButton';
import SearchField from '../../../components/forms/SearchField';
import Screen from '../../../components/layout/Screen';
import QueryList from '../../../components/states/QueryList';
import RowsSkeleton from '../../../components/states/RowsSkeleton';
import Column from '../../../components/ui/Column';
import { spacing } from '../../../constants/theme';
import { useFormat } from '../../../hooks/core/useFormat';
import { useSearchText } from '../../../hooks/forms/useSearchText';
import { useOwnItems, useOwnSections } from '../../../hooks/store/useOwnCatalog';
import { useOwnStore } from '../../../hooks/store/useOwnStore';
import { formatNumber } from '../../../utils/format';

export default function CatalogScreen({ navigation }) {
  const { t } = useTranslation();
  const { getTranslation } = useFormat();
  const { data: store } = useOwnStore();
  const { data: sections = [], refetch: refetchSections } = useOwnSections();
  const search = useSearchText();
  const [chipValue, setChipValue] = useState('all');
  const [isToolsSheetOpen, setIsToolsSheetOpen] = useState(false);

  const chips = [
    { value: 'all', label: t('common.all'), filters: {} },
    { value: 'soldOut', label: t('catalog.soldOut'), filters: { soldOut: true } },
    ...sections.map((section) => ({
      value: section.id,
      label: getTranslation(section),
      filters: { sectionId: section.id },
    })),
  ];
  const chip = chips.find(({ value }) => value === chipValue) ?? chips[0];
  const filters = search.q ? { q: search.q } : chip.filters;
  const itemsQuery = useOwnItems(filters);
  const count = sections.reduce((total, section) => total + section.itemCount, 0);

  const addItem = () => navigation.navigate('ItemEditor', { sectionId: filters.sectionId });
  const editItem = useCallback((item) => navigation.navigate('ItemEditor', { item }), [navigation]);
  const refetchCatalog = () => Promise.all([itemsQuery.refetch(), refetchSections()]);

  const actions = (
    <>
      <IconButton
        variant="tinted"
        icon="ellipsis-horizontal"
        label={t('catalog.tools.title')}
        onPress={() => setIsToolsSheetOpen(true)}
      />
      <IconButton variant="filled" icon="add" label={t('catalog.addItem')} onPress={addItem} />
    </>
  );

  return (
    <Screen
      title={t('common.tabs.catalog')}
      subtitle={count > 0 && t('catalog.itemCount', { count, formattedCount: formatNumber(count) })}
      actions={actions}
    >
      {sections.length > 0 && (
        <Column gap="sm">
          <SearchField
            style={styles.search}
            placeholder={t('catalog.search')}
            value={search.text}
            onChangeText={search.setText}
          />
          {!search.q && <ChipSelector options={chips} value={chip.value} onChange={setChipValue} />}
        </Column>
      )}
      <QueryList
        query={{ ...itemsQuery, refetch: refetchCatalog }}
        skeleton={<RowsSkeleton rowCount={7} />}
        emptyState={
          <CatalogEmptyState
            filters={filters}
            onAddItem={addItem}
            onImport={() => navigation.navigate('CatalogImport')}
          />
        }
        gap="sm"
        keyboardDismissMode="on-drag"
        renderItem={({ item }) => <CatalogItemRow item={item} storeType={store?.type} onEdit={editItem} />}
      />
      {isToolsSheetOpen && (
        <CatalogToolsSheet onNavigate={navigation.navigate} onClose={() => setIsToolsSheetOpen(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
