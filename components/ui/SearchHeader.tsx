import { View } from 'react-native';

import { AppIcon } from './AppIcon';
import { AppTextInput } from './AppTextInput';
import { FloatingBar } from './FloatingBar';
import { FloatingPill } from './FloatingPill';
import { IconButton } from './IconButton';
import { MAX_BAR_FONT_SCALE } from './themeTokens';

interface SearchHeaderProps {
    placeholder: string;
    query: string;
    onQueryChange: (query: string) => void;
    onClose: () => void;
}

export function SearchHeader({ placeholder, query, onQueryChange, onClose }: SearchHeaderProps) {
    return (
        <FloatingBar position="top">
            <FloatingPill className="flex-1">
                <View className="pl-3 pr-2.5">
                    <AppIcon name="search-outline" size={20} color="accentText" />
                </View>
                <AppTextInput
                    role="searchbox"
                    aria-label={placeholder}
                    placeholder={placeholder}
                    value={query}
                    onChangeText={onQueryChange}
                    autoFocus={query === ''}
                    autoCapitalize="none"
                    autoCorrect={false}
                    enterKeyHint="search"
                    maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                    className="h-touch min-w-0 flex-1"
                />
                <IconButton icon="close" accessibilityLabel="Close search" onPress={onClose} />
            </FloatingPill>
        </FloatingBar>
    );
}
