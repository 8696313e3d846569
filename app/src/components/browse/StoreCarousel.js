import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useOpenStore } from '../../hooks/browse/useOpenStore';
import { useContentWidth } from '../../hooks/core/useContentWidth';
import { useFormat } from '../../hooks/core/useFormat';
import Button from '../controls/Button';
import HorizontalScroll from '../layout/HorizontalScroll';
import Skeleton from '../states/Skeleton';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Row from '../ui/Row';
import SectionTitle from '../ui/SectionTitle';
import Text from '../ui/Text';
import StoreCover from './StoreCover';
import StoreRating from './StoreRating';

const MAX_TILE_COUNT = 8;
const TILE_WIDTH = 222;

/** A titled row of the first few `stores`, or of skeletons while `stores` is undefined. */
export default function StoreCarousel({ title, stores, getSubtitle, onOpenStore, onSeeAll }) {
  const { t } = useTranslation();
  const openStore = useOpenStore();
  const { getTranslation } = useFormat();
  const pageWidth = useContentWidth() - 2 * spacing.lg;
  const tileWidth = stores?.length === 1 ? pageWidth : TILE_WIDTH;

  function renderTile(store) {
    return (
      <Card
        key={store.id}
        padded={false}
        style={[styles.tile, { width: tileWidth }]}
        onPress={() => {
          onOpenStore?.();
          openStore(store);
        }}
      >
        <Column style={styles.details}>
          <Row>
            <Text variant="label" numberOfLines={1} grow>
              {getTranslation(store)}
            </Text>
            <StoreRating store={store} />
          </Row>
          <Text variant="caption" color="hint" numberOfLines={1}>
            {getSubtitle(store)}
          </Text>
        </Column>
        <StoreCover store={store} height={112} />
      </Card>
    );
  }

  return (
    <View>
      <SectionTitle title={title} style={styles.title}>
        <Button compact variant="text" label={t('common.seeAll')} onPress={onSeeAll} />
      </SectionTitle>
      <HorizontalScroll gap="md">
        {stores
          ? stores.slice(0, MAX_TILE_COUNT).map(renderTile)
          : [0, 1].map((index) => <Skeleton key={index} width={TILE_WIDTH} height={171} shape="card" />)}
      </HorizontalScroll>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingStart: spacing.lg, paddingEnd: spacing.xs },
  // Reversed, so that screen readers start with the name.
  tile: { flexDirection: 'column-reverse' },
  details: { paddingHorizontal: spacing.md, paddingTop: spacing.sm, paddingBottom: 10 },
});
