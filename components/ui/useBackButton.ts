import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Consumes Android's back button while `isEnabled`. The most recently enabled handler takes precedence. */
export function useBackButton(onBackPress: () => void, isEnabled = true): void {
    const handleBackPress = useEffectEvent(onBackPress);

    useEffect(() => {
        if (Platform.OS !== 'android' || !isEnabled) return;
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            handleBackPress();
            return true;
        });
        return () => subscription.remove();
    }, [isEnabled]);
}
