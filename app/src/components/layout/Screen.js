import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigationState, useRoute } from '@react-navigation/native';
import { use } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import { useContentWidth } from '../../hooks/core/useContentWidth';
import { usePullToRefresh } from '../../hooks/core/usePullToRefresh';
import OfflineBanner from '../states/OfflineBanner';
import Footer from './Footer';
import Header from './Header';

/**
 * The frame of every screen: safe areas, header, offline banner, keyboard avoidance and footer.
 * `scroll` puts the children in a padded ScrollView. `header` replaces the standard header. A `fullBleed` screen
 * draws under the status bar and places its own back button and OfflineBanner. On a tablet, any other screen is a
 * centered column unless it is `fullWidth`.
 */
export default function Screen({
  title,
  subtitle,
  actions,
  header,
  footer,
  scroll = false,
  fullBleed = false,
  fullWidth = false,
  onRefresh,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const route = useRoute();
  const refreshProps = usePullToRefresh(onRefresh);
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  const isFirstRoute = useNavigationState((state) => state.routes[0].key === route.key);
  const bottomInset = isTab ? 0 : insets.bottom;
  const spareWidth = useWindowDimensions().width - useContentWidth();
  const sideInset = fullBleed || fullWidth ? 0 : spareWidth / 2;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[styles.screen, { paddingHorizontal: sideInset }]}
    >
      {!fullBleed && (
        <View style={{ paddingTop: insets.top }}>
          {header ?? (
            <Header
              title={title}
              subtitle={subtitle}
              actions={actions}
              hasBackButton={!isTab && !isFirstRoute}
            />
          )}
          <OfflineBanner />
        </View>
      )}
      <View style={[styles.body, !footer && !fullBleed && { paddingBottom: bottomInset }]}>
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.scrollContent}
            refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
      </View>
      {Boolean(footer) && <Footer bottomInset={bottomInset}>{footer}</Footer>}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  scrollContent: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
}));
