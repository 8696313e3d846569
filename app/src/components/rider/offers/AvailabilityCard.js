import { useTranslation } from 'react-i18next';

import { radius, spacing } from '../../../constants/theme';
import { createStylesHook } from '../../../context/ThemeContext';
import Toggle from '../../controls/Toggle';
import Column from '../../ui/Column';
import Row from '../../ui/Row';
import Text from '../../ui/Text';

function getSharingState({ isAvailable, hasJob, hasPermission }) {
  if (hasPermission && hasJob) return 'sharingForJob';
  return hasPermission && isAvailable ? 'sharingForOffers' : 'notSharing';
}

export default function AvailabilityCard({ isAvailable, hasJob, hasPermission, isSaving, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Row gap="md" style={[styles.card, isAvailable && styles.available]}>
      <Column grow>
        <Text role="heading" variant="title" color={isAvailable ? 'success' : 'text'}>
          {t(isAvailable ? 'rider.availability.on' : 'rider.availability.off')}
        </Text>
        <Text color={isAvailable ? 'success' : 'secondary'}>
          {t(`rider.availability.${getSharingState({ isAvailable, hasJob, hasPermission })}`)}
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

const useStyles = createStylesHook(({ colors }) => ({
  card: { padding: spacing.lg, borderRadius: radius.card, backgroundColor: colors.muted },
  available: { backgroundColor: colors.successTint },
}));
