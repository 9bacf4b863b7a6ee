import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from './useIsLargeText';

interface ButtonRowProps {
    children: ReactNode;
}

/** Gives its buttons equal widths, or stacks them when the text is too large for one row. */
export function ButtonRow({ children }: ButtonRowProps) {
    const isLargeText = useIsLargeText();
    if (isLargeText) return <View className="gap-2">{children}</View>;
    return (
        <View className="flex-row gap-2">
            {Children.map(children, (child) => child && <View className="flex-1">{child}</View>)}
        </View>
    );
}
