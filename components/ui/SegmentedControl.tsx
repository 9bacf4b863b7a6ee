import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';

import { AppText } from './AppText';

interface SegmentOption<Value> {
    value: Value;
    label: string;
    accessibilityLabel?: string;
}

interface SegmentedControlProps<Value> {
    accessibilityLabel: string;
    options: readonly SegmentOption<Value>[];
    value: Value;
    onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
    accessibilityLabel,
    options,
    value,
    onChange,
}: SegmentedControlProps<Value>) {
    return (
        <View
            role="radiogroup"
            aria-label={accessibilityLabel}
            className="flex-row flex-wrap rounded-tile bg-background/70"
        >
            {options.map((option) => {
                const isSelected = option.value === value;
                return (
                    <Pressable
                        key={option.label}
                        role="radio"
                        aria-label={option.accessibilityLabel ?? option.label}
                        aria-checked={isSelected}
                        onPress={() => onChange(option.value)}
                        className={clsx(
                            'min-h-touch min-w-touch grow items-center justify-center rounded-tile active:opacity-70',
                            isSelected && 'bg-accentFill',
                        )}
                    >
                        <AppText variant="title" color={isSelected ? 'white' : 'muted'}>
                            {option.label}
                        </AppText>
                    </Pressable>
                );
            })}
        </View>
    );
}
