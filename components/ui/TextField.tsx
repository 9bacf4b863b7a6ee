import { clsx } from 'clsx';
import { useState } from 'react';
import { View, type TextInputProps } from 'react-native';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { AppTextInput } from './AppTextInput';
import { ErrorText } from './ErrorText';
import { MAX_BAR_FONT_SCALE } from './themeTokens';

interface TextFieldProps extends TextInputProps {
    label: string;
    errorMessage?: string;
    /** 'row' is for a field inside a GroupedList. */
    variant?: 'outlined' | 'row';
}

/** The label is drawn over the input's top padding, so that the whole field is the touch target. */
export function TextField({ label, errorMessage, variant = 'outlined', ...inputProps }: TextFieldProps) {
    const [isFocused, setIsFocused] = useState(false);
    const isOutlined = variant === 'outlined';
    const focusBorderClass = isFocused ? 'border-accent' : 'border-raised';

    return (
        <View className="gap-1.5">
            <View
                className={clsx(
                    isOutlined && [
                        'rounded-row border bg-background',
                        errorMessage ? 'border-danger' : focusBorderClass,
                    ],
                )}
            >
                <AppTextInput
                    aria-label={label}
                    onFocus={() => setIsFocused(true)}
                    onBlur={() => setIsFocused(false)}
                    textAlignVertical="top"
                    className={clsx(
                        'pb-2.5 pl-3.5 pt-7',
                        isOutlined ? 'pr-3.5' : 'pr-10',
                        inputProps.multiline && 'h-28',
                    )}
                    {...inputProps}
                />
                <View
                    className={clsx('absolute inset-x-3.5 top-0 pt-2', isOutlined && 'bg-background')}
                    pointerEvents="none"
                    aria-hidden
                >
                    <AppText
                        variant="footnote"
                        color={isFocused ? 'accentText' : 'subtle'}
                        numberOfLines={1}
                        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                    >
                        {label}
                    </AppText>
                </View>
                {!isOutlined && (
                    <View className="absolute inset-y-0 right-3.5 justify-center" pointerEvents="none">
                        <AppIcon name="pencil" size={16} color="subtle" />
                    </View>
                )}
            </View>
            {errorMessage !== undefined && <ErrorText message={errorMessage} />}
        </View>
    );
}
