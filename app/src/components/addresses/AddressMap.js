import { StyleSheet } from 'react-native';

import { radius } from '../../constants/theme';
import { useAdapters } from '../../context/ServicesContext';
import GeoMap from '../maps/GeoMap';

export default function AddressMap({ addresses }) {
  const { MapView } = useAdapters();

  if (!MapView) return null;
  return (
    <GeoMap
      isInteractive={false}
      markers={addresses.map(({ id, label, lat, lng }) => ({ id, label, kind: 'home', point: { lat, lng } }))}
      style={styles.map}
    />
  );
}

const styles = StyleSheet.create({ map: { height: 200, borderRadius: radius.card, pointerEvents: 'none' } });
