import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { calculateRegion } from '../../../utils/mapRegion';
import { joinDetails } from '../../../utils/text';
import GeoMap from '../../maps/GeoMap';

const RIDER_MARGIN_KM = 0.3;

export default function RiderMap({ board, city, isInteractive, style }) {
  const { t } = useTranslation();
  const { riders } = board;
  const region =
    riders.length > 0
      ? calculateRegion(riders, RIDER_MARGIN_KM)
      : calculateRegion([city.center], city.radiusKm);
  // A refresh must not move a map that the admin is panning.
  const [initialRegion] = useState(region);

  return (
    <GeoMap
      isInteractive={isInteractive}
      region={isInteractive ? initialRegion : region}
      markers={riders.map(({ id, name, lat, lng, isBusy }) => ({
        id,
        point: { lat, lng },
        kind: isBusy ? 'busyRider' : 'idleRider',
        label: joinDetails(name, t(isBusy ? 'admin.live.busy' : 'admin.live.idle')),
      }))}
      fallback={{ title: joinDetails(t('admin.live.ridersOnline'), String(board.onlineRiderCount)) }}
      style={style}
    />
  );
}
