import { clsx } from 'clsx';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '../ui/AppText';
import { GradientFill } from '../ui/GradientFill';
import { bannerGradients } from '../ui/themeTokens';

/** In a shorter window the banner is smaller, which keeps "Open in browser" on screen. */
const MIN_TALL_WINDOW_HEIGHT = 700;

interface LinkBannerProps {
    host: string;
}

/** The host's initial on a gradient derived from the host. Nothing is fetched. */
export function LinkBanner({ host }: LinkBannerProps) {
    const isTallWindow = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
    const characters = [...host.replace(/^www\./, '')];
    const checksum = characters.reduce((sum, character) => sum + character.charCodeAt(0), 0);
    return (
        <View className={clsx('items-center', isTallWindow ? 'py-9' : 'py-2.5')} aria-hidden>
            <GradientFill
                colors={bannerGradients[checksum % bannerGradients.length] ?? bannerGradients[0]}
                direction="diagonal"
            />
            <View
                className={clsx(
                    'items-center justify-center border border-white/20 bg-backdrop/40',
                    isTallWindow ? 'h-20 w-20 rounded-dialog' : 'h-12 w-12 rounded-row',
                )}
            >
                <AppText variant="display" color="white" allowFontScaling={false}>
                    {characters[0]?.toUpperCase()}
                </AppText>
            </View>
        </View>
    );
}
