import { View } from 'react-native';

import { AppText } from '../ui/AppText';
import { GradientFill } from '../ui/GradientFill';
import { bannerGradients } from '../ui/themeTokens';

interface LinkBannerProps {
    host: string;
}

/** The host's initial on a gradient derived from the host. Nothing is fetched. */
export function LinkBanner({ host }: LinkBannerProps) {
    const characters = [...host.replace(/^www\./, '')];
    const checksum = characters.reduce((sum, character) => sum + character.charCodeAt(0), 0);
    return (
        <View className="h-36 items-center justify-center" aria-hidden>
            <GradientFill
                colors={bannerGradients[checksum % bannerGradients.length] ?? bannerGradients[0]}
                direction="diagonal"
            />
            <View className="h-[76px] w-[76px] items-center justify-center rounded-dialog border border-white/20 bg-backdrop/40">
                <AppText variant="display" color="white" allowFontScaling={false}>
                    {characters[0]?.toUpperCase()}
                </AppText>
            </View>
        </View>
    );
}
