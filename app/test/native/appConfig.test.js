import { execFileSync } from 'node:child_process';

import buildAppConfig from '../../app.config';

describe('a release bundle', () => {
  const setApiUrl = (apiUrl) => Object.assign(process.env, { EXPO_PUBLIC_API_URL: apiUrl });

  beforeEach(() => {
    jest.replaceProperty(process.env, 'NODE_ENV', 'production');
  });

  afterEach(() => {
    jest.restoreAllMocks();
  });

  test.each(['http://api.example.org', 'api.example.org', ''])('refuses the API URL %p', (apiUrl) => {
    setApiUrl(apiUrl);

    expect(buildAppConfig).toThrow('EXPO_PUBLIC_API_URL must be an https:// URL');
  });

  test('accepts an HTTPS API URL', () => {
    setApiUrl('https://api.example.org');

    expect(buildAppConfig).not.toThrow();
  });
});

describe('the output of the config plugins', () => {
  let manifest;
  let infoPlist;

  beforeAll(() => {
    const output = execFileSync('npx', ['expo', 'config', '--type=introspect', '--json'], {
      cwd: `${__dirname}/../..`,
      env: { ...process.env, APP_VARIANT: '' },
    });
    const { android, ios } = JSON.parse(output)._internal.modResults;
    manifest = android.manifest.manifest;
    infoPlist = ios.infoPlist;
  });

  test('declares only the Android permissions that the app uses', () => {
    const permissionNames = manifest['uses-permission']
      .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
      .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''));

    expect(permissionNames.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'VIBRATE',
    ]);
  });

  test.each(['en', 'ar'])('has only the iOS purpose strings that are written in %s', (language) => {
    const listPurposeKeys = (strings) =>
      Object.keys(strings).filter((key) => key.includes('UsageDescription'));

    expect(listPurposeKeys(infoPlist).sort()).toEqual(
      listPurposeKeys(buildAppConfig().locales[language].ios).sort(),
    );
  });

  test('has location as the only iOS background mode', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['location']);
  });

  test('allows no cleartext HTTP by default', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsLocalNetworking: false });
    expect(manifest.application[0].$['android:usesCleartextTraffic']).toBeUndefined();
  });

  test('lets an iPad rotate', () => {
    expect(infoPlist['UISupportedInterfaceOrientations~ipad']).toContain(
      'UIInterfaceOrientationLandscapeLeft',
    );
  });
});
