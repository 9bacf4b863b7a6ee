import { test as baseTest, expect, type Page } from '@playwright/test';

import type { DevControls, ResetOptions } from '../../dev/controls/devControlsTypes';

const LOOPBACK_HOSTNAME = '127.0.0.1';

/** A Wednesday morning. */
const DEFAULT_RESET_OPTIONS: ResetOptions = {
    currentTime: '2027-01-13T09:41:00Z',
    isClockFrozen: true,
    opensUrlsInNewTab: false,
};

interface PreviewFixtures {
    /** Overrides DEFAULT_RESET_OPTIONS. Set it with `test.use`. */
    resetOptions: ResetOptions;
    /** The preview on a fresh install. A test that does not use this fixture opens the page itself. */
    devControls: DevControls;
    /** Every test fails on a console error or warning, or an uncaught error, unless it passed a matching pattern to this. */
    allowConsoleMessage: (pattern: RegExp) => void;
    /** Aborts every request that would leave the machine, and fails the test. */
    networkGuard: void;
}

/** Forwards each method call to `window.devControls` in `page`. */
export function createDevControlsProxy(page: Page): DevControls {
    return new Proxy({} as DevControls, {
        get(_target, methodName: keyof DevControls | 'then') {
            // Without this, `await` would treat the proxy as a promise.
            if (methodName === 'then') return undefined;
            return (...methodArguments: unknown[]) =>
                page.evaluate(
                    (call) => Reflect.apply(window.devControls[call.methodName], undefined, call.methodArguments),
                    { methodName, methodArguments },
                );
        },
    });
}

export const test = baseTest.extend<PreviewFixtures>({
    resetOptions: [{}, { option: true }],

    devControls: async ({ page, resetOptions }, provide) => {
        if (page.url() === 'about:blank') await page.goto('/');
        const devControls = createDevControlsProxy(page);
        await devControls.resetDevice({ ...DEFAULT_RESET_OPTIONS, ...resetOptions });
        await provide(devControls);
    },

    allowConsoleMessage: [
        async ({ context }, provide) => {
            const messages: string[] = [];
            const allowedPatterns: RegExp[] = [];
            context.on('console', (message) => {
                if (['error', 'warning'].includes(message.type())) messages.push(message.text());
            });
            context.on('weberror', (webError) => messages.push(String(webError.error())));

            await provide((pattern) => allowedPatterns.push(pattern));

            const unexpectedMessages = messages.filter(
                (message) => !allowedPatterns.some((pattern) => pattern.test(message)),
            );
            expect(unexpectedMessages, 'console errors and warnings').toEqual([]);
        },
        { auto: true },
    ],

    networkGuard: [
        async ({ context }, provide) => {
            const externalUrls: string[] = [];
            await context.route(
                (url) => url.hostname !== LOOPBACK_HOSTNAME,
                (route) => {
                    externalUrls.push(route.request().url());
                    return route.abort();
                },
            );

            await provide();

            expect(externalUrls, 'requests to other hosts').toEqual([]);
        },
        { auto: true },
    ],
});

export { expect };
