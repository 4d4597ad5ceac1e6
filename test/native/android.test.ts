import { existsSync, readFileSync } from 'node:fs';

import { AndroidConfig, XML } from 'expo/config-plugins';
import { PNG } from 'pngjs';

import { version } from '../../package.json';

import { getMergedPermissions } from './androidPermissions';
import { setUpNativeProject } from './nativeProject';

const { Manifest, Properties } = AndroidConfig;

const MANIFEST_FILE = 'app/src/main/AndroidManifest.xml';
const RESOURCE_DIRECTORY = 'app/src/main/res';

const project = setUpNativeProject('android');

function readManifest() {
  return Manifest.readAndroidManifestAsync(project.resolvePath(MANIFEST_FILE));
}

function readResource(file: string): string {
  return project.readText(`${RESOURCE_DIRECTORY}/${file}`);
}

function readGradleProperty(key: string): string {
  const entries = Properties.parsePropertiesFile(project.readText('gradle.properties'));
  const properties = entries.filter((entry) => entry.type === 'property');
  return properties.find((property) => property.key === key)?.value ?? '';
}

describe('manifest', () => {
  test('the app and its packages request only the documented permissions', async () => {
    const permissions = await getMergedPermissions(project.readText(MANIFEST_FILE));

    expect(permissions).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.ACCESS_NOTIFICATION_POLICY',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.READ_CONTACTS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.VIBRATE',
      'android.permission.WAKE_LOCK',
    ]);
  });

  test('the activity is locked to portrait', async () => {
    const activity = Manifest.getMainActivityOrThrow(await readManifest());

    expect(activity.$['android:screenOrientation']).toBe('portrait');
  });

  test('over-the-air updates are disabled', async () => {
    const manifest = await readManifest();

    expect(Manifest.getMainApplicationMetaDataValue(manifest, 'expo.modules.updates.ENABLED')).toBe(
      'false',
    );
  });

  test('system backup is enabled with the backup rules', async () => {
    const application = Manifest.getMainApplicationOrThrow(await readManifest());

    expect(application.$).toMatchObject({
      'android:allowBackup': 'true',
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });
});

describe('Gradle', () => {
  test('the application id is com.backby.app', () => {
    expect(project.readText('app/build.gradle')).toContain("applicationId 'com.backby.app'");
  });

  test('the version name is the package version', () => {
    expect(project.readText('app/build.gradle')).toContain(`versionName "${version}"`);
  });

  test('the AsyncStorage database is limited to 128 MB', () => {
    expect(readGradleProperty('AsyncStorage_db_size_in_MB')).toBe('128');
  });

  test('the barcode scanner is disabled', () => {
    expect(readGradleProperty('expo.camera.barcode-scanner-enabled')).toBe('false');
  });

  test("the extra Maven repository contains Notifee's core library", () => {
    const [{ url }] = JSON.parse(readGradleProperty('android.extraMavenRepos'));

    expect(existsSync(project.resolvePath(`app/${url}/app/notifee/core`))).toBe(true);
  });

  test('the Sentry upload is absent without SENTRY_AUTH_TOKEN', () => {
    expect(project.readText('app/build.gradle')).not.toContain('sentry.gradle');
  });
});

describe('backup rules', () => {
  const records = { $: { domain: 'database', path: 'RKStorage' } };
  const photos = { $: { domain: 'file', path: 'photos' } };

  test('AsyncStorage still names its database RKStorage', () => {
    const source = project.readText(
      '../node_modules/@react-native-async-storage/async-storage/android/src/main/java/com/reactnativecommunity/asyncstorage/ReactDatabaseSupplier.java',
    );

    expect(source).toContain('DATABASE_NAME = "RKStorage"');
  });

  test('a cloud backup on Android 12 and later includes only the records', async () => {
    const rules = await XML.parseXMLAsync(readResource('xml/data_extraction_rules.xml'));

    expect(rules).toHaveProperty('data-extraction-rules.cloud-backup', [{ include: [records] }]);
  });

  test('a device transfer on Android 12 and later includes the records and the photos', async () => {
    const rules = await XML.parseXMLAsync(readResource('xml/data_extraction_rules.xml'));

    expect(rules).toHaveProperty('data-extraction-rules.device-transfer', [
      { include: [records, photos] },
    ]);
  });

  test('Android 9 to 11 include the photos only in a device transfer', async () => {
    const rules = await XML.parseXMLAsync(readResource('xml-v28/backup_rules.xml'));

    expect(rules['full-backup-content']).toEqual({
      include: [records, { $: { ...photos.$, requireFlags: 'deviceToDeviceTransfer' } }],
    });
  });

  test('Android 7 and 8 include only the records', async () => {
    const rules = await XML.parseXMLAsync(readResource('xml/backup_rules.xml'));

    expect(rules['full-backup-content']).toEqual({ include: [records] });
  });
});

describe('notification icon', () => {
  function readIcon(density: string): PNG {
    const file = `${RESOURCE_DIRECTORY}/drawable-${density}/ic_notification.png`;
    return PNG.sync.read(readFileSync(project.resolvePath(file)));
  }

  test.each([
    ['mdpi', 24],
    ['hdpi', 36],
    ['xhdpi', 48],
    ['xxhdpi', 72],
    ['xxxhdpi', 96],
  ])('the %s icon is %i pixels square', (density, pixelSize) => {
    expect(readIcon(density)).toMatchObject({ width: pixelSize, height: pixelSize });
  });

  // Android draws only the alpha channel, so an opaque image appears as a solid square.
  test('the icon is an opaque shape on a transparent background', () => {
    const alphaValues = [...readIcon('mdpi').data].filter((_, byteIndex) => byteIndex % 4 === 3);

    expect(alphaValues).toEqual(expect.arrayContaining([0, 255]));
  });

  test('the icon is excluded from resource shrinking', () => {
    expect(readResource('raw/backby_keep.xml')).toContain('tools:keep="@drawable/ic_notification"');
  });
});

describe('appearance', () => {
  test('the launcher label is Backby', () => {
    expect(readResource('values/strings.xml')).toContain('<string name="app_name">Backby</string>');
  });

  test.each(['background', 'foreground', 'monochrome'])(
    'the launcher icon has a %s layer',
    (layer) => {
      expect(readResource('mipmap-anydpi-v26/ic_launcher.xml')).toContain(
        `@mipmap/ic_launcher_${layer}`,
      );
    },
  );

  test.each([
    ['values', 'colorAccent', '#15803D'],
    ['values-night', 'colorAccent', '#4ADE80'],
    ['values', 'splashscreen_background', '#F5F7FB'],
    ['values-night', 'splashscreen_background', '#0B1120'],
  ])('%s defines %s as %s', (directory, name, color) => {
    expect(readResource(`${directory}/colors.xml`)).toContain(
      `<color name="${name}">${color}</color>`,
    );
  });

  test('the theme applies the accent color', () => {
    expect(readResource('values/styles.xml')).toContain(
      '<item name="colorAccent">@color/colorAccent</item>',
    );
  });
});
