import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import Skeleton from '../states/Skeleton';
import Column from '../ui/Column';

const BUBBLE_WIDTHS = ['58%', '66%', '38%', '48%'];

export default function ChatSkeleton() {
  return (
    <Column gap="lg" style={styles.list}>
      {BUBBLE_WIDTHS.map((width, index) => (
        <Skeleton key={width} width={width} height={44} shape="card" style={index % 2 === 1 && styles.own} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ list: { padding: spacing.lg }, own: { alignSelf: 'flex-end' } });
