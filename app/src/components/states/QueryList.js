import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, RefreshControl, StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { usePullToRefresh } from '../../hooks/core/usePullToRefresh';
import Button from '../controls/Button';
import QueryView from './QueryView';

/**
 * A virtualized list of `query.data` with every query state, pull to refresh and paging. `gap` is a key of
 * `spacing`, or null for none. Takes FlatList props.
 */
export default function QueryList({
  query,
  header,
  skeleton,
  emptyState,
  gap = 'md',
  headerStyle,
  contentContainerStyle,
  ...listProps
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const refreshProps = usePullToRefresh(query.refetch);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) query.fetchNextPage();
  }

  function renderFooter() {
    if (query.isFetchingNextPage)
      return <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />;
    if (query.isFetchNextPageError)
      return <Button variant="text" icon="refresh" label={t('common.loadMore')} onPress={loadNextPage} />;
    return null;
  }

  return (
    <FlatList
      data={query.data}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={[{ marginBottom: spacing[gap] }, headerStyle]}
      // A container gap belongs to no cell, and FlatList mounts every row past a window edge that falls in one.
      ItemSeparatorComponent={gap && <View style={{ height: spacing[gap] }} />}
      ListEmptyComponent={
        <View style={styles.placeholder}>
          <QueryView query={query} skeleton={skeleton}>
            {() => emptyState}
          </QueryView>
        </View>
      }
      ListFooterComponent={renderFooter()}
      ListFooterComponentStyle={styles.footer}
      refreshControl={<RefreshControl {...refreshProps} />}
      contentContainerStyle={[styles.content, contentContainerStyle]}
      keyboardShouldPersistTaps="handled"
      // Android closes a row's open Sheet when the row is clipped, as when the keyboard shortens the list.
      removeClippedSubviews={false}
      windowSize={7}
      onEndReached={query.isFetchNextPageError ? undefined : loadNextPage}
      onEndReachedThreshold={1.5}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.lg, paddingTop: spacing.sm },
  placeholder: { flexGrow: 1 },
  footer: { marginTop: spacing.md },
});
