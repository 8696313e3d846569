import { useTranslation } from 'react-i18next';

import { MINUTE_MS } from '../../constants/time';
import { useFormat } from '../../hooks/core/useFormat';
import { useServerTime } from '../../hooks/core/useServerTime';
import ListRow from '../data/ListRow';
import RowGroup from '../data/RowGroup';
import Sheet from '../overlays/Sheet';
import Text from '../ui/Text';

const PAUSE_MINUTES = [15, 30, 60, 120];

/** Asks how long to stop orders for, and passes the matching store update to `onSelect`. */
export default function PauseSheet({ timeZone, onSelect, onClose }) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const now = useServerTime(MINUTE_MS);

  function selectChanges(changes) {
    onClose();
    onSelect(changes);
  }

  return (
    <Sheet title={t('storeProfile.pause.title')} onClose={onClose}>
      <Text color="secondary">{t('storeProfile.pause.message')}</Text>
      <RowGroup>
        {PAUSE_MINUTES.map((pauseMinutes) => (
          <ListRow
            key={pauseMinutes}
            icon="timer"
            tone="warning"
            title={t(`storeProfile.durations.${pauseMinutes}`)}
            subtitle={t('storeProfile.pause.resumesAt', {
              time: formatTime(now + pauseMinutes * MINUTE_MS, timeZone),
            })}
            onPress={() => selectChanges({ pauseMinutes })}
          />
        ))}
        <ListRow
          icon="power"
          tone="error"
          title={t('storeProfile.pause.indefinitely')}
          onPress={() => selectChanges({ isAcceptingOrders: false })}
        />
      </RowGroup>
    </Sheet>
  );
}
