import Constants from 'expo-constants';
import { useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import NativeMapView, { AnimatedRegion, Circle, MarkerAnimated, Polyline } from 'react-native-maps';

import { DARK_MAP_STYLE } from '../../constants/darkMapStyle';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
export const RECENTER_DELAY_MS = 15_000;

// react-native-maps crashes an Android build that has no Google Maps key.
export const isMapAvailable = Platform.OS === 'ios' || Boolean(Constants.expoConfig?.extra?.hasGoogleMapsKey);

const convertToCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

function AnimatedMarker({ point: { lat, lng }, animationMs, children }) {
  const [coordinate] = useState(
    () => new AnimatedRegion({ latitude: lat, longitude: lng, latitudeDelta: 0, longitudeDelta: 0 }),
  );

  useEffect(() => {
    coordinate
      .timing({ latitude: lat, longitude: lng, duration: animationMs, useNativeDriver: false })
      .start();
  }, [coordinate, lat, lng, animationMs]);

  return (
    <MarkerAnimated coordinate={coordinate} anchor={CENTER_ANCHOR}>
      {children}
    </MarkerAnimated>
  );
}

/**
 * Moves to `region` whenever its values change, except within RECENTER_DELAY_MS of the user panning the map.
 * See components/maps/GeoMap for the other props.
 */
export default function MapView({
  region,
  markers,
  route,
  circle,
  insets,
  theme,
  animationMs,
  isInteractive,
  onCenterChange,
}) {
  const mapRef = useRef(null);
  const lastPanTime = useRef(0);
  // Android throws if mapPadding is set before the map is ready.
  const [isReady, setIsReady] = useState(false);
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;

  useEffect(() => {
    if (!isReady || Date.now() - lastPanTime.current < RECENTER_DELAY_MS) return;
    mapRef.current.animateToRegion({ latitude, longitude, latitudeDelta, longitudeDelta }, animationMs);
  }, [isReady, latitude, longitude, latitudeDelta, longitudeDelta, animationMs]);

  return (
    <NativeMapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={region}
      mapPadding={isReady ? { ...insets, left: 0, right: 0 } : undefined}
      userInterfaceStyle={theme.isDark ? 'dark' : 'light'}
      customMapStyle={theme.isDark ? DARK_MAP_STYLE : []}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onPanDrag={() => {
        lastPanTime.current = Date.now();
      }}
      onRegionChangeComplete={(center) => onCenterChange?.({ lat: center.latitude, lng: center.longitude })}
    >
      {circle && (
        <Circle
          center={convertToCoordinate(circle.center)}
          radius={circle.radiusKm * 1000}
          strokeColor={theme.colors.primaryFill}
          fillColor={theme.colors.halo}
        />
      )}
      {route && (
        <Polyline
          coordinates={route.map(convertToCoordinate)}
          strokeColor={theme.colors.primaryFill}
          strokeWidth={4}
          lineDashPattern={[2, 10]}
        />
      )}
      {markers.map(({ id, point, content }) => (
        <AnimatedMarker key={id} point={point} animationMs={animationMs}>
          {content}
        </AnimatedMarker>
      ))}
    </NativeMapView>
  );
}
