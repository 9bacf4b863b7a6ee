import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { LabelButton } from '../../components/ui/LabelButton';
import { useScreenInsets } from '../../components/ui/useScreenInsets';
import { renderScene } from '../samples/renderScene';
import { LAKE_SCENE } from '../samples/sampleScenes';

const PARAGRAPH_LINE_COUNTS = [5, 4, 6, 3];

interface SendingAppProps {
    /** True while the capture activity is on top. */
    isCovered: boolean;
}

/** A drawing of a news app. It is the app that Android shares come from, and what shows while Soonbox is in the background. */
export function SendingApp({ isCovered }: SendingAppProps) {
    const { barTop, barBottom } = useScreenInsets();
    const [imageUrl] = useState(() => renderScene(LAKE_SCENE));

    return (
        <View testID="sending-app" className="absolute inset-0 overflow-hidden bg-foreground" aria-hidden={isCovered}>
            <View className="w-full max-w-content gap-5 self-center p-5" style={{ marginTop: barTop }}>
                <AppText variant="display" color="background">
                    Life above the lake, a year after the last car left
                </AppText>
                <img src={imageUrl} alt="" className="rounded-tile" />
                {PARAGRAPH_LINE_COUNTS.map((lineCount) => (
                    <View key={lineCount} className="gap-[11px]">
                        {Array.from({ length: lineCount }, (_value, index) => (
                            <View key={index} className="h-[9px] rounded-pill bg-muted/70 last:w-3/5" />
                        ))}
                    </View>
                ))}
            </View>
            {!isCovered && (
                <View className="absolute self-center" style={{ bottom: barBottom }}>
                    <LabelButton
                        label="Switch to Soonbox"
                        icon="swap-horizontal"
                        onPress={() => window.devControls.setForeground(true)}
                    />
                </View>
            )}
        </View>
    );
}
