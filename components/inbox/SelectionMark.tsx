import { View } from 'react-native';

import { AppIcon } from '../ui/AppIcon';

interface SelectionMarkProps {
    isSelected: boolean;
}

export function SelectionMark({ isSelected }: SelectionMarkProps) {
    return (
        <View className="h-touch w-touch items-center justify-center">
            <AppIcon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                size={32}
                color={isSelected ? 'accentText' : 'subtle'}
            />
        </View>
    );
}
