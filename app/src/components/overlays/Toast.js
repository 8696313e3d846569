import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { floatingShadow, radius, spacing } from '../../constants/theme';
import { createStylesHook, useTheme } from '../../context/ThemeContext';
import { hideToast } from '../../state/overlayStore';
import Button from '../controls/Button';
import Column from '../ui/Column';
import IconTile from '../ui/IconTile';
import Row from '../ui/Row';
import Text from '../ui/Text';

const CONFIRMATION_DURATION_MS = 2500;
const READING_DURATION_MS = 5000;
const DEFAULT_ICONS = { success: 'checkmark-circle', error: 'alert-circle' };

export default function Toast({ toast }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { title, message, tone, icon, action } = toast;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const isConfirmation = toast.tone === 'success' && !toast.action;
    const timer = setTimeout(hideToast, isConfirmation ? CONFIRMATION_DURATION_MS : READING_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function runAction() {
    hideToast();
    action.onPress();
  }

  // Only the action takes touches, so the header under the toast stays usable.
  return (
    <Row role="status" style={[styles.toast, { top: insets.top + spacing.xs, borderColor: colors[tone] }]}>
      <Row gap="md" grow style={styles.content}>
        <IconTile name={icon ?? DEFAULT_ICONS[tone] ?? 'information-circle'} tone={tone} />
        <Column grow>
          {Boolean(title) && <Text variant="label">{title}</Text>}
          <Text weight={title ? 'regular' : 'medium'} numberOfLines={4}>
            {message}
          </Text>
        </Column>
      </Row>
      {action && <Button compact variant="tinted" label={action.label} onPress={runAction} />}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  toast: {
    position: 'absolute',
    start: spacing.md,
    end: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    pointerEvents: 'box-none',
    ...floatingShadow,
  },
  content: { pointerEvents: 'none' },
}));
