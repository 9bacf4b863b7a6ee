import { LinearGradient, type LinearGradientProps } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

interface GradientFillProps {
    colors: LinearGradientProps['colors'];
    direction?: 'vertical' | 'diagonal';
}

/** Paints the background of its parent. */
export function GradientFill({ colors, direction = 'vertical' }: GradientFillProps) {
    return (
        <LinearGradient
            colors={colors}
            start={{ x: 0, y: 0 }}
            end={{ x: direction === 'diagonal' ? 1 : 0, y: 1 }}
            style={StyleSheet.absoluteFill}
            pointerEvents="none"
        />
    );
}
