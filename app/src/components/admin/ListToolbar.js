import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import ChipSelector from '../controls/ChipSelector';
import SearchField from '../forms/SearchField';
import Column from '../ui/Column';

/** A search field and filter chips above a list. `search` and `filter` are their props. */
export default function ListToolbar({ search, filter }) {
  return (
    <Column gap="sm" style={styles.toolbar}>
      <SearchField style={styles.search} {...search} />
      <ChipSelector {...filter} />
    </Column>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingVertical: spacing.xs },
  search: { marginHorizontal: spacing.lg },
});
