import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, spacing } from '../../constants/theme';
import { useMenuScroll } from '../../hooks/browse/useMenuScroll';
import { MENU_PAGE_SIZE, useStoreItems } from '../../hooks/browse/useStores';
import { useFormat } from '../../hooks/core/useFormat';
import { buildMenuRows, buildMenuSections } from '../../utils/browse/menu';
import BrowseScreen from '../browse/BrowseScreen';
import OfflineBanner from '../states/OfflineBanner';
import QueryList from '../states/QueryList';
import Column from '../ui/Column';
import Photo from '../ui/Photo';
import Text from '../ui/Text';
import EmptyMenu from './EmptyMenu';
import MenuItemRow, { MENU_ROW_HEIGHT, MenuSkeleton } from './MenuItemRow';
import MenuTopBar, { TOP_BAR_HEIGHT } from './MenuTopBar';
import SectionBar from './SectionBar';
import StoreNotices from './StoreNotices';
import StoreSummaryCard from './StoreSummaryCard';

const COVER_HEIGHT = 170;
const SECTION_BAR_HEIGHT = 52;
const SECTION_TITLE_HEIGHT = 44;

/** A whole menu in one list, under a section bar that follows the scroll. */
export default function RestaurantMenu({ store, onOpenItem, onOpenInformation }) {
  const { t } = useTranslation();
  const { getTranslation } = useFormat();
  const insets = useSafeAreaInsets();
  const fontScale = Math.max(1, useWindowDimensions().fontScale);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [bannerHeight, setBannerHeight] = useState(0);
  const listRef = useRef(null);
  const itemsQuery = useStoreItems(store.id, { limit: MENU_PAGE_SIZE });
  const items = itemsQuery.data;
  const rows = useMemo(
    () =>
      buildMenuRows(buildMenuSections(store, items ?? []), {
        titleHeight: Math.round(SECTION_TITLE_HEIGHT * fontScale),
        itemHeight: Math.round(MENU_ROW_HEIGHT * fontScale),
      }),
    [store, items, fontScale],
  );
  const { isCoverHidden, isSectionBarPinned, sectionId, handleScroll, scrollToSection } = useMenuScroll({
    listRef,
    rows,
    coverOffset: COVER_HEIGHT - spacing.xl - TOP_BAR_HEIGHT,
    menuOffset: Math.floor(headerHeight - insets.top - TOP_BAR_HEIGHT - bannerHeight - SECTION_BAR_HEIGHT),
  });
  const getSectionName = (section) => (section.isPopular ? t('storePage.popular') : getTranslation(section));

  function renderRow({ item: { section, item, length } }) {
    if (item) return <MenuItemRow store={store} item={item} height={length} onOpen={onOpenItem} />;
    return (
      <View style={[styles.sectionTitle, { height: length }]}>
        <Text role="heading" variant="title" numberOfLines={1}>
          {getSectionName(section)}
        </Text>
      </View>
    );
  }

  const sectionOptions = rows
    .filter((row) => row.section)
    .map(({ section }) => ({ value: section.id, label: getSectionName(section) }));
  const sectionBar = <SectionBar options={sectionOptions} value={sectionId} onChange={scrollToSection} />;
  const header = (
    <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>
      <Photo
        url={store.photoUrl}
        size="detail"
        storeType={store.type}
        artSize={85}
        style={{ height: insets.top + COVER_HEIGHT }}
      />
      <Column gap="sm" style={styles.summary}>
        <StoreSummaryCard store={store} onOpenInformation={onOpenInformation} />
        <StoreNotices store={store} />
      </Column>
      <View style={styles.sectionBar}>{!isSectionBarPinned && sectionBar}</View>
    </View>
  );

  return (
    <BrowseScreen fullBleed>
      <QueryList
        ref={listRef}
        query={itemsQuery}
        data={rows}
        header={header}
        skeleton={<MenuSkeleton />}
        emptyState={<EmptyMenu />}
        gap={null}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        getItemLayout={(_, index) => ({
          index,
          length: rows[index].length,
          offset: headerHeight + rows[index].offset,
        })}
        renderItem={renderRow}
        scrollEventThrottle={16}
        onScroll={handleScroll}
      />
      <MenuTopBar store={store} isSolid={isCoverHidden}>
        <View
          style={!isCoverHidden && styles.floatingBanner}
          onLayout={({ nativeEvent }) => setBannerHeight(nativeEvent.layout.height)}
        >
          <OfflineBanner />
        </View>
        {isSectionBarPinned && <View style={styles.sectionBar}>{sectionBar}</View>}
      </MenuTopBar>
    </BrowseScreen>
  );
}

const styles = StyleSheet.create({
  content: { padding: 0, paddingTop: 0 },
  summary: { marginTop: -spacing.xl, marginBottom: spacing.xs, paddingHorizontal: spacing.lg },
  floatingBanner: { marginHorizontal: spacing.lg, borderRadius: radius.control, overflow: 'hidden' },
  sectionBar: { height: SECTION_BAR_HEIGHT, justifyContent: 'center' },
  sectionTitle: { justifyContent: 'flex-end', paddingHorizontal: spacing.lg },
});
