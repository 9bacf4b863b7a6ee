import { useEffect, useEffectEvent } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { usePanGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withSpring, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const SPRING_CONFIG = { duration: 260, dampingRatio: 1 };
const CLOSE_DURATION_MS = 160;
const DISMISS_DISTANCE = 90;
const DISMISS_VELOCITY = 900;

interface SheetAnimationOptions {
    isClosing: boolean;
    onDragDismiss: () => void;
    onClosed: () => void;
}

/** Slides a sheet in on mount, follows a downward drag, and slides it out once `isClosing`. */
export function useSheetAnimation({ isClosing, onDragDismiss, onClosed }: SheetAnimationOptions) {
    const openProgress = useSharedValue(0);
    const dragOffset = useSharedValue(0);
    const sheetHeight = useSharedValue(useWindowDimensions().height);
    const handleClosed = useEffectEvent(onClosed);

    useEffect(() => {
        if (!isClosing) {
            openProgress.set(withSpring(1, SPRING_CONFIG));
            return;
        }
        openProgress.set(withTiming(0, { duration: CLOSE_DURATION_MS }));
        const timeoutId = setTimeout(() => handleClosed(), CLOSE_DURATION_MS);
        return () => clearTimeout(timeoutId);
    }, [isClosing, openProgress]);

    const dragGesture = usePanGesture({
        testID: 'sheet-drag',
        activeOffsetY: 8,
        onUpdate: ({ translationY }) => {
            dragOffset.set(Math.max(0, translationY));
        },
        onDeactivate: ({ translationY, velocityY, canceled }) => {
            dragOffset.set(withSpring(0, SPRING_CONFIG));
            if (!canceled && (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY)) {
                scheduleOnRN(onDragDismiss);
            }
        },
    });

    const slideStyle = useAnimatedStyle(() => ({
        transform: [{ translateY: (1 - openProgress.get()) * sheetHeight.get() + dragOffset.get() }],
    }));

    function handleSheetLayout(event: LayoutChangeEvent) {
        sheetHeight.set(event.nativeEvent.layout.height);
    }

    return { openProgress, slideStyle, dragGesture, handleSheetLayout };
}
