import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useOwnStore } from '../../hooks/store/useOwnStore';
import QueryView from '../states/QueryView';

/** Renders `children(store)` for the operator's store, or its loading, offline or error state. */
export default function OwnStoreView({ skeleton, children }) {
  const storeQuery = useOwnStore();
  if (storeQuery.data) return children(storeQuery.data);
  return (
    <View style={styles.placeholder}>
      <QueryView query={storeQuery} skeleton={skeleton} />
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { flex: 1, overflow: 'hidden', padding: spacing.lg, paddingTop: spacing.sm },
});
