import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radius, spacing } from '../../../constants/theme';
import { useTheme } from '../../../context/ThemeContext';
import { useIsOnline } from '../../../hooks/core/useIsOnline';
import Toggle from '../../controls/Toggle';
import Column from '../../ui/Column';
import Row from '../../ui/Row';
import Text from '../../ui/Text';

function getSharingState({ isAvailable, hasJob, hasPermission, isOnline }) {
  if (!hasPermission || !(isAvailable || hasJob)) return 'notSharing';
  if (!isOnline) return 'reconnecting';
  return hasJob ? 'sharingForJob' : 'sharingForOffers';
}

export default function AvailabilityCard({ isAvailable, hasJob, hasPermission, isSaving, onChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const availableTone = isOnline && hasPermission ? 'success' : 'warning';
  const tone = isAvailable ? availableTone : 'secondary';

  return (
    <Row gap="md" style={[styles.card, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Column grow>
        <Text role="heading" variant="title" color={isAvailable ? tone : 'text'}>
          {t(isAvailable ? 'rider.availability.on' : 'rider.availability.off')}
        </Text>
        <Text color={tone}>
          {t(`rider.availability.${getSharingState({ isAvailable, hasJob, hasPermission, isOnline })}`)}
        </Text>
      </Column>
      <Toggle
        label={t('rider.availability.label')}
        value={isAvailable}
        disabled={isSaving}
        onChange={onChange}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ card: { padding: spacing.lg, borderRadius: radius.card } });
