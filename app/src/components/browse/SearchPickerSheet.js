import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import ListRow from '../data/ListRow';
import SearchField from '../forms/SearchField';
import Sheet from '../overlays/Sheet';
import EmptyState from '../states/EmptyState';
import QueryList from '../states/QueryList';
import Card from '../ui/Card';
import Photo from '../ui/Photo';

/**
 * A searchable list of stores or items. `search` is the result of useSearchText. `getRowProps(entry)` returns
 * ListRow props, which may replace `onPress`. A selection calls `onClose`, then `onSelect`.
 */
export default function SearchPickerSheet({ title, search, query, getRowProps, onSelect, onClose }) {
  const { t } = useTranslation();

  function renderEntry({ item: entry }) {
    return (
      <Card padded={false}>
        <ListRow
          leading={
            <Photo url={entry.photoUrl} storeType={entry.type ?? 'shop'} artSize={28} style={styles.photo} />
          }
          onPress={() => {
            onClose();
            onSelect(entry);
          }}
          {...getRowProps(entry)}
        />
      </Card>
    );
  }

  return (
    <Sheet title={title} scroll={false} onClose={onClose}>
      <SearchField
        placeholder={t('common.search')}
        value={search.text}
        style={styles.searchField}
        onChangeText={search.setText}
      />
      <QueryList
        query={query}
        emptyState={
          <EmptyState
            illustration="magnifier"
            title={t('browse.nothingFound')}
            message={search.q && t('common.noMatches')}
          />
        }
        gap="sm"
        renderItem={renderEntry}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  searchField: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
  photo: { width: 44, height: 44, borderRadius: radius.control },
});
