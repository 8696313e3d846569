import { Fragment } from 'react';

import { CAIRO } from './fixtures';

function FakeMapView({ markers }) {
  return markers.map(({ id, content }) => <Fragment key={id}>{content}</Fragment>);
}

export function createFakeAdapters() {
  const secrets = new Map();
  return {
    alertSound: { startLoop: jest.fn(() => jest.fn()) },
    appearance: { setTheme: jest.fn() },
    browser: { returnUrl: 'ataba://payment-setup', openSession: jest.fn(async () => true) },
    filePicker: { pickPhoto: jest.fn(async () => null), pickDocument: jest.fn(async () => null) },
    location: {
      getPermission: jest.fn(async () => 'granted'),
      requestPermission: jest.fn(async () => 'granted'),
      getCurrentPoint: jest.fn(async () => CAIRO.center),
      openSettings: jest.fn(),
      startTracking: jest.fn(async () => {}),
      stopTracking: jest.fn(async () => {}),
    },
    secureStorage: {
      getItem: async (key) => secrets.get(key) ?? null,
      setItem: async (key, value) => secrets.set(key, value),
      removeItem: async (key) => secrets.delete(key),
    },
    sharing: { shareText: jest.fn(), shareFile: jest.fn() },
    DateTimePicker: ({ value, onConfirm, renderSheet }) => renderSheet(null, () => onConfirm(value)),
    MapView: FakeMapView,
  };
}
