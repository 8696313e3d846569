import { View } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import Divider from '../ui/Divider';

/** The row at `index` of a virtualized list without gaps. Together the rows look like one RowGroup. */
export default function RowGroupItem({ index, rowCount, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.row, index === 0 && styles.first, index === rowCount - 1 && styles.last]}>
      {index > 0 && <Divider style={styles.divider} />}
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
