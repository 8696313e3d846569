import { Children } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import Row from '../ui/Row';

/** Lays out ChoiceTiles in three equal columns. */
export default function TileGrid({ children, ...viewProps }) {
  return (
    <Row gap={null} align="stretch" wrap style={styles.grid} {...viewProps}>
      {Children.map(children, (tile) => (
        <Row align="stretch" style={styles.cell}>
          {tile}
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -spacing.xs },
  cell: { width: '33.3%', padding: spacing.xs },
});
