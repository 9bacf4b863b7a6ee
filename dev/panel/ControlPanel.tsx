import { ScrollView, View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { IconButton } from '../../components/ui/IconButton';
import { SectionHeading } from '../../components/ui/SectionHeading';
import { ClockControls } from './ClockControls';
import { NotificationTray } from './NotificationTray';
import { PermissionControls } from './PermissionControls';
import { ShareControls } from './ShareControls';
import { SystemControls } from './SystemControls';

interface ControlPanelProps {
    /** Set when the panel covers the app. Also called after an action whose result appears in the app. */
    onDismiss?: () => void;
}

/** Its labels avoid the app's own strings, so that a test that queries by text matches only the app. */
export function ControlPanel({ onDismiss }: ControlPanelProps) {
    return (
        <>
            <View className="flex-row items-center gap-2 pb-1 pl-1">
                <View className="flex-1">
                    <AppText variant="heading" role="heading" aria-level={1}>
                        Device controls
                    </AppText>
                    <AppText variant="caption" color="subtle">
                        The real app on a simulated phone.
                    </AppText>
                </View>
                {onDismiss && (
                    <IconButton
                        icon="close"
                        accessibilityLabel="Hide device controls"
                        variant="filled"
                        onPress={onDismiss}
                    />
                )}
            </View>
            <ScrollView className="[scrollbar-color:theme(colors.raised)_transparent] [scrollbar-width:thin]">
                <View className="flex-row flex-wrap gap-x-4 pb-4">
                    <View className="shrink grow basis-72">
                        <SectionHeading title="Send from another app" />
                        <ShareControls onShare={onDismiss} />
                        <SectionHeading title="Clock" />
                        <ClockControls />
                    </View>
                    <View className="shrink grow basis-72">
                        <SectionHeading title="Tray" />
                        <NotificationTray onTap={onDismiss} />
                        <SectionHeading title="Permissions" />
                        <PermissionControls />
                        <SectionHeading title="Phone" />
                        <SystemControls onRestart={onDismiss} />
                    </View>
                </View>
            </ScrollView>
        </>
    );
}
