import { View } from 'react-native';

import { GroupedList } from '../../components/ui/GroupedList';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { useDeviceStore } from '../runtime/deviceStore';
import { useLaunchStore } from '../runtime/launchStore';
import { PanelButton } from './PanelButton';
import { StoredFileRemover } from './StoredFileRemover';
import { ToggleRow } from './ToggleRow';

const PLATFORM_OPTIONS = [
    { value: 'ios', label: 'iOS' },
    { value: 'android', label: 'Android' },
] as const;

interface SystemControlsProps {
    onRestart?: () => void;
}

export function SystemControls({ onRestart }: SystemControlsProps) {
    const { devControls } = window;
    const { platform, uses24HourClock, isDiskFull } = useDeviceStore();
    const isInForeground = useLaunchStore((state) => state.topActivity === 'main');

    return (
        <GroupedList>
            <View className="p-2">
                <SegmentedControl
                    accessibilityLabel="Platform"
                    options={PLATFORM_OPTIONS}
                    value={platform}
                    onChange={(value) => devControls.setDeviceOptions({ platform: value })}
                />
            </View>
            <ToggleRow
                icon="phone-portrait-outline"
                color="success"
                label="App in foreground"
                isChecked={isInForeground}
                onChange={devControls.setForeground}
            />
            <ToggleRow
                icon="server-outline"
                color="pink"
                label="Full disk"
                isChecked={isDiskFull}
                onChange={(isChecked) => devControls.setFaults({ isDiskFull: isChecked })}
            />
            <StoredFileRemover />
            <View className="flex-row flex-wrap gap-2 p-3">
                <PanelButton label="Relaunch" onPress={() => devControls.relaunchApp().then(onRestart)} />
                <PanelButton label="Load samples" onPress={() => devControls.seedSampleItems().then(onRestart)} />
                <PanelButton
                    label="Fresh install"
                    onPress={() => devControls.resetDevice({ platform, uses24HourClock }).then(onRestart)}
                />
            </View>
        </GroupedList>
    );
}
