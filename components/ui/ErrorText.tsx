import { View } from 'react-native';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { useAnnouncement } from './useAnnouncement';

interface ErrorTextProps {
    message: string;
}

export function ErrorText({ message }: ErrorTextProps) {
    useAnnouncement(message);
    return (
        <View role="alert" className="flex-row items-center gap-1.5 px-1">
            <AppIcon name="alert-circle" size={16} color="danger" />
            <AppText variant="caption" color="danger" className="shrink">
                {message}
            </AppText>
        </View>
    );
}
