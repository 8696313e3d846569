import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, ScrollView, StyleSheet, View } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import { closeDialog } from '../../state/overlayStore';
import Button from '../controls/Button';
import Column from '../ui/Column';
import Text from '../ui/Text';

export default function Dialog({ title, message, confirmLabel, cancelLabel, isDestructive }) {
  const { t } = useTranslation();
  const styles = useStyles();

  useEffect(() => {
    Keyboard.dismiss();
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeDialog(false);
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <View role="alertdialog" aria-modal aria-label={title} style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <Column gap="xl" style={styles.dialog}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.text}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          {Boolean(message) && (
            <Text variant="bodyLarge" color="secondary">
              {message}
            </Text>
          )}
        </ScrollView>
        <Column gap="sm">
          <Button
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            onPress={() => closeDialog(true)}
          />
          <Button
            variant="secondary"
            label={cancelLabel ?? t('common.cancel')}
            onPress={() => closeDialog(false)}
          />
        </Column>
      </Column>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  backdrop: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    backgroundColor: colors.backdrop,
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '90%',
    padding: spacing.xl,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  text: { gap: spacing.sm },
}));
