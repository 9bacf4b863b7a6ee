import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PROJECT_ROOT = path.join(__dirname, '../..');
const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'local-modules', 'plugins'];
const PREBUILD_TIMEOUT_MS = 180_000;
const OFFLINE_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

function runExpoBinary(binaryName: 'cli' | 'autolinking', args: string[], workingDirectory: string): string {
    return execFileSync(process.execPath, [path.join(PROJECT_ROOT, 'node_modules/expo/bin', binaryName), ...args], {
        cwd: workingDirectory,
        env: { ...process.env, ...OFFLINE_ENVIRONMENT },
        encoding: 'utf8',
        stdio: 'pipe',
    });
}

/**
 * Generates the native project in a temporary directory once for the calling test file.
 * Returns a function that resolves a path inside its android/ or ios/ directory.
 */
export function setUpNativeProject(platform: 'android' | 'ios'): (relativePath: string) => string {
    let outputDirectory: string;

    beforeAll(() => {
        outputDirectory = mkdtempSync(path.join(tmpdir(), 'soonbox-prebuild-'));
        for (const input of PREBUILD_INPUTS) {
            cpSync(path.join(PROJECT_ROOT, input), path.join(outputDirectory, input), { recursive: true });
        }
        symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(outputDirectory, 'node_modules'), 'junction');
        runExpoBinary('cli', ['prebuild', '--no-install', '--platform', platform], outputDirectory);
    }, PREBUILD_TIMEOUT_MS);

    afterAll(() => rmSync(outputDirectory, { recursive: true }));

    return (relativePath) => path.join(outputDirectory, platform, relativePath);
}

/** Runs an autolinking `command` as Gradle and CocoaPods do, and returns its parsed output. */
export function runAutolinking<Output>(
    command: 'resolve' | 'react-native-config',
    platform: 'android' | 'apple',
): Output {
    return JSON.parse(runExpoBinary('autolinking', [command, '--platform', platform, '--json'], PROJECT_ROOT));
}
