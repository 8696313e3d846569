import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import QueryView from './QueryView';

/** A QueryView with the page's padding, for a screen that does not scroll. */
export default function PaddedQueryView(queryViewProps) {
  return (
    <View style={styles.page}>
      <QueryView {...queryViewProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden', padding: spacing.lg, paddingTop: spacing.sm },
});
