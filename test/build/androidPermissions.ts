import { AndroidConfig, type AndroidManifest } from 'expo/config-plugins';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { runAutolinking } from './expoCommands';

interface ExpoModuleList {
    modules: { projects?: { sourceDir: string }[] }[];
}

interface ReactNativeConfig {
    reactNativePath: string;
    dependencies: Record<string, { platforms: { android: { sourceDir: string } } }>;
}

export function listBlockedPermissions({ manifest }: AndroidManifest): string[] {
    return (manifest['uses-permission'] ?? [])
        .filter(({ $ }) => $['tools:node'] === 'remove')
        .map(({ $ }) => $['android:name']);
}

/** Covers the source manifests of React Native and every autolinked library, but not their Maven dependencies. */
export async function listLibraryPermissions(): Promise<string[]> {
    const { modules } = runAutolinking<ExpoModuleList>('resolve', 'android');
    const { reactNativePath, dependencies } = runAutolinking<ReactNativeConfig>('react-native-config', 'android');
    const manifestPaths = [
        path.join(reactNativePath, 'ReactAndroid'),
        ...modules.flatMap(({ projects = [] }) => projects.map(({ sourceDir }) => sourceDir)),
        ...Object.values(dependencies).map(({ platforms }) => platforms.android.sourceDir),
    ]
        .map((sourceDirectory) => path.join(sourceDirectory, 'src/main/AndroidManifest.xml'))
        .filter(existsSync);

    const manifests = await Promise.all(manifestPaths.map(AndroidConfig.Manifest.readAndroidManifestAsync));
    return manifests.flatMap(AndroidConfig.Permissions.getPermissions);
}
