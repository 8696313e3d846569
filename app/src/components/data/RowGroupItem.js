import { View } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import Divider from '../ui/Divider';

/** A row of a virtualized list without gaps. The rows from `isFirst` to `isLast` look like one RowGroup. */
export default function RowGroupItem({ isFirst, isLast, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider style={styles.divider} />}
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderStartWidth: 1,
    borderEndWidth: 1,
  },
  first: { borderTopWidth: 1, borderTopStartRadius: radius.card, borderTopEndRadius: radius.card },
  last: { borderBottomWidth: 1, borderBottomStartRadius: radius.card, borderBottomEndRadius: radius.card },
  divider: { marginHorizontal: spacing.lg },
}));
