import { StyleSheet } from 'react-native';

import { CONTROL_HEIGHT, spacing } from '../../constants/theme';
import Skeleton from '../states/Skeleton';
import Column from '../ui/Column';
import Row from '../ui/Row';
import { ItemGridSkeleton } from './ItemTile';
import { MenuSkeleton } from './MenuItemRow';

const CHIP_WIDTHS = ['18%', '28%', '20%', '24%'];

function SectionBarSkeleton() {
  return (
    <Row>
      {CHIP_WIDTHS.map((width) => (
        <Skeleton key={width} width={width} height={36} shape="full" />
      ))}
    </Row>
  );
}

export function RestaurantSkeleton() {
  return (
    <>
      <Column gap="md" style={styles.inset}>
        <Skeleton height={140} shape="card" />
        <Skeleton width="55%" height={26} />
        <Skeleton width="80%" />
        <SectionBarSkeleton />
      </Column>
      <MenuSkeleton />
    </>
  );
}

export function CatalogSkeleton() {
  return (
    <Column gap="md" style={styles.inset}>
      <Skeleton width="80%" height={22} />
      <Skeleton height={CONTROL_HEIGHT} shape="control" />
      <SectionBarSkeleton />
      <ItemGridSkeleton />
    </Column>
  );
}

const styles = StyleSheet.create({ inset: { paddingHorizontal: spacing.lg } });
