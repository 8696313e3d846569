import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useTileLayout } from '../../hooks/browse/useTileLayout';
import { useFormat } from '../../hooks/core/useFormat';
import ItemPhoto from '../browse/ItemPhoto';
import ItemPrice from '../browse/ItemPrice';
import Touchable from '../controls/Touchable';
import Skeleton from '../states/Skeleton';
import Column from '../ui/Column';
import Row from '../ui/Row';
import Text from '../ui/Text';
import QuickAdd from './QuickAdd';

const SKELETON_ROW_COUNT = 3;

function ItemTile({ store, item, size, onOpen }) {
  const { getTranslation } = useFormat();

  return (
    <View style={{ width: size }}>
      <Touchable style={styles.tile} onPress={() => onOpen(item)}>
        <Text numberOfLines={3}>{getTranslation(item)}</Text>
        <Column style={styles.price}>
          <ItemPrice item={item} variant="label" />
        </Column>
        <ItemPhoto item={item} storeType={store.type} size={size} />
      </Touchable>
      <QuickAdd store={store} item={item} style={{ width: size, height: size }} onOpen={onOpen} />
    </View>
  );
}

export default memo(ItemTile);

export function ItemGridSkeleton() {
  const { columnCount, tileSize } = useTileLayout();
  return (
    <Row gap="md" wrap>
      {Array.from({ length: SKELETON_ROW_COUNT * columnCount }, (_, index) => (
        <Column key={index} gap="sm" style={{ width: tileSize }}>
          <Skeleton height={tileSize} shape="control" />
          <Skeleton width="50%" />
          <Skeleton width="85%" />
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Reversed, so that screen readers start with the name.
  tile: { flexDirection: 'column-reverse' },
  price: { marginTop: spacing.xs },
});
