import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateOwnStore } from '../../hooks/store/useOwnStore';
import { getAvailability } from '../../utils/storeProfile/availability';
import Toggle from '../controls/Toggle';
import PauseSheet from './PauseSheet';

/** Switching on resumes orders at once. Switching off asks for how long. */
export default function OrdersSwitch({ store }) {
  const { t } = useTranslation();
  const updateStore = useUpdateOwnStore();
  const [isPauseSheetOpen, setIsPauseSheetOpen] = useState(false);

  return (
    <>
      <Toggle
        label={t('storeProfile.availability.switch')}
        value={getAvailability(store).isSwitchedOn}
        disabled={updateStore.isPending}
        onChange={(isOn) =>
          isOn ? updateStore.mutate({ isAcceptingOrders: true }) : setIsPauseSheetOpen(true)
        }
      />
      {isPauseSheetOpen && (
        <PauseSheet
          timeZone={store.city.timeZone}
          onSelect={updateStore.mutate}
          onClose={() => setIsPauseSheetOpen(false)}
        />
      )}
    </>
  );
}
