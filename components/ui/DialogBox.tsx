import { useEffect, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, ScrollView, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import type { IconName } from './AppIcon';
import { AppText } from './AppText';
import { ButtonRow } from './ButtonRow';
import { IconTile } from './IconTile';
import { LabelButton } from './LabelButton';
import { Scrim } from './Scrim';
import { useBackButton } from './useBackButton';
import { useScreenInsets } from './useScreenInsets';

const OPEN_DURATION_MS = 140;

interface DialogBoxProps {
    icon: IconName;
    title: string;
    description?: string;
    confirmLabel: string;
    isDestructive?: boolean;
    isConfirmDisabled?: boolean;
    onConfirm: () => void;
    onCancel: () => void;
    /** A text field. */
    children?: ReactNode;
}

/** Render inside an Overlay. */
export function DialogBox({
    icon,
    title,
    description,
    confirmLabel,
    isDestructive,
    isConfirmDisabled,
    onConfirm,
    onCancel,
    children,
}: DialogBoxProps) {
    const { barTop, barBottom } = useScreenInsets();
    const openProgress = useSharedValue(0);
    const scaleStyle = useAnimatedStyle(() => ({
        transform: [{ scale: interpolate(openProgress.get(), [0, 1], [0.95, 1]) }],
    }));
    useBackButton(onCancel);

    useEffect(() => {
        openProgress.set(withTiming(1, { duration: OPEN_DURATION_MS }));
    }, [openProgress]);

    return (
        <KeyboardAvoidingView behavior="padding" className="flex-1 justify-center px-6">
            {/* With a text field, a tap outside is meant for the keyboard and must not discard the input. */}
            <Scrim opacity={openProgress} onPress={children ? Keyboard.dismiss : onCancel} />
            <Animated.View
                style={[{ flexShrink: 1, marginTop: barTop, marginBottom: barBottom }, scaleStyle]}
                pointerEvents="box-none"
            >
                <View
                    role="dialog"
                    aria-label={title}
                    onAccessibilityEscape={onCancel}
                    className="w-full max-w-96 shrink self-center overflow-hidden rounded-dialog border border-outline bg-surface"
                >
                    <ScrollView className="grow-0" keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
                        <View className="gap-4 p-5">
                            <IconTile icon={icon} color={isDestructive ? 'danger' : 'accentText'} />
                            <View className="gap-2">
                                <AppText variant="heading" role="heading">
                                    {title}
                                </AppText>
                                {description !== undefined && <AppText color="muted">{description}</AppText>}
                            </View>
                            {children}
                            <ButtonRow>
                                <LabelButton label="Cancel" variant="secondary" onPress={onCancel} />
                                <LabelButton
                                    label={confirmLabel}
                                    variant={isDestructive ? 'danger' : 'primary'}
                                    disabled={isConfirmDisabled}
                                    onPress={onConfirm}
                                />
                            </ButtonRow>
                        </View>
                    </ScrollView>
                </View>
            </Animated.View>
        </KeyboardAvoidingView>
    );
}
