import { View } from 'react-native';

import { spacing } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import Column from '../ui/Column';
import Row from '../ui/Row';
import Text from '../ui/Text';

/** One entry of a vertical timeline: a `marker` joined to the next entry, `children`, then an optional `time`. */
export default function TimelineRow({ marker, time, isDone = false, isLast, children, ...rowProps }) {
  const styles = useStyles();
  return (
    <Row accessible gap="md" align="stretch" {...rowProps}>
      <Column align="center">
        {marker}
        {!isLast && <View style={[styles.connector, isDone && styles.doneConnector]} />}
      </Column>
      <Column grow style={!isLast && styles.spacedContent}>
        {children}
      </Column>
      {Boolean(time) && (
        <Text variant="caption" color="hint" style={styles.time}>
          {time}
        </Text>
      )}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  connector: { flex: 1, width: 2, marginVertical: -2, backgroundColor: colors.border },
  doneConnector: { backgroundColor: colors.success },
  spacedContent: { paddingBottom: spacing.md },
  time: { paddingTop: 3 },
}));
