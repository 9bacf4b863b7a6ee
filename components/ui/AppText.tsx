import { clsx } from 'clsx';
import { createContext, useContext } from 'react';
import { Text, type TextProps } from 'react-native';

import { colors, type ColorName } from './themeTokens';

const VARIANT_CLASSES = {
    display: 'font-extrabold text-display',
    headline: 'font-extrabold text-headline',
    heading: 'font-extrabold text-heading',
    reading: 'font-medium text-reading',
    title: 'font-bold text-title',
    body: 'font-medium text-body',
    caption: 'font-medium text-caption',
    badge: 'font-bold text-badge',
    footnote: 'font-medium text-badge',
};

/** Limits the system text scale inside fixed-height bars. Undefined means no limit. */
export const MaxFontScaleContext = createContext<number | undefined>(undefined);

interface AppTextProps extends Omit<TextProps, 'style'> {
    variant?: keyof typeof VARIANT_CLASSES;
    color?: ColorName;
}

export function AppText({ variant = 'body', color = 'foreground', className, ...textProps }: AppTextProps) {
    return (
        <Text
            className={clsx(VARIANT_CLASSES[variant], className)}
            style={{ color: colors[color] }}
            maxFontSizeMultiplier={useContext(MaxFontScaleContext)}
            {...textProps}
        />
    );
}
