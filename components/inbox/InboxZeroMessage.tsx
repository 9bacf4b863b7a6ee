import { View } from 'react-native';

import { AppText } from '../ui/AppText';
import { InboxZeroIllustration } from './InboxZeroIllustration';

export function InboxZeroMessage() {
    return (
        <View className="grow items-center justify-center pb-10">
            <InboxZeroIllustration />
            <AppText variant="display" role="heading" className="mt-2 text-center">
                Inbox zero
            </AppText>
            <AppText color="muted" className="mt-2 max-w-64 text-center">
                Share something from any app to save it here
            </AppText>
        </View>
    );
}
