import { StyleSheet } from 'react-native';

import Skeleton from '../../states/Skeleton';
import Column from '../../ui/Column';
import Row from '../../ui/Row';

export default function LiveBoardSkeleton() {
  return (
    <Column gap="md">
      <Row>
        <Skeleton height={72} shape="card" style={styles.tile} />
        <Skeleton height={72} shape="card" style={styles.tile} />
        <Skeleton height={72} shape="card" style={styles.tile} />
      </Row>
      <Skeleton height={188} shape="card" />
      <Skeleton width="50%" height={24} />
      <Skeleton height={144} shape="card" />
      <Skeleton height={144} shape="card" />
    </Column>
  );
}

const styles = StyleSheet.create({ tile: { flex: 1 } });
