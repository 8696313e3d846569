import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../../hooks/core/useIsOnline';
import Toggle from '../../controls/Toggle';
import StatusCard from '../../data/StatusCard';

function getSharingState({ isAvailable, hasJob, hasPermission, isOnline }) {
  if (!hasPermission || !(isAvailable || hasJob)) return 'notSharing';
  if (!isOnline) return 'reconnecting';
  return hasJob ? 'sharingForJob' : 'sharingForOffers';
}

export default function AvailabilityCard({ isAvailable, hasJob, hasPermission, isSaving, onChange }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const availableTone = isOnline && hasPermission ? 'success' : 'warning';
  const tone = isAvailable ? availableTone : 'secondary';

  return (
    <StatusCard
      tone={tone}
      title={t(isAvailable ? 'rider.availability.on' : 'rider.availability.off')}
      message={t(`rider.availability.${getSharingState({ isAvailable, hasJob, hasPermission, isOnline })}`)}
    >
      <Toggle
        label={t('rider.availability.label')}
        value={isAvailable}
        disabled={isSaving}
        onChange={onChange}
      />
    </StatusCard>
  );
}
