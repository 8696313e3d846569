import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import BrowseScreen from '../../../components/browse/BrowseScreen';
import StoreList from '../../../components/browse/StoreList';
import SearchField from '../../../components/forms/SearchField';
import FilterButton from '../../../components/search/FilterButton';
import FilterChips from '../../../components/search/FilterChips';
import RecentSearches from '../../../components/search/RecentSearches';
import SearchResults from '../../../components/search/SearchResults';
import EmptyState from '../../../components/states/EmptyState';
import Column from '../../../components/ui/Column';
import Row from '../../../components/ui/Row';
import { spacing } from '../../../constants/theme';
import { useDeliveryArea, useStores } from '../../../hooks/browse/useStores';
import { useSearchText } from '../../../hooks/forms/useSearchText';
import { useRecentSearchStore } from '../../../state/recentSearchStore';

/** Navigating here with params (`category`, `shouldFocus`) starts a new search. The tab resumes the last one. */
export default function SearchScreen({ route: { params } }) {
  const { t } = useTranslation();
  const { text, setText, q } = useSearchText();
  const { searches, addSearch } = useRecentSearchStore();
  const [sort, setSort] = useState('distance');
  const [filters, setFilters] = useState({});
  const [appliedParams, setAppliedParams] = useState();
  const inputRef = useRef(null);

  if (params && params !== appliedParams) {
    setAppliedParams(params);
    setFilters({ category: params.category });
    setText('');
  }

  useEffect(() => {
    if (params?.shouldFocus) inputRef.current.focus();
  }, [params]);

  const searchFilters = { ...useDeliveryArea(), ...filters, q };
  const storesQuery = useStores({ ...searchFilters, sort });
  const hasFilters = Object.values(filters).some(Boolean);

  function finishSearch() {
    Keyboard.dismiss();
    addSearch(text.trim());
  }

  function getEmptyStateProps() {
    const title = q ? t('search.noResultsFor', { text: q }) : t('browse.nothingFound');
    if (hasFilters) {
      const action = { label: t('search.clearFilters'), onPress: () => setFilters({}) };
      return { title, message: t('search.filtersHint'), action };
    }
    if (q) {
      const action = { label: t('browse.browseStores'), onPress: () => setText('') };
      return { title, message: t('search.spellingHint'), action };
    }
    return { title: t('browse.noStores.title'), message: t('browse.noStores.message') };
  }

  const emptyState = <EmptyState illustration="magnifier" {...getEmptyStateProps()} />;
  const toolbar = (
    <Column gap="sm" style={styles.toolbar}>
      <Row style={styles.searchRow}>
        <SearchField
          ref={inputRef}
          placeholder={t('search.shortPlaceholder')}
          value={text}
          style={styles.searchField}
          onChangeText={setText}
          onSubmitEditing={finishSearch}
        />
        <FilterButton filters={filters} isActive={hasFilters} onChange={setFilters} />
      </Row>
      <FilterChips sort={sort} filters={filters} onChangeSort={setSort} onChangeFilters={setFilters} />
    </Column>
  );

  return (
    <BrowseScreen header={toolbar}>
      {q ? (
        <SearchResults
          key={JSON.stringify(searchFilters)}
          storesQuery={storesQuery}
          itemFilters={searchFilters}
          emptyState={emptyState}
          onOpenResult={finishSearch}
        />
      ) : (
        <StoreList
          key={JSON.stringify([filters, sort])}
          query={storesQuery}
          header={searches.length > 0 ? <RecentSearches onSelect={setText} /> : null}
          emptyState={emptyState}
        />
      )}
    </BrowseScreen>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
  searchRow: { paddingHorizontal: spacing.lg },
  searchField: { flex: 1 },
});
