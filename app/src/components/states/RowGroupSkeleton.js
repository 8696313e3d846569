import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import RowGroup from '../data/RowGroup';
import RowSkeleton from './RowSkeleton';

export default function RowGroupSkeleton({ rowCount = 6 }) {
  return (
    <RowGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <RowSkeleton key={index} tileSize={40} style={styles.row} />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md } });
