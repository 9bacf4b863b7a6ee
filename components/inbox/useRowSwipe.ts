import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { usePanGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useAdapters } from '../../hooks/useAppContext';
import { layoutSizes } from '../ui/themeTokens';

export type SwipeAction = 'complete' | 'delete';

const ACTIVATION_DISTANCE = 12;
const THRESHOLD_DISTANCE = 96;
const TIMING_CONFIG = { duration: 140 };

function getSwipeAction(offset: number): SwipeAction {
    'worklet';
    return offset > 0 ? 'complete' : 'delete';
}

function isPastThreshold(offset: number): boolean {
    'worklet';
    return Math.abs(offset) >= THRESHOLD_DISTANCE;
}

/** After a swipe past the threshold the row slides out and collapses. It returns if `onAction` resolves to false. */
export function useRowSwipe(isEnabled: boolean, onAction: (action: SwipeAction) => Promise<boolean>) {
    const { haptics } = useAdapters();
    const [revealedAction, setRevealedAction] = useState<SwipeAction | null>(null);
    const offset = useSharedValue(0);
    const collapseProgress = useSharedValue(0);
    const rowSize = useSharedValue({ width: 0, height: 0 });

    function playTick() {
        haptics.playTick();
    }

    async function performAction(action: SwipeAction) {
        if (await onAction(action)) return;
        offset.set(0);
        collapseProgress.set(withTiming(0, TIMING_CONFIG));
        setRevealedAction(null);
    }

    function dismissRow(direction: number) {
        'worklet';
        offset.set(
            withTiming(direction * rowSize.get().width, TIMING_CONFIG, () => {
                collapseProgress.set(
                    withTiming(1, TIMING_CONFIG, () => scheduleOnRN(performAction, getSwipeAction(direction))),
                );
            }),
        );
    }

    function resetRow() {
        'worklet';
        offset.set(
            withTiming(0, TIMING_CONFIG, (isFinished) => {
                if (isFinished) scheduleOnRN(setRevealedAction, null);
            }),
        );
    }

    const swipeGesture = usePanGesture({
        enabled: isEnabled,
        activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
        failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
        onUpdate: ({ translationX }) => {
            const previousOffset = offset.get();
            offset.set(translationX);
            if (Math.sign(translationX) !== Math.sign(previousOffset)) {
                scheduleOnRN(setRevealedAction, getSwipeAction(translationX));
            }
            if (isPastThreshold(translationX) && !isPastThreshold(previousOffset)) scheduleOnRN(playTick);
        },
        onDeactivate: ({ translationX, canceled }) => {
            if (!canceled && isPastThreshold(translationX)) dismissRow(Math.sign(translationX));
            else resetRow();
        },
    });

    const slideStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: offset.get() }],
        // A negative margin shrinks the clipping parent and leaves the row's own layout unchanged.
        marginBottom: -collapseProgress.get() * rowSize.get().height,
    }));
    const collapseStyle = useAnimatedStyle(() => ({
        opacity: 1 - collapseProgress.get(),
        marginBottom: -collapseProgress.get() * layoutSizes.rowGap,
    }));

    function handleRowLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
        rowSize.set({ width: layout.width, height: layout.height });
    }

    return { swipeGesture, revealedAction, slideStyle, collapseStyle, handleRowLayout };
}
