import { useState } from 'react';
import { View } from 'react-native';

import { LabelButton } from '../ui/LabelButton';
import { ScreenScrollView } from '../ui/ScreenScrollView';
import { StatusMessage } from '../ui/StatusMessage';
import { TextField } from '../ui/TextField';

interface PdfPasswordPromptProps {
    hasFailedAttempt: boolean;
    onSubmit: (password: string) => void;
}

export function PdfPasswordPrompt({ hasFailedAttempt, onSubmit }: PdfPasswordPromptProps) {
    const [password, setPassword] = useState('');

    function handleSubmit() {
        if (password !== '') onSubmit(password);
    }

    return (
        <ScreenScrollView>
            <StatusMessage
                icon="lock-closed-outline"
                color="orange"
                title="This PDF is locked"
                description="Enter its password to open it."
            >
                <View className="w-full gap-3">
                    <TextField
                        label="Password"
                        errorMessage={hasFailedAttempt && password === '' ? 'Wrong password. Try again.' : undefined}
                        value={password}
                        onChangeText={setPassword}
                        onSubmitEditing={handleSubmit}
                        secureTextEntry
                        autoFocus={hasFailedAttempt}
                        autoCapitalize="none"
                        autoCorrect={false}
                        enterKeyHint="go"
                    />
                    <LabelButton label="Unlock" disabled={password === ''} onPress={handleSubmit} />
                </View>
            </StatusMessage>
        </ScreenScrollView>
    );
}
