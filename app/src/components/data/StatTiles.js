import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import Card from '../ui/Card';
import Row from '../ui/Row';
import Text from '../ui/Text';

/** A row of figures, each `{ label, value }`. Tiles wrap instead of truncating a long value. */
export default function StatTiles({ stats }) {
  return (
    <Row align="stretch" wrap>
      {stats.map(({ label, value }) => (
        <Card key={label} accessible padded={false} style={styles.tile}>
          <Text variant="title">{value}</Text>
          <Text variant="caption" color="hint">
            {label}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1, minWidth: 84, padding: spacing.md } });
