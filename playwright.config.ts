import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
const OFFLINE_FLAGS = [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    '--no-first-run',
];
const PHONE_TEXT_FLAGS = ['--font-render-hinting=none', '--disable-lcd-text'];

const port = process.env.PREVIEW_PORT ?? '8090';
const baseURL = `http://127.0.0.1:${port}`;

function findChromium(): string {
    const directories = (process.env.PATH ?? '').split(path.delimiter);
    const candidates = CHROMIUM_COMMANDS.flatMap((command) =>
        directories.map((directory) => path.join(directory, command)),
    );
    const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
    if (!executablePath)
        throw new Error(`CHROMIUM_PATH is not set and PATH has none of ${CHROMIUM_COMMANDS.join(', ')}`);
    return executablePath;
}

export default defineConfig({
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    timeout: 120_000,
    expect: { timeout: 10_000 },
    use: {
        baseURL,
        viewport: { width: 390, height: 844 },
        locale: 'en-US',
        timezoneId: 'UTC',
        launchOptions: { executablePath: findChromium(), args: [...OFFLINE_FLAGS, ...PHONE_TEXT_FLAGS] },
        screenshot: 'only-on-failure',
    },
    projects: [
        { name: 'e2e', testDir: 'e2e', testIgnore: 'screenshots/**' },
        { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 1.5 } },
    ],
    webServer: { command: `sirv dev/dist --host 127.0.0.1 --port ${port} --quiet`, url: baseURL },
});
