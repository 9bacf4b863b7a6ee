import { cssInterop, remapProps } from 'nativewind';
import { cssToReactNativeRuntimeOptions } from 'nativewind/dist/metro/common';
import { execFileSync } from 'node:child_process';
import { KeyboardAvoidingView, Platform, Pressable, ScrollView, Text, TextInput, View } from 'react-native';
import { cssToReactNativeRuntime } from 'react-native-css-interop/css-to-rn';
import { injectData } from 'react-native-css-interop/test';

// NativeWind registers no component when NODE_ENV is 'test', and its `setupAllComponents` loads the deprecated
// ImageBackground. These are the React Native components to which the app passes `className`.
for (const component of [Pressable, ScrollView, Text, TextInput, View]) cssInterop(component, { className: 'style' });
remapProps(KeyboardAvoidingView, { className: 'style' });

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
