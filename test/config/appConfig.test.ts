import { execFileSync } from 'node:child_process';

import createConfig from '../../app.config';

describe('introspected native configuration', () => {
  let modResults;
  beforeAll(() => {
    const output = execFileSync('node_modules/.bin/expo', ['config', '--type', 'introspect', '--json'], {
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      encoding: 'utf8',
      stdio: 'pipe',
    });
    modResults = JSON.parse(output)._internal.modResults;
  });

  const getAndroidPermissions = (isRemoved: boolean) =>
    modResults.android.manifest.manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();

  test('iOS asks for the microphone, speech recognition and location in use, in the app’s own words', () => {
    // The dev client adds the local network key, and its build phase strips the key from a release.
    const descriptions = Object.entries(modResults.ios.infoPlist).filter(
      ([key]) => key.includes('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
    );
    expect(Object.fromEntries(descriptions)).toEqual({
      NSLocationWhenInUseUsageDescription: expect.stringMatching(/^Mantenha .*rough location/),
      NSMicrophoneUsageDescription: expect.stringMatching(/^Mantenha .*tap the microphone/),
      NSSpeechRecognitionUsageDescription: expect.stringMatching(/^Mantenha .*into text/),
    });
  });

  test('iOS declares no background mode', () => {
    expect(modResults.ios.infoPlist.UIBackgroundModes ?? []).toEqual([]);
  });

  test('Android requests only the permissions that the features use', () => {
    expect(getAndroidPermissions(false)).toEqual([
      'ACCESS_COARSE_LOCATION',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'RECORD_AUDIO',
      'VIBRATE',
    ]);
  });

  test('Android removes the permissions that libraries add', () => {
    expect(getAndroidPermissions(true)).toEqual([
      'ACCESS_FINE_LOCATION',
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  // expo-secure-store's rules back up shared preferences only, and iOS excludes AsyncStorage by default.
  test('no system backup holds the installId, which would be restored without its secret', () => {
    expect(modResults.android.manifest.manifest.application[0].$).toMatchObject({
      'android:fullBackupContent': '@xml/secure_store_backup_rules',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
    expect(modResults.ios.infoPlist).not.toHaveProperty('RCTAsyncStorageExcludeFromBackup');
  });

  test('Android raises the size limit of AsyncStorage', () => {
    expect(modResults.android.gradleProperties).toContainEqual(
      expect.objectContaining({ key: 'AsyncStorage_db_size_in_MB', value: '100' }),
    );
  });
});

describe('release build', () => {
  function createReleaseConfig(apiUrl: string) {
    jest.replaceProperty(process.env, 'NODE_ENV', 'production');
    process.env.EXPO_PUBLIC_API_URL = apiUrl;
    return createConfig({ config: {} });
  }

  test.each(['', 'api.test', 'http://api.test'])('fails with the API URL %p', (apiUrl) => {
    expect(() => createReleaseConfig(apiUrl)).toThrow('EXPO_PUBLIC_API_URL');
  });

  test('embeds the API URL', () => {
    expect(createReleaseConfig('https://api.test').extra).toEqual({ apiUrl: 'https://api.test' });
  });
});
