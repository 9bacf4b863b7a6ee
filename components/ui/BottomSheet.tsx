import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { AppText } from './AppText';
import { GradientFill } from './GradientFill';
import { IconButton } from './IconButton';
import { Scrim } from './Scrim';
import { gradients } from './themeTokens';
import { useBackButton } from './useBackButton';
import { useScreenInsets } from './useScreenInsets';
import { useSheetAnimation } from './useSheetAnimation';

interface BottomSheetProps {
    title: string;
    /** Set to true to slide the sheet out. */
    isClosing?: boolean;
    hasCloseButton?: boolean;
    /** When set, a dismissal by the user calls this and the sheet stays open. */
    onDismissAttempt?: () => void;
    /** When set, the header has a back button, and Android's back button calls this too. */
    onBack?: () => void;
    /** Called after the sheet has slid out. */
    onClose: () => void;
    children: ReactNode;
}

/** Render inside an Overlay, with a SheetContent as its child. */
export function BottomSheet({
    title,
    isClosing = false,
    hasCloseButton = true,
    onDismissAttempt,
    onBack,
    onClose,
    children,
}: BottomSheetProps) {
    const { barTop } = useScreenInsets();
    const [isDismissed, setIsDismissed] = useState(false);
    const isSlidingOut = isClosing || isDismissed;
    const handleDismiss = onDismissAttempt ?? (() => setIsDismissed(true));
    const { openProgress, slideStyle, dragGesture, handleSheetLayout } = useSheetAnimation({
        isClosing: isSlidingOut,
        onDragDismiss: handleDismiss,
        onClosed: onClose,
    });
    useBackButton(onBack ?? handleDismiss);

    return (
        <KeyboardAvoidingView behavior="padding" className="flex-1 justify-end">
            <Scrim opacity={openProgress} onPress={handleDismiss} />
            <Animated.View
                style={[{ flexShrink: 1, marginTop: barTop }, slideStyle]}
                pointerEvents={isSlidingOut ? 'none' : 'box-none'}
                onLayout={handleSheetLayout}
            >
                <View
                    role="dialog"
                    aria-label={title}
                    onAccessibilityEscape={handleDismiss}
                    className="w-full max-w-content shrink self-center overflow-hidden rounded-t-sheet border-t border-outline bg-background"
                >
                    <GradientFill colors={gradients.sheet} />
                    <GestureDetector gesture={dragGesture}>
                        <View className="px-screenMargin pb-3 pt-2" collapsable={false}>
                            <View className="mb-2 h-[5px] w-10 self-center rounded-pill bg-subtle/40" />
                            <View className="min-h-touch flex-row items-center gap-2">
                                {onBack && (
                                    <IconButton
                                        icon="arrow-back"
                                        accessibilityLabel="Back"
                                        variant="filled"
                                        onPress={onBack}
                                    />
                                )}
                                <AppText
                                    variant="heading"
                                    role="heading"
                                    numberOfLines={3}
                                    className="flex-1 pl-1 text-left"
                                >
                                    {title}
                                </AppText>
                                {hasCloseButton && (
                                    <IconButton
                                        icon="close"
                                        accessibilityLabel="Close"
                                        variant="filled"
                                        onPress={handleDismiss}
                                    />
                                )}
                            </View>
                        </View>
                    </GestureDetector>
                    {children}
                </View>
            </Animated.View>
        </KeyboardAvoidingView>
    );
}
