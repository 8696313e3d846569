import { StyleSheet, useWindowDimensions } from 'react-native';

import { spacing } from '../../constants/theme';
import Card from '../ui/Card';
import Row from '../ui/Row';
import Text from '../ui/Text';

const MIN_REGULAR_WIDTH = 360;
// Three tiles in the title size share one row only while each value has at most this many characters.
const MAX_LARGE_VALUE_LENGTH = 7;

/** A row of figures, each `{ label, value }`. Tiles wrap instead of truncating a long value. */
export default function StatTiles({ stats }) {
  const isNarrow = useWindowDimensions().width < MIN_REGULAR_WIDTH;
  const isCrowded =
    stats.length > 2 && stats.some(({ value }) => String(value).length > MAX_LARGE_VALUE_LENGTH);
  return (
    <Row gap={isNarrow ? 'xs' : 'sm'} align="stretch" wrap>
      {stats.map(({ label, value }) => (
        <Card key={label} accessible padded={false} style={[styles.tile, isNarrow && styles.narrowTile]}>
          <Text variant={isNarrow || isCrowded ? 'subtitle' : 'title'}>{value}</Text>
          <Text variant="caption" color="hint">
            {label}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minWidth: 84, padding: spacing.md },
  narrowTile: { minWidth: 72, paddingHorizontal: spacing.sm },
});
