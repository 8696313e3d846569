import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import RowGroupItem from '../data/RowGroupItem';
import Column from '../ui/Column';
import Text from '../ui/Text';
import QueryList from './QueryList';
import RowGroupSkeleton from './RowGroupSkeleton';

/**
 * A QueryList whose rows, each from `renderRow(item, index)`, form one card. With `getGroupTitle(item)`, each run of rows
 * with the same title forms its own card under that title.
 */
export default function GroupedQueryList({
  query,
  header,
  skeleton = <RowGroupSkeleton />,
  getGroupTitle = () => null,
  renderRow,
  ...listProps
}) {
  function renderItem({ item, index }) {
    const title = getGroupTitle(item);
    const isInGroup = (neighbor) => neighbor !== undefined && getGroupTitle(neighbor) === title;
    const isFirst = !isInGroup(query.data[index - 1]);
    return (
      <>
        {isFirst && title !== null && (
          <Text role="heading" variant="subtitle" style={[styles.title, index > 0 && styles.laterTitle]}>
            {title}
          </Text>
        )}
        <RowGroupItem isFirst={isFirst} isLast={!isInGroup(query.data[index + 1])}>
          {renderRow(item, index)}
        </RowGroupItem>
      </>
    );
  }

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
      skeleton={skeleton}
      renderItem={renderItem}
      gap={null}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: spacing.md },
  title: { marginBottom: spacing.sm },
  laterTitle: { marginTop: spacing.lg },
});
