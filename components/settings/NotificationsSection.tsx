import { useReminderPermissions } from '../../hooks/useReminderPermissions';
import { AppIcon, type IconName } from '../ui/AppIcon';
import { GroupedList } from '../ui/GroupedList';
import { GroupedListRow } from '../ui/GroupedListRow';
import { SectionHeading } from '../ui/SectionHeading';
import { ValueBadge } from '../ui/ValueBadge';

const STATUS_BADGES = {
    granted: { label: 'On', color: 'success' },
    denied: { label: 'Off', color: 'warning' },
    undetermined: { label: 'Not asked yet', color: 'muted' },
} as const;

interface PermissionRowProps {
    icon: IconName;
    label: string;
    status: keyof typeof STATUS_BADGES;
    onEnable: () => void;
}

function PermissionRow({ icon, label, status, onEnable }: PermissionRowProps) {
    const badge = STATUS_BADGES[status];
    return (
        <GroupedListRow
            icon={icon}
            color={badge.color}
            label={label}
            accessibilityLabel={`${label}, ${badge.label}`}
            trailing={<ValueBadge {...badge} />}
            onPress={status === 'granted' ? undefined : onEnable}
        />
    );
}

export function NotificationsSection() {
    const { notifications, exactAlarms, enableNotifications, enableExactAlarms, openNotificationSettings } =
        useReminderPermissions();
    return (
        <>
            <SectionHeading title="Notifications" />
            <GroupedList>
                <PermissionRow
                    icon="notifications-outline"
                    label="Reminders"
                    status={notifications}
                    onEnable={enableNotifications}
                />
                {exactAlarms !== 'notRequired' && (
                    <PermissionRow
                        icon="alarm-outline"
                        label="Exact timing"
                        status={exactAlarms}
                        onEnable={enableExactAlarms}
                    />
                )}
                <GroupedListRow
                    icon="options-outline"
                    color="accentText"
                    label="Open system settings"
                    labelColor="accentText"
                    trailing={<AppIcon name="open-outline" size={19} color="accentText" />}
                    onPress={openNotificationSettings}
                />
            </GroupedList>
        </>
    );
}
