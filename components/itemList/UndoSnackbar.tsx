import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { useAppContext } from '../../hooks/useAppContext';
import { useUndoTimeout } from '../../hooks/useUndoTimeout';
import { UNDO_TIMEOUT_MS, type PendingUndo } from '../../store/undoStore';
import { AppIcon } from '../ui/AppIcon';
import { AppText } from '../ui/AppText';
import { FloatingBar } from '../ui/FloatingBar';
import { LabelButton } from '../ui/LabelButton';
import { colors, shadowStyles } from '../ui/themeTokens';
import { useAnnouncement } from '../ui/useAnnouncement';

const TIME_BAR_STYLE = { height: 3, backgroundColor: colors.accent, transformOrigin: 'left' };

function formatUndoMessage({ action, items }: PendingUndo): string {
    const verb = action === 'delete' ? 'Deleted' : 'Completed';
    return items.length === 1 ? `${verb} “${items[0]?.title}”` : `${verb} ${items.length} items`;
}

function SnackbarContent({ pendingUndo }: { pendingUndo: PendingUndo }) {
    const { undoStore } = useAppContext();
    const message = formatUndoMessage(pendingUndo);
    const isDeletion = pendingUndo.action === 'delete';
    const remainingFraction = useSharedValue(1);
    const remainingStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: remainingFraction.get() }] }));
    useAnnouncement(message);

    useEffect(() => {
        remainingFraction.set(1);
        remainingFraction.set(withTiming(0, { duration: UNDO_TIMEOUT_MS, easing: Easing.linear }));
    }, [pendingUndo, remainingFraction]);

    return (
        <View role="status" className="flex-1 overflow-hidden rounded-row bg-backdrop" style={shadowStyles.floating}>
            <View className="min-h-12 flex-row items-center gap-2.5 pl-4 pr-1 pt-[3px]">
                <AppIcon
                    name={isDeletion ? 'trash-outline' : 'checkmark-circle'}
                    size={19}
                    color={isDeletion ? 'muted' : 'success'}
                />
                <AppText variant="title" numberOfLines={1} className="flex-1">
                    {message}
                </AppText>
                <LabelButton
                    label="Undo"
                    variant="link"
                    shape="pill"
                    onPress={undoStore.getState().undoPendingAction}
                />
            </View>
            <Animated.View style={[TIME_BAR_STYLE, remainingStyle]} />
        </View>
    );
}

export function UndoSnackbar() {
    const pendingUndo = useUndoTimeout();
    if (!pendingUndo) return null;
    return (
        <FloatingBar position="aboveBottomBar">
            <SnackbarContent pendingUndo={pendingUndo} />
        </FloatingBar>
    );
}
