import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { type AndroidConfig, XML } from 'expo/config-plugins';
import { strFromU8, unzipSync } from 'fflate';

import { packages } from '../../package-lock.json';

import { PROJECT_ROOT } from './nativeProject';

type AndroidManifest = AndroidConfig.Manifest.AndroidManifest;

const NOTIFEE_REPOSITORY = path.join(
  PROJECT_ROOT,
  'node_modules/@notifee/react-native/android/libs',
);

function readPackageManifests(): string[] {
  return Object.keys(packages)
    .map((directory) => path.join(PROJECT_ROOT, directory, 'android/src/main/AndroidManifest.xml'))
    .filter((file) => existsSync(file))
    .map((file) => readFileSync(file, 'utf8'));
}

/** Notifee declares its permissions in a prebuilt AAR, which is a ZIP archive. */
function readNotifeeManifests(): string[] {
  return readdirSync(NOTIFEE_REPOSITORY, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.aar'))
    .map((file) => readFileSync(path.join(NOTIFEE_REPOSITORY, file)))
    .map((archive) => unzipSync(archive, { filter: ({ name }) => name === 'AndroidManifest.xml' }))
    .flatMap((entries) => Object.values(entries).map((bytes) => strFromU8(bytes)));
}

async function parsePermissions(manifestXml: string) {
  const { manifest } = (await XML.parseXMLAsync(manifestXml)) as AndroidManifest;
  return (manifest['uses-permission'] ?? []).map(({ $: attributes }) => ({
    name: attributes['android:name'],
    isBlocked: attributes['tools:node'] === 'remove',
  }));
}

/**
 * Returns the permissions that Gradle's manifest merger keeps from `appManifestXml` and the
 * installed packages. Maven dependencies are not installed, so theirs are not included.
 */
export async function getMergedPermissions(appManifestXml: string): Promise<string[]> {
  const manifests = [appManifestXml, ...readPackageManifests(), ...readNotifeeManifests()];
  const permissions = (await Promise.all(manifests.map(parsePermissions))).flat();
  const blockedNames = permissions.filter(({ isBlocked }) => isBlocked).map(({ name }) => name);
  const names = new Set(permissions.map(({ name }) => name));
  return [...names].filter((name) => !blockedNames.includes(name)).sort();
}
