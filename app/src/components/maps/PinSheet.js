import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useAdapters } from '../../context/ServicesContext';
import { useCurrentPoint } from '../../hooks/core/useCurrentPoint';
import { calculateRegion } from '../../utils/mapRegion';
import Button from '../controls/Button';
import Sheet from '../overlays/Sheet';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import GeoMap from './GeoMap';

const PIN_SIZE = 48;

/** Chooses a point by moving the map under a fixed pin, or from the device's location. */
export default function PinSheet({ title, initialPoint, radiusKm, onConfirm, onClose }) {
  const { t } = useTranslation();
  const hasMap = useAdapters().MapView !== null;
  const [point, setPoint] = useState(initialPoint);
  const currentPoint = useCurrentPoint({ onSuccess: setPoint });
  const fallbackKey = currentPoint.isSuccess ? 'located' : 'noMap';

  const footer = (
    <>
      <Button
        variant="tinted"
        icon="locate"
        label={t('common.map.useMyLocation')}
        loading={currentPoint.isPending}
        onPress={currentPoint.mutate}
      />
      <Button
        label={t('common.map.confirm')}
        disabled={!hasMap && !currentPoint.isSuccess}
        onPress={() => onConfirm(point)}
      />
    </>
  );

  return (
    <Sheet title={title} scroll={false} footer={footer} onClose={onClose}>
      {hasMap && (
        <Text color="hint" style={styles.hint}>
          {t('common.map.moveHint')}
        </Text>
      )}
      <View style={styles.map}>
        <GeoMap
          // A new fix recenters the map even if the device has not moved since the previous one.
          key={currentPoint.isSuccess ? currentPoint.submittedAt : 0}
          region={calculateRegion([currentPoint.data ?? initialPoint], radiusKm)}
          circle={radiusKm ? { center: point, radiusKm } : undefined}
          fallback={{
            title: t(`common.map.${fallbackKey}.title`),
            message: t(`common.map.${fallbackKey}.message`),
          }}
          style={StyleSheet.absoluteFill}
          onCenterChange={setPoint}
        />
        {hasMap && (
          <View style={styles.pin}>
            <Icon name="location" size={PIN_SIZE} color="primaryFill" />
          </View>
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.lg },
  map: { flex: 1, marginTop: spacing.md, alignItems: 'center', justifyContent: 'center' },
  // The tip of the pin, not its center, marks the point.
  pin: { marginBottom: PIN_SIZE, pointerEvents: 'none' },
});
