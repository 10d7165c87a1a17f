import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import type { AndroidManifest, InfoPlist } from 'expo/config-plugins';

import { dependencies } from '../../package.json';
import { REPOSITORY_ROOT, runExpo } from './expoCli';

export interface NativeProject {
  directory: string;
  manifest: AndroidManifest['manifest'];
  infoPlist: InfoPlist;
  /** The permissions that Gradle merges in from the manifests of direct dependencies. */
  libraryPermissions: string[];
}

const PREBUILD_INPUTS = ['app.json', 'assets', 'package.json', 'plugins'];

function readLibraryPermissions(packageName: string): string[] {
  const packageDirectory = path.join(REPOSITORY_ROOT, 'node_modules', packageName);
  const manifestPath = path.join(packageDirectory, 'android/src/main/AndroidManifest.xml');
  if (!existsSync(manifestPath)) return [];
  return readFileSync(manifestPath, 'utf8').match(/(?<=<uses-permission[^>]+name=")[^"]+/g) ?? [];
}

/** Runs prebuild on a copy, because it rewrites package.json. */
export function generateNativeProject(directory: string): NativeProject {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(REPOSITORY_ROOT, input), path.join(directory, input), { recursive: true });
  }
  symlinkSync(
    path.join(REPOSITORY_ROOT, 'node_modules'),
    path.join(directory, 'node_modules'),
    'junction',
  );

  runExpo(['prebuild', '--no-install'], directory);
  const config = JSON.parse(runExpo(['config', '--type', 'introspect', '--json'], directory));

  const { android, ios } = config._internal.modResults;
  return {
    directory,
    manifest: android.manifest.manifest,
    infoPlist: ios.infoPlist,
    libraryPermissions: Object.keys(dependencies).flatMap(readLibraryPermissions),
  };
}
