import { clsx } from 'clsx';
import { View, type ViewProps } from 'react-native';

import { MaxFontScaleContext } from './AppText';
import { MAX_BAR_FONT_SCALE, shadowStyles } from './themeTokens';

/** The container of every header, tab bar and action bar control. */
export function FloatingPill({ className, ...viewProps }: ViewProps) {
    return (
        <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
            <View
                className={clsx(
                    'min-h-control flex-row items-center rounded-pill border border-outline bg-surface p-[3px]',
                    className,
                )}
                style={shadowStyles.floating}
                {...viewProps}
            />
        </MaxFontScaleContext>
    );
}
