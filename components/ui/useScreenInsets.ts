import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layoutSizes } from './themeTokens';

const { control, rowGap, screenMargin } = layoutSizes;

/** Returns the distances from the screen's edges to the floating bars, and to the content that clears them. */
export function useScreenInsets() {
    const safeAreaInsets = useSafeAreaInsets();
    const barTop = Math.max(safeAreaInsets.top + rowGap, screenMargin);
    const barBottom = Math.max(safeAreaInsets.bottom + rowGap / 2, screenMargin);
    return {
        barTop,
        barBottom,
        contentTop: barTop + control,
        contentBottom: barBottom + control + screenMargin,
    };
}
