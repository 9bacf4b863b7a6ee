type PlatformName = 'ios' | 'android';

export const IS_ANDROID = process.env.EXPO_OS === 'android';

/** Defines `defineTests` only in the Jest project of `platform`, so that the other project reports no skipped test. */
export function describeOnPlatform(platform: PlatformName, defineTests: () => void): void {
    if (process.env.EXPO_OS === platform) describe(`on ${platform}`, defineTests);
}
