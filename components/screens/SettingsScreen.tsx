import { ExpirySection } from '../settings/ExpirySection';
import { NotificationsSection } from '../settings/NotificationsSection';
import { ReminderTimesSection } from '../settings/ReminderTimesSection';
import { StorageSection } from '../settings/StorageSection';
import { AppText } from '../ui/AppText';
import { PillHeader } from '../ui/PillHeader';
import { ScreenLayout } from '../ui/ScreenLayout';
import { ScreenScrollView } from '../ui/ScreenScrollView';

export function SettingsScreen() {
    return (
        <ScreenLayout header={<PillHeader title="Settings" />}>
            <ScreenScrollView>
                <ExpirySection />
                <ReminderTimesSection />
                <NotificationsSection />
                <StorageSection />
                <AppText variant="caption" color="muted" className="px-6 pb-2 pt-6 text-center">
                    Soonbox keeps everything on this phone. No account, no cloud, no backup.
                </AppText>
            </ScreenScrollView>
        </ScreenLayout>
    );
}
