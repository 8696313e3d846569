import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import { useAdapters } from '../../context/ServicesContext';
import { createStylesHook } from '../../context/ThemeContext';
import { useLocationPermission, useRequestLocationPermission } from '../../hooks/core/useLocationPermission';
import Button from '../controls/Button';
import Sheet from '../overlays/Sheet';
import Art from '../ui/Art';
import IconTile from '../ui/IconTile';
import Notice from '../ui/Notice';
import Row from '../ui/Row';
import Text from '../ui/Text';

const ICONS_BY_REASON = { offers: 'flash', tracking: 'navigate', privacy: 'shield-checkmark' };

/** Explains location sharing before the system prompt, or leads to system settings once it is denied. */
export default function LocationSheet({ onGranted, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { location } = useAdapters();
  const isDenied = useLocationPermission().data === 'denied';
  const requestPermission = useRequestLocationPermission();

  function handlePermission(permission) {
    if (permission !== 'granted') return;
    onGranted?.();
    onClose();
  }

  function openSettings() {
    location.openSettings();
    onClose();
  }

  const footer = isDenied ? (
    <Button icon="settings-outline" label={t('rider.location.openSettings')} onPress={openSettings} />
  ) : (
    <Button
      label={t('common.continue')}
      loading={requestPermission.isPending}
      onPress={() => requestPermission.mutate(undefined, { onSuccess: handlePermission })}
    />
  );

  return (
    <Sheet title={t('rider.location.title')} footer={footer} onClose={onClose}>
      <View style={styles.artPanel}>
        <Art name="map" size={84} />
      </View>
      {isDenied && <Notice icon="alert-circle" message={t('rider.location.denied')} />}
      {Object.entries(ICONS_BY_REASON).map(([reason, icon]) => (
        <Row key={reason} gap="md">
          <IconTile name={icon} />
          <Text grow>{t(`rider.location.reasons.${reason}`)}</Text>
        </Row>
      ))}
    </Sheet>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  artPanel: {
    alignItems: 'center',
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.infoTint,
  },
}));
