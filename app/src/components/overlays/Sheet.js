import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TARGET_SIZE, radius, spacing } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import { useDiscardConfirmation } from '../../hooks/forms/useDiscardGuard';
import { closeDialog, useOverlayStore } from '../../state/overlayStore';
import IconButton from '../controls/IconButton';
import Footer from '../layout/Footer';
import Text from '../ui/Text';
import SheetWindow from './SheetWindow';

const SLIDE_TIMING = { duration: 220 };
const DISMISS_DISTANCE = 100;
const DISMISS_VELOCITY = 800;

/**
 * A bottom sheet, open while mounted. `hero` replaces the title row and scrolls with the content. With
 * `scroll={false}` the sheet is full height and its children scroll themselves. To open a second sheet, render it
 * among this one's children.
 */
export default function Sheet({
  title,
  hero,
  footer,
  scroll = true,
  scrollRef,
  hasUnsavedChanges = false,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const confirmDiscard = useDiscardConfirmation();
  const offset = useSharedValue(windowHeight);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const fadeStyle = useAnimatedStyle(() => ({ opacity: 1 - offset.get() / windowHeight }));

  useEffect(() => {
    offset.set(withTiming(0, SLIDE_TIMING));
  }, [offset]);

  async function dismissSheet() {
    const shouldClose = !hasUnsavedChanges || (await confirmDiscard());
    offset.set(withTiming(shouldClose ? windowHeight : 0, SLIDE_TIMING));
    if (shouldClose) setTimeout(onClose, SLIDE_TIMING.duration);
  }

  function handleBackButton() {
    if (useOverlayStore.getState().dialog) closeDialog(false);
    else dismissSheet();
  }

  const dragGesture = usePanGesture({
    runOnJS: true,
    activeOffsetY: spacing.sm,
    onUpdate: ({ translationY }) => offset.set(Math.max(0, translationY)),
    onDeactivate: ({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) dismissSheet();
      else offset.set(withTiming(0, SLIDE_TIMING));
    },
  });

  return (
    <SheetWindow title={title} onRequestClose={handleBackButton}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, fadeStyle]}>
        <Pressable accessible={false} tabIndex={-1} style={styles.fill} onPress={dismissSheet} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + spacing.lg }]}
      >
        <Animated.View
          style={[
            styles.sheet,
            !scroll && styles.fill,
            !footer && { paddingBottom: insets.bottom },
            slideStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={hero && styles.heroDragArea}>
              {!hero && (
                <View style={styles.titleRow}>
                  <Text role="heading" variant="title">
                    {title}
                  </Text>
                </View>
              )}
              <View style={styles.dragHandle} />
            </View>
          </GestureDetector>
          <IconButton
            icon="close"
            label={t('common.close')}
            variant={hero ? 'floating' : 'plain'}
            style={styles.closeButton}
            onPress={dismissSheet}
          />
          {scroll ? (
            <ScrollView
              ref={scrollRef}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {hero && <View style={styles.hero}>{hero}</View>}
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {Boolean(footer) && <Footer bottomInset={insets.bottom}>{footer}</Footer>}
        </Animated.View>
      </KeyboardAvoidingView>
    </SheetWindow>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  fill: { flex: 1 },
  backdrop: { backgroundColor: colors.backdrop },
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 600,
    borderTopStartRadius: radius.sheet,
    borderTopEndRadius: radius.sheet,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  dragHandle: {
    position: 'absolute',
    top: spacing.sm,
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: radius.full,
    backgroundColor: colors.border,
  },
  titleRow: { paddingTop: spacing.xl, paddingStart: spacing.lg, paddingEnd: 60, paddingBottom: spacing.xs },
  heroDragArea: { position: 'absolute', zIndex: 1, width: '100%', height: MIN_TARGET_SIZE },
  hero: { marginHorizontal: -spacing.lg, marginTop: -spacing.md },
  closeButton: { position: 'absolute', zIndex: 2, top: spacing.lg, end: spacing.md },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.md },
}));
