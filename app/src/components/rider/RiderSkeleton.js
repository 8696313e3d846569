import { StyleSheet } from 'react-native';

import RowsSkeleton from '../states/RowsSkeleton';
import Skeleton from '../states/Skeleton';
import Column from '../ui/Column';
import Row from '../ui/Row';

/** The shape that the rider's tabs share: a header card, a row of figures, then a list. */
export default function RiderSkeleton({ headerHeight }) {
  return (
    <Column gap="md">
      <Skeleton height={headerHeight} shape="card" />
      <Row>
        {[0, 1, 2].map((index) => (
          <Skeleton key={index} height={72} shape="card" style={styles.tile} />
        ))}
      </Row>
      <RowsSkeleton rowCount={3} />
    </Column>
  );
}

const styles = StyleSheet.create({ tile: { flex: 1 } });
