import { AccessibilityInfo, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { shadowStyles } from './themeTokens';
import { useScreenInsets } from './useScreenInsets';

export const TOAST_DURATIONS_MS = { success: 1000, error: 4000 };

export function showToast(type: keyof typeof TOAST_DURATIONS_MS, title: string, detail?: string): void {
    Toast.show({ type, text1: title, text2: detail, visibilityTime: TOAST_DURATIONS_MS[type] });
    AccessibilityInfo.announceForAccessibility(detail ? `${title}. ${detail}` : title);
}

function renderToast({ type, isVisible, text1, text2 }: ToastConfigParams<unknown>) {
    // The library only moves a hidden toast off screen, where a screen reader would still find it.
    if (!isVisible) return null;
    const isSuccess = type === 'success';
    return (
        <View
            role="status"
            pointerEvents="none"
            className="mx-screenMargin min-h-control flex-row items-center gap-2.5 rounded-pill border border-raised bg-surface py-2 pl-3 pr-5"
            style={shadowStyles.floating}
        >
            <AppIcon
                name={isSuccess ? 'checkmark-circle' : 'alert-circle'}
                size={30}
                color={isSuccess ? 'success' : 'danger'}
            />
            <View className="shrink">
                <AppText variant="title">{text1}</AppText>
                {text2 !== undefined && (
                    <AppText variant="caption" color="subtle">
                        {text2}
                    </AppText>
                )}
            </View>
        </View>
    );
}

const TOAST_CONFIG: ToastConfig = { success: renderToast, error: renderToast };
const INSTANT_ANIMATION_CONFIG = { type: 'timing', duration: 0 } as const;

export function ToastHost() {
    const { contentBottom } = useScreenInsets();
    const isMotionReduced = useReducedMotion();
    return (
        <Toast
            config={TOAST_CONFIG}
            position="bottom"
            bottomOffset={contentBottom}
            swipeable={false}
            animationConfig={isMotionReduced ? INSTANT_ANIMATION_CONFIG : undefined}
        />
    );
}
