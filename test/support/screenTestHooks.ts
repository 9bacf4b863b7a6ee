// Importing this module gives each test in the file fake timers, and fails a test that logs an error or a warning.

import { cleanupAsync } from '@testing-library/react-native';
import { format } from 'node:util';

const consoleMessages: string[] = [];

function recordConsoleMessage(...parameters: unknown[]) {
    consoleMessages.push(format(...parameters));
}

/** Returns and clears the recorded errors and warnings, for a test that expects one. */
export function takeConsoleMessages(): string[] {
    return consoleMessages.splice(0);
}

beforeEach(() => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
    jest.clearAllMocks();
    jest.spyOn(console, 'error').mockImplementation(recordConsoleMessage);
    jest.spyOn(console, 'warn').mockImplementation(recordConsoleMessage);
});

afterEach(async () => {
    await cleanupAsync();
    jest.runOnlyPendingTimers();
    expect(takeConsoleMessages()).toEqual([]);
});
