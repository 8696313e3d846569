import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import QueryList from '../states/QueryList';
import Column from '../ui/Column';
import StoreCard, { StoreCardSkeleton } from './StoreCard';

/** A QueryList of store cards. Its `header` spans the page from edge to edge. */
export default function StoreList({ getSubtitle, onOpenStore, ...listProps }) {
  return (
    <QueryList
      skeleton={
        <Column gap="md">
          <StoreCardSkeleton />
          <StoreCardSkeleton />
          <StoreCardSkeleton />
        </Column>
      }
      initialNumToRender={4}
      keyboardDismissMode="on-drag"
      headerStyle={styles.header}
      renderItem={({ item: store }) => (
        <StoreCard store={store} subtitle={getSubtitle?.(store)} onOpen={onOpenStore} />
      )}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({ header: { marginHorizontal: -spacing.lg } });
