import { useState } from 'react';
import { Modal, Pressable, View } from 'react-native';

import { ControlPanel } from './ControlPanel';

/** The control panel for narrow windows. Its tab is narrower than the app's screen margin, so it covers no control. */
export function ControlDrawer() {
    const [isOpen, setIsOpen] = useState(false);
    const closeDrawer = () => setIsOpen(false);

    return (
        <View role="complementary" className="absolute right-0 top-[38%]">
            <Pressable
                role="button"
                aria-label="Show device controls"
                onPress={() => setIsOpen(true)}
                className="h-16 w-3 items-center justify-center rounded-l-badge bg-raised/70 active:bg-accentFill"
            >
                <View className="h-6 w-0.5 rounded-pill bg-subtle" />
            </Pressable>
            <Modal visible={isOpen} transparent aria-label="Device controls" onRequestClose={closeDrawer}>
                <View className="flex-1 flex-row">
                    <Pressable tabIndex={-1} onPress={closeDrawer} className="flex-1 bg-backdrop/[.65]" />
                    <View className="w-[360px] max-w-full border-l border-outline bg-backdrop px-screenMargin pt-3">
                        <ControlPanel onDismiss={closeDrawer} />
                    </View>
                </View>
            </Modal>
        </View>
    );
}
