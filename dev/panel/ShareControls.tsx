import { useState } from 'react';
import { View } from 'react-native';

import type { IconAppearance } from '../../components/ui/AppIcon';
import { AppTextInput } from '../../components/ui/AppTextInput';
import { GroupedList } from '../../components/ui/GroupedList';
import { openFileDialog } from '../browser/browserFilePicker';
import type { SampleName } from '../controls/devControlsTypes';
import { PanelButton } from './PanelButton';

const SAMPLE_BUTTONS: (IconAppearance & { name: SampleName; label: string })[] = [
    { name: 'article', label: 'Article', icon: 'link-outline', color: 'cyan' },
    { name: 'recipe', label: 'Recipe', icon: 'reader-outline', color: 'accentText' },
    { name: 'photo', label: 'Picture', icon: 'image-outline', color: 'pink' },
    { name: 'itinerary', label: 'Itinerary', icon: 'document-text-outline', color: 'orange' },
    { name: 'mixedFiles', label: 'Mixed batch', icon: 'albums-outline', color: 'success' },
    { name: 'oversizedFile', label: 'Oversized', icon: 'barbell-outline', color: 'danger' },
    { name: 'audioClip', label: 'Audio clip', icon: 'musical-notes-outline', color: 'danger' },
];

interface ShareControlsProps {
    onShare?: () => void;
}

export function ShareControls({ onShare }: ShareControlsProps) {
    const [text, setText] = useState('');

    async function shareSample(name: SampleName) {
        onShare?.();
        await window.devControls.shareSample(name);
    }

    async function shareText() {
        setText('');
        onShare?.();
        await window.devControls.shareContent({ text });
    }

    async function shareChosenFiles() {
        const files = await openFileDialog('*/*');
        if (files.length === 0) return;
        onShare?.();
        await window.devControls.shareContent({ files });
    }

    return (
        <GroupedList>
            <View className="flex-row flex-wrap gap-2 p-3">
                {SAMPLE_BUTTONS.map(({ name, ...buttonProps }) => (
                    <PanelButton key={name} {...buttonProps} onPress={() => shareSample(name)} />
                ))}
                <PanelButton label="Browse…" icon="folder-open-outline" onPress={shareChosenFiles} />
            </View>
            <View className="flex-row gap-2 p-3">
                <AppTextInput
                    aria-label="Content to send"
                    placeholder="Any URL or note"
                    multiline
                    value={text}
                    onChangeText={setText}
                    className="h-touch flex-1 rounded-tile border border-raised bg-background px-3 py-2.5 outline-none [scrollbar-width:none] focus:border-accent"
                />
                <View>
                    <PanelButton label="Send" icon="paper-plane-outline" disabled={text === ''} onPress={shareText} />
                </View>
            </View>
        </GroupedList>
    );
}
