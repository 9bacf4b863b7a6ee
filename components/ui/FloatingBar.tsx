import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ContentColumn } from './ContentColumn';
import { useScreenInsets } from './useScreenInsets';

interface FloatingBarProps {
    position: 'top' | 'bottom' | 'aboveBottomBar';
    children: ReactNode;
}

/** A row that floats over the scrolling content. Touches between its children reach the content. */
export function FloatingBar({ position, children }: FloatingBarProps) {
    const { barTop, barBottom, contentBottom } = useScreenInsets();
    const offsetStyles = {
        top: { top: barTop },
        bottom: { bottom: barBottom },
        aboveBottomBar: { bottom: contentBottom },
    };
    return (
        <View className="absolute inset-x-0 z-10" style={offsetStyles[position]} pointerEvents="box-none">
            <ContentColumn className="flex-row items-center justify-between gap-2" pointerEvents="box-none">
                {children}
            </ContentColumn>
        </View>
    );
}
