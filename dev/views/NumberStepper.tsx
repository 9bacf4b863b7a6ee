import { useState } from 'react';
import { View, type TextInputKeyPressEvent } from 'react-native';

import { AppTextInput } from '../../components/ui/AppTextInput';
import { IconButton } from '../../components/ui/IconButton';

const STEPS_BY_KEY: Record<string, number> = { ArrowUp: 1, ArrowDown: -1 };

interface NumberStepperProps {
    label: string;
    value: number;
    minimum: number;
    maximum: number;
    /** Reports a typed value, only when it is between `minimum` and `maximum`. */
    onChange: (value: number) => void;
    onStep: (step: number) => void;
}

/** A two-digit field between a decrement and an increment button. */
export function NumberStepper({ label, value, minimum, maximum, onChange, onStep }: NumberStepperProps) {
    const [draftText, setDraftText] = useState<string | null>(null);

    function handleChangeText(text: string) {
        const typedValue = Number(text);
        if (!/^\d*$/.test(text) || typedValue > maximum) return;
        setDraftText(text);
        if (text !== '' && typedValue >= minimum) onChange(typedValue);
    }

    function handleStep(step: number) {
        setDraftText(null);
        onStep(step);
    }

    function handleKeyPress(event: TextInputKeyPressEvent) {
        const step = STEPS_BY_KEY[event.nativeEvent.key];
        if (step) handleStep(step);
    }

    return (
        <View className="flex-1 flex-row items-center rounded-tile bg-background/70">
            <IconButton
                icon="remove"
                accessibilityLabel={`Decrease ${label.toLowerCase()}`}
                color="accentText"
                onPress={() => handleStep(-1)}
            />
            <AppTextInput
                aria-label={label}
                inputMode="numeric"
                maxLength={2}
                selectTextOnFocus
                value={draftText ?? String(value).padStart(2, '0')}
                onChangeText={handleChangeText}
                onKeyPress={handleKeyPress}
                onBlur={() => setDraftText(null)}
                className="h-12 w-0 flex-1 rounded-badge text-center !font-extrabold !text-heading outline-none focus:bg-accent/25"
            />
            <IconButton
                icon="add"
                accessibilityLabel={`Increase ${label.toLowerCase()}`}
                color="accentText"
                onPress={() => handleStep(1)}
            />
        </View>
    );
}
