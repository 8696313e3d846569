import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import axios from 'axios';
import MockAdapter from 'axios-mock-adapter';
import { AppState } from 'react-native';

import { observeConnectivity, PROBE_INTERVAL_MS } from '../../src/services/connectivity';

const UNREACHABLE = { isConnected: true, isInternetReachable: false };
const DISCONNECTED = { isConnected: false, isInternetReachable: false };

const httpMock = new MockAdapter(axios);
let stopObserving;

async function emitNetworkState(networkState) {
  NetInfo.addEventListener.mock.lastCall[0](networkState);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  httpMock.reset();
  onlineManager.setOnline(true);
  stopObserving = observeConnectivity('https://api.example.org');
});

afterEach(() => stopObserving());

test('a device with no network is offline', async () => {
  await emitNetworkState(DISCONNECTED);

  expect(onlineManager.isOnline()).toBe(false);
});

test.each([200, 502])(
  'a network reported as unreachable is online if the server answers %i',
  async (status) => {
    httpMock.onGet('/health').reply(status);

    await emitNetworkState(UNREACHABLE);

    expect(onlineManager.isOnline()).toBe(true);
  },
);

describe('a network on which the server does not answer', () => {
  beforeEach(() => {
    httpMock.onGet('/health').networkErrorOnce().onGet('/health').reply(200);
    return emitNetworkState(UNREACHABLE);
  });

  test('is offline', () => {
    expect(onlineManager.isOnline()).toBe(false);
  });

  test('is online again after the next successful probe', async () => {
    await jest.advanceTimersByTimeAsync(PROBE_INTERVAL_MS);

    expect(onlineManager.isOnline()).toBe(true);
  });

  test('is no longer probed after it disconnects', async () => {
    await emitNetworkState(DISCONNECTED);

    await jest.advanceTimersByTimeAsync(PROBE_INTERVAL_MS);

    expect(httpMock.history.get).toHaveLength(1);
  });
});

test('returning to the foreground reads the network state again', () => {
  const [, handleAppState] = AppState.addEventListener.mock.lastCall;

  handleAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalled();
});
