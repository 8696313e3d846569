import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useOpenStore } from '../../hooks/browse/useOpenStore';
import { useStoreLabels } from '../../hooks/browse/useStoreLabels';
import { useFormat } from '../../hooks/core/useFormat';
import Skeleton from '../states/Skeleton';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Row from '../ui/Row';
import Text from '../ui/Text';
import FavoriteButton from './FavoriteButton';
import IconLabel from './IconLabel';
import StoreCover from './StoreCover';
import StoreRating from './StoreRating';

const COVER_HEIGHT = 140;

/** Opens the store when pressed, after calling the optional `onOpen`. */
function StoreCard({ store, subtitle, onOpen }) {
  const openStore = useOpenStore();
  const { formatDistance, getTranslation } = useFormat();
  const { formatCuisines, formatDeliveryFee, formatEta } = useStoreLabels();

  function handlePress() {
    onOpen?.();
    openStore(store);
  }

  return (
    <View>
      <Card padded={false} style={styles.card} onPress={handlePress}>
        <Column style={styles.details}>
          <Row>
            <Text variant="subtitle" numberOfLines={1} grow>
              {getTranslation(store)}
            </Text>
            <StoreRating store={store} showCount />
          </Row>
          <Text color="hint" numberOfLines={1}>
            {subtitle ?? formatCuisines(store)}
          </Text>
          <Row gap={null} wrap style={styles.facts}>
            <IconLabel icon="time-outline" label={formatEta(store)} />
            <IconLabel icon="bicycle-outline" label={formatDeliveryFee(store)} />
            <IconLabel icon="navigate-outline" label={formatDistance(store.distanceKm)} />
          </Row>
        </Column>
        <StoreCover store={store} height={COVER_HEIGHT} />
      </Card>
      <FavoriteButton store={store} style={styles.favoriteButton} />
    </View>
  );
}

export default memo(StoreCard);

export function StoreCardSkeleton() {
  return (
    <Card padded={false}>
      <Skeleton height={COVER_HEIGHT} shape={null} />
      <Column gap="md" style={styles.details}>
        <Skeleton width="50%" height={18} />
        <Skeleton width="65%" height={12} />
        <Skeleton width="75%" height={12} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Reversed, so that screen readers start with the name.
  card: { flexDirection: 'column-reverse' },
  details: { paddingHorizontal: 14, paddingTop: 10, paddingBottom: spacing.md },
  facts: { marginTop: spacing.xs, columnGap: spacing.md },
  favoriteButton: { position: 'absolute', top: spacing.sm, end: spacing.sm },
});
