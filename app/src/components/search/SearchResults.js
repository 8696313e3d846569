import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { useStoreLabels } from '../../hooks/browse/useStoreLabels';
import { useItemSearch } from '../../hooks/browse/useStores';
import StoreCarousel from '../browse/StoreCarousel';
import StoreList from '../browse/StoreList';
import Button from '../controls/Button';
import QueryList from '../states/QueryList';
import RowsSkeleton from '../states/RowsSkeleton';
import Column from '../ui/Column';
import SectionTitle from '../ui/SectionTitle';
import ItemResultCard, { RESULT_PHOTO_SIZE } from './ItemResultCard';

/** The items that match `itemFilters`, under a row of the matching stores that expands to a list. */
export default function SearchResults({ storesQuery, itemFilters, emptyState, onOpenResult }) {
  const { t } = useTranslation();
  const { formatCuisines } = useStoreLabels();
  const itemsQuery = useItemSearch(itemFilters);
  const [isShowingAllStores, setIsShowingAllStores] = useState(false);
  const hasStores = storesQuery.data?.length > 0;
  const hasItems = itemsQuery.data?.length > 0;

  if (isShowingAllStores || itemsQuery.data?.length === 0) {
    const storesTitle = (
      <SectionTitle title={t('search.stores')} style={styles.title}>
        {hasItems && (
          <Button
            compact
            variant="text"
            label={t('search.showItems')}
            onPress={() => setIsShowingAllStores(false)}
          />
        )}
      </SectionTitle>
    );
    return (
      <StoreList
        query={storesQuery}
        header={hasStores ? storesTitle : null}
        emptyState={emptyState}
        onOpenStore={onOpenResult}
      />
    );
  }

  const header = (
    <Column gap="md" style={styles.header}>
      {hasStores && (
        <StoreCarousel
          title={t('search.stores')}
          stores={storesQuery.data}
          getSubtitle={formatCuisines}
          onOpenStore={onOpenResult}
          onSeeAll={() => setIsShowingAllStores(true)}
        />
      )}
      {hasItems && <SectionTitle title={t('search.items')} style={styles.title} />}
    </Column>
  );

  return (
    <QueryList
      query={itemsQuery}
      header={header}
      skeleton={<RowsSkeleton tileSize={RESULT_PHOTO_SIZE} />}
      keyboardDismissMode="on-drag"
      renderItem={({ item }) => <ItemResultCard item={item} onOpen={onOpenResult} />}
    />
  );
}

const styles = StyleSheet.create({
  header: { marginHorizontal: -spacing.lg },
  title: { paddingStart: spacing.lg, paddingEnd: spacing.xs },
});
