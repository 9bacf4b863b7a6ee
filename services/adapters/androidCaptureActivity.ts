import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';
import type { CaptureActivity } from '../interfaces/sharing';

/** Returns the local Kotlin module, or null on iOS, where it is not linked. */
export function getCaptureActivity(): CaptureActivity | null {
    return Platform.OS === 'android' ? requireNativeModule<CaptureActivity>('CaptureActivity') : null;
}
