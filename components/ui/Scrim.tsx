import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

interface ScrimProps {
    opacity: SharedValue<number>;
    onPress: () => void;
}

/** Hidden from screen readers, which have the Close or Cancel button and the escape gesture. */
export function Scrim({ opacity, onPress }: ScrimProps) {
    const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
    return (
        <Animated.View style={[StyleSheet.absoluteFill, opacityStyle]}>
            <Pressable
                testID="scrim"
                accessible={false}
                importantForAccessibility="no"
                tabIndex={-1}
                onPress={onPress}
                className="flex-1 bg-scrim"
            />
        </Animated.View>
    );
}
