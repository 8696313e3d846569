import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MINUTE_MS } from '../../constants/time';
import { useFormat } from '../../hooks/core/useFormat';
import { useServerTime } from '../../hooks/core/useServerTime';
import Button from '../controls/Button';
import ChoiceTile from '../controls/ChoiceTile';
import IntroCard from '../layout/IntroCard';
import Sheet from '../overlays/Sheet';
import Row from '../ui/Row';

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

  const footer = (
    <Button
      variant="destructiveTinted"
      icon="power"
      label={t('storeProfile.pause.indefinitely')}
      onPress={() => selectChanges({ isAcceptingOrders: false })}
    />
  );

  return (
    <Sheet title={t('storeProfile.pause.title')} footer={footer} onClose={onClose}>
      <IntroCard
        art="hourglass"
        title={t('storeProfile.pause.duration')}
        message={t('storeProfile.pause.message')}
      />
      <Row align="stretch" wrap>
        {PAUSE_MINUTES.map((pauseMinutes) => (
          <ChoiceTile
            key={pauseMinutes}
            role="button"
            label={t(`storeProfile.durations.${pauseMinutes}`)}
            description={t('storeProfile.pause.resumesAt', {
              time: formatTime(now + pauseMinutes * MINUTE_MS, timeZone),
            })}
            style={styles.duration}
            onPress={() => selectChanges({ pauseMinutes })}
          />
        ))}
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({ duration: { flexBasis: '45%' } });
