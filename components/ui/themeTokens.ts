/** Every design value of the app. tailwind.config.js turns these into NativeWind classes. */

export const colors = {
    background: '#0f172a',
    backdrop: '#020617',
    surface: '#1e293b',
    raised: '#334155',
    due: '#282a50',
    card: 'rgba(30, 41, 59, 0.66)',
    scrim: 'rgba(2, 6, 23, 0.65)',
    outline: 'rgba(255, 255, 255, 0.09)',
    accent: '#9f6efa',
    accentFill: '#7c3aed',
    accentText: '#c4b5fd',
    foreground: '#f8fafc',
    muted: '#cbd5e1',
    subtle: '#a3b1c6',
    success: '#4ade80',
    successFill: '#15803d',
    warning: '#fbbf24',
    danger: '#fca5a5',
    dangerFill: '#dc2626',
    cyan: '#67e8f9',
    pink: '#f9a8d4',
    orange: '#fdba74',
    white: '#ffffff',
    transparent: 'transparent',
} as const;

export type ColorName = keyof typeof colors;

export const gradients = {
    screen: ['#0f172a', '#1e1b4b', '#312e81'],
    sheet: ['#0f172a', '#1b1a45'],
    brand: ['#06b6d4', '#ec4899', '#f59e0b'],
    topFade: ['#0f172a', '#10172c', '#11182ffa', '#121831e6', '#13183400'],
    bottomFade: ['#2b287000', '#2d2a76e6', '#2f2c7c', '#312e81'],
    sun: ['#fde68a', '#f59e0b', '#ec4899'],
    tray: ['#b592fc', '#6d28d9'],
} as const;

/** Start, middle and end colors of the link viewer's banner. */
export const bannerGradients = [
    ['#0ea5c9', '#4c1d95', '#c0399a'],
    ['#f59e0b', '#be185d', '#5b21b6'],
    ['#10b981', '#0e7490', '#4338ca'],
    ['#ec4899', '#6d28d9', '#0284c7'],
    ['#6366f1', '#7e22ce', '#f97316'],
] as const;

export const illustrationColors = {
    trayInterior: '#4c1d95',
    glow: '#c0399a',
    sparkle: '#fde68a',
} as const;

/** Each Manrope weight is a separate font family on iOS and Android. */
export const fontFamilies = {
    medium: 'Manrope_500Medium',
    bold: 'Manrope_700Bold',
    extrabold: 'Manrope_800ExtraBold',
} as const;

/** [font size, line height] */
export const fontSizes = {
    display: ['28px', '34px'],
    headline: ['24px', '30px'],
    heading: ['20px', '26px'],
    reading: ['17px', '28px'],
    title: ['15px', '20px'],
    body: ['15px', '22px'],
    caption: ['13px', '18px'],
    badge: ['12px', '16px'],
    // No line height: iOS misaligns the text of a single-line TextInput that has one.
    input: '15px',
} as const;

export const borderRadii = {
    pill: '30px',
    sheet: '28px',
    dialog: '24px',
    row: '16px',
    tile: '12px',
    badge: '8px',
} as const;

export const layoutSizes = {
    screenMargin: 16,
    rowGap: 8,
    control: 52,
    touch: 44,
    content: 600,
} as const;

export const shadowStyles = {
    floating: { boxShadow: '0 8px 20px rgba(2, 6, 23, 0.4)' },
} as const;

/** The largest system text scale at which two lines fit in a bar of height `layoutSizes.control`. */
export const MAX_BAR_FONT_SCALE = 1.35;
