import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocationPermission } from '../../hooks/core/useLocationPermission';
import { useRiderLocationStore } from '../../state/riderLocationStore';
import Button from '../controls/Button';
import Notice from '../ui/Notice';
import LocationSheet from './LocationSheet';

/** Warns a working rider whose location is not being shared. Otherwise it renders nothing. */
export default function LocationNotice() {
  const { t } = useTranslation();
  const { data: permission = 'granted' } = useLocationPermission();
  const isUnavailable = useRiderLocationStore((state) => state.isUnavailable);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      {permission !== 'granted' && (
        <Notice tone="error" icon="location" message={t('rider.location.required')}>
          <Button compact label={t('rider.location.turnOn')} onPress={() => setIsSheetOpen(true)} />
        </Notice>
      )}
      {isUnavailable && <Notice tone="error" icon="location" message={t('rider.location.unavailable')} />}
      {isSheetOpen && <LocationSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
