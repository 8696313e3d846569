import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import Skeleton from '../states/Skeleton';
import Column from '../ui/Column';
import Row from '../ui/Row';

const STEP_WIDTHS = ['40%', '30%', '45%', '25%', '35%'];

export default function TrackingSkeleton() {
  return (
    <Column gap="lg" style={styles.page}>
      <Skeleton height={240} shape="card" />
      <Skeleton width="55%" />
      <Skeleton width="35%" height={36} />
      {STEP_WIDTHS.map((width) => (
        <Row key={width} gap="md">
          <Skeleton width={22} height={22} shape="full" />
          <Skeleton width={width} />
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ page: { padding: spacing.lg } });
