const { borderRadii, colors, fontFamilies, fontSizes, layoutSizes } = require('./components/ui/themeTokens.ts');

/** @type {import('tailwindcss').Config} */
module.exports = {
    content: { relative: true, files: ['./app/**/*.tsx', './components/**/*.{ts,tsx}'] },
    presets: [require('nativewind/preset')],
    // font-medium and font-bold select a font family. Adding a font weight makes Android use the system font.
    corePlugins: { fontWeight: false },
    darkMode: 'class',
    theme: {
        colors,
        fontFamily: fontFamilies,
        fontSize: fontSizes,
        extend: {
            borderRadius: borderRadii,
            spacing: Object.fromEntries(Object.entries(layoutSizes).map(([name, size]) => [name, `${size}px`])),
        },
    },
};
