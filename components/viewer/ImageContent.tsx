import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { layoutSizes } from '../ui/themeTokens';
import { useScreenInsets } from '../ui/useScreenInsets';
import { useImageZoom } from './useImageZoom';

/**
 * expo-image decodes at the size of its view. A view twice the viewport's size, scaled to half, stays sharp
 * under zoom. Decoding at full size instead would exceed Android's bitmap limit for a 50-megapixel photo.
 */
const OVERSAMPLED_IMAGE_STYLE = {
    position: 'absolute',
    left: '-50%',
    top: '-50%',
    width: '200%',
    height: '200%',
    transform: [{ scale: 0.5 }],
} as const;

interface ImageContentProps {
    uri: string;
    accessibilityLabel: string;
    onUnreadable: () => void;
}

export function ImageContent({ uri, accessibilityLabel, onUnreadable }: ImageContentProps) {
    const { zoomGesture, zoomStyle, handleViewportLayout, setImageSize } = useImageZoom();
    const { contentTop, contentBottom } = useScreenInsets();
    return (
        <GestureDetector gesture={zoomGesture}>
            <View
                accessible
                role="img"
                aria-label={accessibilityLabel}
                className="flex-1"
                // The fitted image clears both bars. A zoomed one overflows under them.
                style={{ marginTop: contentTop + layoutSizes.screenMargin, marginBottom: contentBottom }}
                onLayout={handleViewportLayout}
            >
                <Animated.View
                    testID="zoom-layer"
                    style={[StyleSheet.absoluteFill, zoomStyle]}
                    pointerEvents="none"
                    aria-hidden
                >
                    <Image
                        testID="full-image"
                        source={{ uri }}
                        cachePolicy="none"
                        contentFit="contain"
                        style={OVERSAMPLED_IMAGE_STYLE}
                        onLoad={({ source }) => setImageSize(source)}
                        onError={onUnreadable}
                    />
                </Animated.View>
            </View>
        </GestureDetector>
    );
}
