import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, spacing } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import { useIsKeyboardVisible } from '../../hooks/core/useIsKeyboardVisible';
import { useSettingsStore } from '../../state/settingsStore';
import Chip from '../controls/Chip';
import IconButton from '../controls/IconButton';
import Screen from '../layout/Screen';
import OfflineBanner from '../states/OfflineBanner';
import Art from '../ui/Art';
import Column from '../ui/Column';
import Row from '../ui/Row';
import Text from '../ui/Text';
import BrandIllustration from './BrandIllustration';

const MIN_HEIGHT_FOR_FULL_HERO = 760;
const COMPACT_HERO_SCALE = 0.6;
const ART_CIRCLE_SIZE = 104;

function LanguageChip() {
  const { t } = useTranslation();
  const { language, changeSettings } = useSettingsStore();
  const otherLanguage = language === 'ar' ? 'en' : 'ar';
  return (
    <Chip
      icon="globe-outline"
      label={t(`settings.languages.${otherLanguage}`)}
      onPress={() => changeSettings({ language: otherLanguage })}
    />
  );
}

function Hero() {
  const { t } = useTranslation();
  const styles = useStyles();
  const isFullSize = useWindowDimensions().height >= MIN_HEIGHT_FOR_FULL_HERO;
  return (
    <Column align="center" gap="sm" style={styles.hero}>
      <BrandIllustration scale={isFullSize ? 1 : COMPACT_HERO_SCALE} />
      {isFullSize && (
        <View>
          <Text variant="display" color="onFill" align="center">
            {t('common.appName')}
          </Text>
          <Text variant="bodyLarge" color="onFill" align="center">
            {t('account.tagline')}
          </Text>
        </View>
      )}
    </Column>
  );
}

/**
 * The frame of the first-run and sign-in screens. It shows `art` above a centered title, or without `art` the
 * brand hero. Either is hidden while the keyboard needs the space. `startAction` replaces the back button.
 */
export default function BrandScreen({ title, message, art, startAction, footer, onBack, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isArtVisible = Boolean(art) && !isKeyboardVisible;
  const align = art ? 'center' : 'start';

  return (
    <Screen fullBleed footer={footer}>
      {isFocused && <StatusBar style="light" />}
      <View style={[styles.brandFill, { height: insets.top }]} />
      <OfflineBanner />
      <ScrollView bounces={false} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <Row justify="space-between" style={styles.topBar}>
          {startAction ?? (
            <IconButton
              icon="chevron-back"
              color="onFill"
              label={t('common.back')}
              style={styles.backButton}
              onPress={onBack}
            />
          )}
          <LanguageChip />
        </Row>
        {!art && !isKeyboardVisible && <Hero />}
        <View
          style={[
            styles.panel,
            isArtVisible && styles.panelBelowArt,
            !footer && { paddingBottom: insets.bottom + spacing.lg },
          ]}
        >
          {isArtVisible && (
            <View style={styles.artCircle}>
              <Art name={art} size={56} />
            </View>
          )}
          <Column gap="lg" style={styles.panelContent}>
            {Boolean(title) && (
              <View>
                <Text role="heading" variant="headline" align={align}>
                  {title}
                </Text>
                <Text color="secondary" align={align}>
                  {message}
                </Text>
              </View>
            )}
            {children}
          </Column>
        </View>
      </ScrollView>
    </Screen>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  brandFill: { backgroundColor: colors.primaryFill },
  content: { flexGrow: 1, backgroundColor: colors.primaryFill },
  topBar: { minHeight: 56, paddingHorizontal: spacing.lg },
  backButton: { marginStart: -spacing.md },
  hero: { paddingBottom: spacing.xl },
  panel: {
    flexGrow: 1,
    alignItems: 'center',
    padding: spacing.lg,
    paddingTop: spacing.xl,
    borderTopStartRadius: radius.sheet,
    borderTopEndRadius: radius.sheet,
    backgroundColor: colors.background,
  },
  panelBelowArt: { marginTop: spacing.xxl },
  panelContent: { flexGrow: 1, width: '100%', maxWidth: 568 },
  // Centered on the panel's top edge.
  artCircle: {
    width: ART_CIRCLE_SIZE,
    height: ART_CIRCLE_SIZE,
    marginTop: -spacing.xl - ART_CIRCLE_SIZE / 2,
    marginBottom: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 6,
    borderColor: colors.background,
    borderRadius: radius.full,
    backgroundColor: colors.primaryTint,
  },
}));
