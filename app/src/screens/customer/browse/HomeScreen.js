import { useScrollToTop } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AddressBar from '../../../components/addresses/AddressBar';
import DestinationSheet from '../../../components/addresses/DestinationSheet';
import BrowseScreen from '../../../components/browse/BrowseScreen';
import StoreList from '../../../components/browse/StoreList';
import FlashSaleStrip from '../../../components/deals/FlashSaleStrip';
import FieldFrame from '../../../components/forms/FieldFrame';
import CategoryTiles from '../../../components/home/CategoryTiles';
import RecommendedRow from '../../../components/home/RecommendedRow';
import ActiveOrderBanner from '../../../components/orders/ActiveOrderBanner';
import EmptyState from '../../../components/states/EmptyState';
import Column from '../../../components/ui/Column';
import Icon from '../../../components/ui/Icon';
import Row from '../../../components/ui/Row';
import SectionTitle from '../../../components/ui/SectionTitle';
import Text from '../../../components/ui/Text';
import PointsPill from '../../../components/wallet/PointsPill';
import { spacing } from '../../../constants/theme';
import { useNearbyStores } from '../../../hooks/browse/useStores';
import { useIsNarrowWindow } from '../../../hooks/core/useIsNarrowWindow';

export default function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const isNarrowWindow = useIsNarrowWindow();
  const storesQuery = useNearbyStores();
  const [isChoosingDestination, setIsChoosingDestination] = useState(false);
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const listHeader = (
    <Column gap="md">
      <FieldFrame
        aria-label={t('search.placeholder')}
        style={styles.inset}
        onPress={() => navigation.navigate('Search', { shouldFocus: true })}
      >
        <Icon name="search-outline" color="hint" />
        <Text color="hint" numberOfLines={1} grow>
          {t(isNarrowWindow ? 'search.shortPlaceholder' : 'search.placeholder')}
        </Text>
      </FieldFrame>
      <ActiveOrderBanner style={styles.inset} />
      <CategoryTiles />
      <FlashSaleStrip />
      <RecommendedRow />
      {storesQuery.data?.length > 0 && <SectionTitle title={t('browse.nearYou')} style={styles.inset} />}
    </Column>
  );

  return (
    <BrowseScreen
      header={
        <Row gap="md" style={styles.header}>
          <AddressBar />
          <PointsPill />
        </Row>
      }
    >
      <StoreList
        ref={listRef}
        // A pull reloads every part of the screen.
        query={{ ...storesQuery, refetch: () => queryClient.refetchQueries({ type: 'active' }) }}
        header={listHeader}
        emptyState={
          <EmptyState
            illustration="store"
            title={t('browse.noStores.title')}
            message={t('browse.noStores.message')}
            action={{ label: t('browse.noStores.action'), onPress: () => setIsChoosingDestination(true) }}
          />
        }
      />
      {isChoosingDestination && <DestinationSheet onClose={() => setIsChoosingDestination(false)} />}
    </BrowseScreen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  inset: { marginHorizontal: spacing.lg },
});
