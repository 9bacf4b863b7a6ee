import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useScreenInsets } from './useScreenInsets';

interface SheetContentProps {
    /** Stays visible while `children` scroll. */
    footer?: ReactNode;
    children: ReactNode;
}

/** The body of a BottomSheet. It scrolls when it does not fit. */
export function SheetContent({ footer, children }: SheetContentProps) {
    const bottomPadding = { paddingBottom: useScreenInsets().barBottom };
    return (
        <>
            <ScrollView className="grow-0" keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
                <View className="gap-3 px-screenMargin" style={footer ? undefined : bottomPadding}>
                    {children}
                </View>
            </ScrollView>
            {footer && (
                <View className="gap-2 px-screenMargin pt-2" style={bottomPadding}>
                    {footer}
                </View>
            )}
        </>
    );
}
