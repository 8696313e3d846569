import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { calculateRegion } from '../../utils/mapRegion';
import ListRow from '../data/ListRow';
import FieldError from '../forms/FieldError';
import Card from '../ui/Card';
import Column from '../ui/Column';
import GeoMap from './GeoMap';
import PinSheet from './PinSheet';

/** A form field for a point, `{ lat, lng }` or null. Until one is chosen, the picker starts at `defaultPoint`. */
export default function PinField({
  label,
  value,
  defaultPoint,
  markerKind = 'home',
  radiusKm,
  error,
  onChange,
}) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function confirmPoint(point) {
    setIsOpen(false);
    onChange(point);
  }

  return (
    <Column gap="xs">
      <Card padded={false} highlight={error ? 'error' : undefined}>
        {value && (
          <GeoMap
            isInteractive={false}
            region={calculateRegion([value], radiusKm)}
            markers={[{ id: 'pin', kind: markerKind, point: value, label }]}
            circle={radiusKm ? { center: value, radiusKm } : undefined}
            fallback={{ title: t('common.map.located.title') }}
            style={styles.preview}
          />
        )}
        <ListRow
          icon="location"
          title={label}
          subtitle={t(value ? 'common.map.movePin' : 'common.map.setPin')}
          onPress={() => setIsOpen(true)}
        />
      </Card>
      <FieldError message={error} />
      {isOpen && (
        <PinSheet
          title={label}
          initialPoint={value ?? defaultPoint}
          radiusKm={radiusKm}
          onConfirm={confirmPoint}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ preview: { height: 150, pointerEvents: 'none' } });
