import { clsx } from 'clsx';
import { Pressable, View, type PressableProps } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { AppIcon } from '../ui/AppIcon';
import { AppText } from '../ui/AppText';
import { useRowSwipe, type SwipeAction } from './useRowSwipe';

const SWIPE_BACKGROUNDS = {
    complete: { label: 'Complete', icon: 'checkmark-circle', className: 'items-start bg-successFill' },
    delete: { label: 'Delete', icon: 'trash', className: 'items-end bg-dangerFill' },
} as const;

function SwipeBackground({ action }: { action: SwipeAction }) {
    const { label, icon, className } = SWIPE_BACKGROUNDS[action];
    return (
        <View className={clsx('absolute inset-0 justify-center', className)}>
            <View className="min-w-24 items-center gap-1 px-3">
                <AppIcon name={icon} size={26} color="white" />
                <AppText variant="badge" color="white">
                    {label}
                </AppText>
            </View>
        </View>
    );
}

interface SwipeableRowProps extends PressableProps {
    isSwipeEnabled: boolean;
    /** Resolves to false when the action failed and the row must return. */
    onSwipe: (action: SwipeAction) => Promise<boolean>;
}

export function SwipeableRow({ isSwipeEnabled, onSwipe, onPress, ...pressableProps }: SwipeableRowProps) {
    const { swipeGesture, revealedAction, slideStyle, collapseStyle, handleRowLayout } = useRowSwipe(
        isSwipeEnabled,
        onSwipe,
    );
    return (
        <GestureDetector gesture={swipeGesture} touchAction="pan-y">
            <Animated.View style={collapseStyle}>
                <View className="overflow-hidden rounded-row">
                    {revealedAction && <SwipeBackground action={revealedAction} />}
                    <Animated.View style={slideStyle} onLayout={handleRowLayout}>
                        {/* The row is translucent, so it needs an opaque layer over the swipe background. */}
                        {revealedAction && <View className="absolute inset-0 rounded-row bg-due" />}
                        <Pressable onPress={revealedAction ? undefined : onPress} {...pressableProps} />
                    </Animated.View>
                </View>
            </Animated.View>
        </GestureDetector>
    );
}
