import type { LayoutChangeEvent } from 'react-native';
import { usePanGesture, usePinchGesture, useSimultaneousGestures, useTapGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { IDENTITY_TRANSFORM, panTransform, zoomTransform, type Size } from '../../utils/zoomGeometry';

const DOUBLE_TAP_SCALE = 2.5;
const DOUBLE_TAP_TIMING = { duration: 220 };

/** Pinch, pan and double-tap zoom for an image that is fitted and centered in its viewport. */
export function useImageZoom() {
    const transform = useSharedValue(IDENTITY_TRANSFORM);
    const viewportSize = useSharedValue<Size>({ width: 1, height: 1 });
    const imageSize = useSharedValue<Size>({ width: 1, height: 1 });

    function getLayout() {
        'worklet';
        return { viewportSize: viewportSize.get(), imageSize: imageSize.get() };
    }

    const pinchGesture = usePinchGesture({
        testID: 'image-pinch',
        onUpdate: ({ scaleChange, focalX, focalY }) => {
            const scale = transform.get().scale * scaleChange;
            transform.set(zoomTransform(transform.get(), scale, { x: focalX, y: focalY }, getLayout()));
        },
    });
    const panGesture = usePanGesture({
        testID: 'image-pan',
        averageTouches: true,
        onUpdate: ({ changeX, changeY }) => {
            transform.set(panTransform(transform.get(), { x: changeX, y: changeY }, getLayout()));
        },
    });
    const doubleTapGesture = useTapGesture({
        testID: 'image-double-tap',
        numberOfTaps: 2,
        maxDistance: 24,
        onActivate: ({ x, y }) => {
            const scale = transform.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
            transform.set(withTiming(zoomTransform(transform.get(), scale, { x, y }, getLayout()), DOUBLE_TAP_TIMING));
        },
    });

    const zoomStyle = useAnimatedStyle(() => {
        const { x, y, scale } = transform.get();
        return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
    });

    return {
        zoomGesture: useSimultaneousGestures(pinchGesture, panGesture, doubleTapGesture),
        zoomStyle,
        handleViewportLayout: ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
            viewportSize.set({ width: layout.width, height: layout.height }),
        setImageSize: ({ width, height }: Size) => imageSize.set({ width, height }),
    };
}
