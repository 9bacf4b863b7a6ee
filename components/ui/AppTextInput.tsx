import { clsx } from 'clsx';
import { TextInput, type TextInputProps } from 'react-native';

import { colors } from './themeTokens';

export function AppTextInput({ className, ...inputProps }: TextInputProps) {
    return (
        <TextInput
            className={clsx('font-medium text-input text-foreground', className)}
            keyboardAppearance="dark"
            placeholderTextColor={colors.subtle}
            selectionColor={colors.accent}
            underlineColorAndroid={colors.transparent}
            {...inputProps}
        />
    );
}
