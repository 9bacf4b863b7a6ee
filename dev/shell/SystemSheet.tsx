import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { BottomSheet } from '../../components/ui/BottomSheet';

interface SystemSheetProps {
    title: string;
    onClose: () => void;
    children: ReactNode;
}

/** A sheet that belongs to the simulated operating system, outside the app's roots. */
export function SystemSheet(sheetProps: SystemSheetProps) {
    return (
        <GestureHandlerRootView style={StyleSheet.absoluteFill}>
            <BottomSheet {...sheetProps} />
        </GestureHandlerRootView>
    );
}
