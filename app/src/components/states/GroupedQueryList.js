import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import RowGroupItem from '../data/RowGroupItem';
import Column from '../ui/Column';
import QueryList from './QueryList';

/** A QueryList whose rows, each from `renderRow(item)`, form one card. */
export default function GroupedQueryList({ query, header, renderRow, ...listProps }) {
  return (
    <QueryList
      query={query}
      header={
        header && (
          <Column gap="md" style={styles.header}>
            {header}
          </Column>
        )
      }
      renderItem={({ item, index }) => (
        <RowGroupItem index={index} rowCount={query.data.length}>
          {renderRow(item)}
        </RowGroupItem>
      )}
      contentContainerStyle={styles.content}
      ListFooterComponentStyle={styles.footer}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: 0 },
  header: { marginBottom: spacing.md },
  footer: { marginTop: spacing.md },
});
