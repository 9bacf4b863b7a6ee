import { View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { GroupedList } from '../../components/ui/GroupedList';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { useDeviceStore } from '../runtime/deviceStore';
import { ToggleRow } from './ToggleRow';

const PERMISSION_OPTIONS = [
    { value: 'undetermined', label: 'Ask' },
    { value: 'granted', label: 'Grant' },
    { value: 'denied', label: 'Deny' },
] as const;

export function PermissionControls() {
    const platform = useDeviceStore((state) => state.platform);
    const { permissionStatus = 'undetermined', exactAlarmStatus } = useDeviceStore((state) => state.notifierState);

    return (
        <GroupedList>
            <View className="flex-row items-center gap-6 py-2 pl-3.5 pr-2">
                <AppText variant="title">Alerts</AppText>
                <View className="flex-1">
                    <SegmentedControl
                        accessibilityLabel="Alerts"
                        options={PERMISSION_OPTIONS}
                        value={permissionStatus}
                        onChange={(status) => window.devControls.setPermissionStatus(status)}
                    />
                </View>
            </View>
            {platform === 'android' && (
                <ToggleRow
                    icon="alarm-outline"
                    color="warning"
                    label="Precise alarms"
                    isChecked={exactAlarmStatus !== 'denied'}
                    onChange={(isChecked) => window.devControls.setExactAlarmStatus(isChecked ? 'granted' : 'denied')}
                />
            )}
        </GroupedList>
    );
}
