import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView } from 'react-native';

import { ContentColumn } from './ContentColumn';
import { useScreenInsets } from './useScreenInsets';

interface ScreenScrollViewProps {
    className?: string;
    children: ReactNode;
}

/** A scrolling content column that clears the floating bars and the keyboard. */
export function ScreenScrollView({ className, children }: ScreenScrollViewProps) {
    const { contentTop, contentBottom } = useScreenInsets();
    return (
        <KeyboardAvoidingView behavior="padding" className="flex-1">
            <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={{ flexGrow: 1, paddingTop: contentTop, paddingBottom: contentBottom }}
            >
                <ContentColumn className={clsx('grow', className)}>{children}</ContentColumn>
            </ScrollView>
        </KeyboardAvoidingView>
    );
}
