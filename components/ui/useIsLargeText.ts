import { useWindowDimensions } from 'react-native';

import { MAX_BAR_FONT_SCALE } from './themeTokens';

export function useIsLargeText(): boolean {
    return useWindowDimensions().fontScale > MAX_BAR_FONT_SCALE;
}
