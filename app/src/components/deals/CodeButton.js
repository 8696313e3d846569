import { setStringAsync } from 'expo-clipboard';
import { selectionAsync } from 'expo-haptics';
import { useTranslation } from 'react-i18next';

import { MIN_TARGET_SIZE, radius, spacing } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import { showToast } from '../../state/overlayStore';
import Touchable from '../controls/Touchable';
import Icon from '../ui/Icon';
import Text from '../ui/Text';

/** Shows a coupon or referral code and copies it when pressed. */
export default function CodeButton({ code, copiedMessage }) {
  const { t } = useTranslation();
  const styles = useStyles();

  async function copyCode() {
    selectionAsync();
    await setStringAsync(code);
    showToast({ message: copiedMessage });
  }

  return (
    <Touchable aria-label={t('deals.copyCode', { code })} style={styles.button} onPress={copyCode}>
      <Text variant="subtitle" weight="bold" color="primary" style={styles.code}>
        {code}
      </Text>
      <Icon name="copy-outline" color="primary" />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    // Takes nearly all free width from a neighboring button, which grows only when it wraps to its own line.
    flexGrow: 100,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    borderRadius: radius.control,
    backgroundColor: colors.primaryTint,
  },
  code: { flexShrink: 1, letterSpacing: 1 },
}));
