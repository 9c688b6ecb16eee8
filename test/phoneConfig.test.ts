import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import withoutAndroidBackup from '../plugins/withoutAndroidBackup';

const askExpo = (bin: string, ...command: string[]) =>
  JSON.parse(
    execFileSync(process.execPath, [`node_modules/expo/bin/${bin}`, ...command, '--json'], {
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      encoding: 'utf8',
    }),
  );

const { android, ios } = askExpo('cli', 'config', '--type', 'introspect')._internal.modResults;
const { manifest } = android.manifest;
const attributesOf = (tag: string) => manifest[tag].map(({ $ }) => $);
const shortName = (permission) => permission['android:name'].replace('android.permission.', '');

describe('Android', () => {
  const permissions = attributesOf('uses-permission');
  const namesWhere = (node) =>
    permissions.filter((permission) => permission['tools:node'] === node).map(shortName);

  test('asks for just what the app uses', () => {
    const health = ['STEPS', 'WEIGHT', 'HEART_RATE', 'BLOOD_PRESSURE', 'BLOOD_GLUCOSE'];
    expect(new Set(namesWhere(undefined))).toEqual(
      new Set([
        ...['INTERNET', 'VIBRATE', 'SCHEDULE_EXACT_ALARM', 'USE_BIOMETRIC', 'USE_FINGERPRINT'],
        ...['BLUETOOTH', 'BLUETOOTH_ADMIN', 'BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT'],
        ...health.flatMap((data) => [`health.READ_${data}`, `health.WRITE_${data}`]),
      ]),
    );
    expect(namesWhere('remove')).toEqual(
      expect.arrayContaining([
        'READ_EXTERNAL_STORAGE',
        'WRITE_EXTERNAL_STORAGE',
        'SYSTEM_ALERT_WINDOW',
      ]),
    );
  });

  test('takes the permissions to read pictures from expo-screen-capture', () => {
    const library = readFileSync(
      'node_modules/expo-screen-capture/android/src/main/AndroidManifest.xml',
      'utf8',
    );
    const declared = library.match(/(?<=android\.permission\.)\w+/g);
    expect(declared.filter((name) => !namesWhere('remove').includes(name))).toEqual([
      'DETECT_SCREEN_CAPTURE',
    ]);
  });

  test('links the module that keeps a locked profile out of Recents', () =>
    expect(JSON.stringify(askExpo('autolinking', 'resolve', '--platform', 'android'))).toContain(
      'org.bpsugarlogbook.recentspicture.RecentsPictureModule',
    ));

  test('asks for location only where a Bluetooth scan needs it', () => {
    const scan = permissions.find((permission) => shortName(permission) === 'BLUETOOTH_SCAN');
    expect(scan['android:usesPermissionFlags']).toBe('neverForLocation');
    expect(
      attributesOf('uses-permission-sdk-23').map((each) => [
        shortName(each),
        each['android:maxSdkVersion'],
      ]),
    ).toEqual([
      ['ACCESS_COARSE_LOCATION', '30'],
      ['ACCESS_FINE_LOCATION', '30'],
    ]);
  });

  test('meets Health Connect’s conditions', () => {
    expect(android.gradleProperties).toContainEqual(
      expect.objectContaining({ key: 'android.minSdkVersion', value: '26' }),
    );
    expect(JSON.stringify(manifest.application)).toContain('ACTION_SHOW_PERMISSIONS_RATIONALE');
  });

  test('keeps the app’s files out of cloud backup and device transfer', async () => {
    const [application] = attributesOf('application');
    expect(application['android:allowBackup']).toBe('false');

    // Introspection skips the step that writes files, so that step is run here.
    const platformProjectRoot = mkdtempSync(path.join(tmpdir(), 'android-'));
    await withoutAndroidBackup({}).mods.android.dangerous({ modRequest: { platformProjectRoot } });
    const resource = application['android:dataExtractionRules'].replace('@', 'app/src/main/res/');
    const rules = readFileSync(path.join(platformProjectRoot, `${resource}.xml`), 'utf8');
    rmSync(platformProjectRoot, { recursive: true });

    expect(rules).not.toContain('<include');
    for (const section of ['cloud-backup', 'device-transfer']) {
      const [, excluded] = rules.split(section);
      for (const domain of ['root', 'file', 'database', 'sharedpref'])
        expect(excluded).toContain(`<exclude domain="${domain}" path="." />`);
    }
  });
});

describe('iOS', () => {
  test('gives a reason of its own for each permission', () => {
    const reasons = Object.entries(ios.infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );
    expect(Object.fromEntries(reasons)).toEqual({
      NSBluetoothAlwaysUsageDescription: expect.stringContaining('meter'),
      NSFaceIDUsageDescription: expect.stringContaining('locked profile'),
      NSHealthShareUsageDescription: expect.stringContaining('logbook'),
      NSHealthUpdateUsageDescription: expect.stringContaining('logbook'),
    });
  });

  test('claims HealthKit and time-sensitive reminders, and neither push nor work in the background', () => {
    expect(ios.entitlements).toEqual({
      'com.apple.developer.healthkit': true,
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
    expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
  });

  test('starts in a scene, as the iOS 27 SDK demands', () => {
    const { UISceneConfigurations } = ios.infoPlist.UIApplicationSceneManifest;
    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
    ]);
  });

  test('links the module that keeps the database out of iCloud', () => {
    const { modules } = askExpo('autolinking', 'resolve', '--platform', 'apple');
    const subscribers = modules.flatMap((module) => module.appDelegateSubscribers ?? []);
    expect(subscribers).toContain('NoCloudBackupSubscriber');
  });
});
