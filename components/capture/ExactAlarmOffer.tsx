import { useReminderPermissions } from '../../hooks/useReminderPermissions';
import { ButtonRow } from '../ui/ButtonRow';
import { LabelButton } from '../ui/LabelButton';
import { SheetContent } from '../ui/SheetContent';
import { StatusMessage } from '../ui/StatusMessage';

interface ExactAlarmOfferProps {
    onAnswered: () => void;
}

export function ExactAlarmOffer({ onAnswered }: ExactAlarmOfferProps) {
    const { enableExactAlarms } = useReminderPermissions();

    async function handleAllow() {
        await enableExactAlarms();
        onAnswered();
    }

    return (
        <SheetContent>
            <StatusMessage
                icon="alarm-outline"
                color="warning"
                title="Get reminders on time"
                description="Allow “Alarms & reminders” for Soonbox. Without it, Android can deliver them up to an hour late."
            />
            <ButtonRow>
                <LabelButton label="Not now" variant="secondary" onPress={onAnswered} />
                <LabelButton label="Allow" onPress={handleAllow} />
            </ButtonRow>
        </SheetContent>
    );
}
