import { readFileSync } from 'node:fs';

import plist from '@expo/plist';
import { PNG } from 'pngjs';

import { version } from '../../package.json';

import { setUpNativeProject } from './nativeProject';

const XCODE_PROJECT_FILE = 'Backby.xcodeproj/project.pbxproj';

const project = setUpNativeProject('ios');

function readInfoPlist(): Record<string, unknown> {
  return plist.parse(project.readText('Backby/Info.plist'));
}

describe('Info.plist', () => {
  test.each([
    ['CFBundleDisplayName', 'Backby'],
    ['CFBundleShortVersionString', version],
    ['ITSAppUsesNonExemptEncryption', false],
    ['RCTAsyncStorageExcludeFromBackup', false],
    ['UIUserInterfaceStyle', 'Automatic'],
  ])('%s is %s', (key, expectedValue) => {
    expect(readInfoPlist()[key]).toBe(expectedValue);
  });

  test('only portrait orientations are supported', () => {
    expect(readInfoPlist().UISupportedInterfaceOrientations).toEqual([
      'UIInterfaceOrientationPortrait',
      'UIInterfaceOrientationPortraitUpsideDown',
    ]);
  });

  test('only the documented permissions have a usage description', () => {
    const keys = Object.keys(readInfoPlist()).filter((key) => key.endsWith('UsageDescription'));

    expect(keys.sort()).toEqual([
      'NSCameraUsageDescription',
      'NSContactsUsageDescription',
      'NSLocalNetworkUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test.each([
    ['NSCameraUsageDescription', 'Take a photo of something you lent or borrowed'],
    ['NSContactsUsageDescription', 'Pick who you lent to or borrowed from'],
    ['NSPhotoLibraryUsageDescription', 'Choose a photo of something you lent or borrowed'],
  ])("%s replaces the library's default text", (key, expectedText) => {
    expect(readInfoPlist()[key]).toContain(expectedText);
  });
});

describe('Xcode project', () => {
  test('the bundle identifier is com.backby.app', () => {
    expect(project.readText(XCODE_PROJECT_FILE)).toContain(
      'PRODUCT_BUNDLE_IDENTIFIER = "com.backby.app"',
    );
  });

  test("a release build removes the development launcher's local network permission", () => {
    expect(project.readText(XCODE_PROJECT_FILE)).toContain('Strip Local Network Keys for Release');
  });

  test('the Sentry upload is absent without SENTRY_AUTH_TOKEN', () => {
    expect(project.readText(XCODE_PROJECT_FILE)).not.toContain('sentry-xcode');
  });
});

test('the barcode scanner is disabled', () => {
  const properties = JSON.parse(project.readText('Podfile.properties.json'));

  expect(properties['expo.camera.barcode-scanner-enabled']).toBe('false');
});

test('the App Store icon has no alpha channel', () => {
  const file = 'Backby/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png';

  expect(PNG.sync.read(readFileSync(project.resolvePath(file))).alpha).toBe(false);
});
