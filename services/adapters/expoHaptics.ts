import { AndroidHaptics, impactAsync, ImpactFeedbackStyle, performAndroidHapticsAsync } from 'expo-haptics';
import { Platform } from 'react-native';
import type { HapticFeedback } from '../interfaces/deviceAdapters';
import { logError } from './errorLog';

export const expoHaptics: HapticFeedback = {
    playTick() {
        // On Android `impactAsync` needs the VIBRATE permission. Context_Click needs none and exists on every version.
        const feedback =
            Platform.OS === 'android'
                ? performAndroidHapticsAsync(AndroidHaptics.Context_Click)
                : impactAsync(ImpactFeedbackStyle.Light);
        feedback.catch(logError);
    },
};
