import { cssToReactNativeRuntimeOptions } from 'nativewind/dist/metro/common';
import { execFileSync } from 'node:child_process';
import { Platform } from 'react-native';
import { cssToReactNativeRuntime } from 'react-native-css-interop/css-to-rn';
import { injectData, setupAllComponents } from 'react-native-css-interop/test';

// NativeWind skips this registration when NODE_ENV is 'test'. It logs a deprecation warning for ImageBackground.
setupAllComponents();

/** Compiles the project's Tailwind classes for the current platform, with the options that Metro uses. */
export function compileNativeStyles() {
    const css = execFileSync(process.execPath, [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css'], {
        encoding: 'utf8',
        env: { ...process.env, BROWSERSLIST: 'last 1 version', NATIVEWIND_OS: Platform.OS },
        stdio: 'pipe',
    });
    return cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 });
}

/** Makes `className` resolve to `style` during the current test. */
export function registerNativeStyles(compiledStyles: ReturnType<typeof compileNativeStyles>): void {
    injectData(compiledStyles);
}
