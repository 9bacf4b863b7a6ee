import { ActivityIndicator, View } from 'react-native';

import { AppText } from './AppText';
import { colors } from './themeTokens';

interface ProgressMessageProps {
    title: string;
    detail?: string;
}

export function ProgressMessage({ title, detail }: ProgressMessageProps) {
    return (
        <View className="items-center py-10">
            <ActivityIndicator size="large" color={colors.accentText} aria-label={title} />
            <AppText variant="title" className="mt-4">
                {title}
            </AppText>
            {detail !== undefined && <AppText color="muted">{detail}</AppText>}
        </View>
    );
}
