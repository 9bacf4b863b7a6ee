import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GradientFill } from './GradientFill';
import { gradients, layoutSizes } from './themeTokens';
import { useScreenInsets } from './useScreenInsets';

interface ScreenLayoutProps {
    /** 'backdrop' is the plain dark background of the image and PDF viewers. */
    background?: 'gradient' | 'backdrop';
    header?: ReactNode;
    footer?: ReactNode;
    children?: ReactNode;
}

/** `children` fill the screen, and fade out under the floating `header` and `footer`. */
export function ScreenLayout({ background = 'gradient', header, footer, children }: ScreenLayoutProps) {
    const { contentTop, contentBottom } = useScreenInsets();
    const hasGradient = background === 'gradient';
    return (
        <View className="flex-1 overflow-hidden bg-backdrop">
            {hasGradient && <GradientFill colors={gradients.screen} />}
            {header}
            {children}
            {hasGradient && (
                <View className="absolute inset-0 justify-between" pointerEvents="none">
                    <View style={{ height: contentTop + layoutSizes.screenMargin }}>
                        <GradientFill colors={gradients.topFade} />
                    </View>
                    <View style={{ height: contentBottom }}>
                        <GradientFill colors={gradients.bottomFade} />
                    </View>
                </View>
            )}
            {footer}
        </View>
    );
}
