import { act, render, screen } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { Platform } from 'react-native';
import NativeMapView from 'react-native-maps';

import { themes } from '../../src/constants/theme';
import MapView, { isMapAvailable, RECENTER_DELAY_MS } from '../../src/services/native/MapView';
import { calculateRegion } from '../../src/utils/mapRegion';

jest.mock('react-native-maps', () => ({ __esModule: true, default: jest.fn() }));

const animateToRegion = jest.fn();
const onCenterChange = jest.fn();

NativeMapView.mockImplementation(function FakeNativeMapView({ ref }) {
  useImperativeHandle(ref, () => ({ animateToRegion }));
  return null;
});

const getNativeProps = () => NativeMapView.mock.lastCall[0];
const emitMapEvent = (handlerName, payload) => act(() => getNativeProps()[handlerName](payload));
const getShownLatitude = () => animateToRegion.mock.lastCall[0].latitude;

const buildMap = (lat) => (
  <MapView
    region={calculateRegion([{ lat, lng: 31 }])}
    markers={[]}
    insets={{ top: 40, bottom: 20 }}
    theme={themes.light}
    animationMs={1000}
    onCenterChange={onCenterChange}
  />
);

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  await render(buildMap(30));
});

test('without a Google Maps key, only iOS has a map', () => {
  expect(isMapAvailable).toBe(Platform.OS === 'ios');
});

test('the map gets no padding before it is ready', () => {
  expect(getNativeProps().mapPadding).toBeUndefined();
});

describe('a ready map', () => {
  beforeEach(() => emitMapEvent('onMapReady'));

  test('moves to a changed region', async () => {
    await screen.rerender(buildMap(32));

    expect(getShownLatitude()).toBe(32);
  });

  test('does not move again for an equal region', async () => {
    await screen.rerender(buildMap(30));

    expect(animateToRegion).toHaveBeenCalledTimes(1);
  });

  test.each([
    [RECENTER_DELAY_MS - 1, 30],
    [RECENTER_DELAY_MS, 32],
  ])('whose region changes %i ms after a pan is at latitude %i', async (delayMs, expectedLatitude) => {
    await emitMapEvent('onPanDrag');
    jest.advanceTimersByTime(delayMs);

    await screen.rerender(buildMap(32));

    expect(getShownLatitude()).toBe(expectedLatitude);
  });

  test('reports its center as a point', async () => {
    await emitMapEvent('onRegionChangeComplete', { latitude: 30.5, longitude: 31.5 });

    expect(onCenterChange).toHaveBeenCalledWith({ lat: 30.5, lng: 31.5 });
  });
});
