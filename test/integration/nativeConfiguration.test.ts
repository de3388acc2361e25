import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { AndroidManifest, InfoPlist } from 'expo/config-plugins';

import { LANGUAGES } from '@/domain/entities/settings';

const PROJECT_ROOT = path.resolve(__dirname, '../..');

interface NativeConfiguration {
  locales: Record<string, object>;
  ios: { infoPlist: InfoPlist; entitlements: object };
  android: { manifest: AndroidManifest };
}

/** Runs the config plugins as `expo prebuild` does, without writing files. */
function introspectConfiguration(): NativeConfiguration {
  const output = execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'config',
      '--type',
      'introspect',
      '--json',
    ],
    {
      cwd: PROJECT_ROOT,
      encoding: 'utf8',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  const config = JSON.parse(output);
  return { ...config._internal.modResults, locales: config.locales };
}

const { ios, android, locales } = introspectConfiguration();

describe('iOS', () => {
  it('has purpose texts only for location, motion and the development server', () => {
    const purposeKeys = Object.keys(ios.infoPlist).filter(key =>
      key.includes('UsageDescription'),
    );

    expect(purposeKeys.sort()).toEqual([
      // expo-dev-client removes this key from release builds.
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
    ]);
  });

  it.each(['NSLocationWhenInUseUsageDescription', 'NSMotionUsageDescription'])(
    'replaces the default text of %s',
    key => {
      expect(ios.infoPlist[key]).toMatch(/^Sunvane uses .+ to /);
    },
  );

  it.each(LANGUAGES)('has purpose texts in %s', language => {
    expect(locales[language]).toEqual({
      ios: {
        NSLocationWhenInUseUsageDescription: expect.stringContaining('Sunvane'),
        NSMotionUsageDescription: expect.stringContaining('Sunvane'),
      },
    });
  });

  it('declares only the background modes of the sync task', () => {
    expect(ios.infoPlist).toMatchObject({
      UIBackgroundModes: ['fetch', 'processing'],
      BGTaskSchedulerPermittedIdentifiers: [
        'com.expo.modules.backgroundtask.processing',
      ],
    });
  });

  it('has no push entitlement', () => {
    expect(ios.entitlements).toEqual({});
  });

  it('forbids cleartext traffic to internet hosts', () => {
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  it('registers the icon font', () => {
    expect(ios.infoPlist.UIAppFonts).toContain('MaterialDesignIcons.ttf');
  });
});

describe('Android', () => {
  const { manifest } = android.manifest;
  const applicationAttributes = manifest.application?.[0]?.$;

  function listPermissions({ isBlocked }: { isBlocked: boolean }) {
    return (manifest['uses-permission'] ?? [])
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked)
      .map(({ $ }) => $['android:name'])
      .sort();
  }

  // Gradle adds the libraries' permissions, such as POST_NOTIFICATIONS.
  it('declares only the permissions in use', () => {
    expect(listPermissions({ isBlocked: false })).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.HIGH_SAMPLING_RATE_SENSORS',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });

  it.each([
    'android.permission.ACTIVITY_RECOGNITION',
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.WRITE_EXTERNAL_STORAGE',
    'com.google.android.c2dm.permission.RECEIVE',
  ])('blocks %s', permission => {
    expect(listPermissions({ isBlocked: true })).toContain(permission);
  });

  it('does not enable cleartext traffic', () => {
    expect(applicationAttributes).not.toHaveProperty(
      'android:usesCleartextTraffic',
    );
  });

  it('disables right-to-left layout, which would mirror the labels but not the bars of a chart', () => {
    expect(applicationAttributes).toHaveProperty(
      'android:supportsRtl',
      'false',
    );
  });

  it('disables backups, which cannot include the encryption key', () => {
    expect(applicationAttributes).toHaveProperty(
      'android:allowBackup',
      'false',
    );
  });
});

it('has every icon and splash image that app.json names', () => {
  const appJson = readFileSync(path.join(PROJECT_ROOT, 'app.json'), 'utf8');
  const assetPaths = appJson.match(/\.\/assets\/[\w.-]+/g);

  expect(
    assetPaths?.filter(
      assetPath => !existsSync(path.join(PROJECT_ROOT, assetPath)),
    ),
  ).toEqual([]);
});
