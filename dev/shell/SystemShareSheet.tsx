import { View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { GroupedList } from '../../components/ui/GroupedList';
import { GroupedListRow } from '../../components/ui/GroupedListRow';
import { IconTile } from '../../components/ui/IconTile';
import { browserClipboard } from '../browser/browserClipboard';
import type { OutgoingContent } from '../fakes/fakeOutgoingShare';
import { useLaunchStore } from '../runtime/launchStore';
import { SystemSheet } from './SystemSheet';

interface SystemShareSheetProps {
    content: OutgoingContent;
}

function closeShareSheet() {
    useLaunchStore.setState({ outgoingContent: null });
}

async function exportContent(content: OutgoingContent) {
    if ('text' in content) await browserClipboard.writeText(content.text);
    else Object.assign(document.createElement('a'), { href: content.uri, download: content.fileName }).click();
    closeShareSheet();
}

export function SystemShareSheet({ content }: SystemShareSheetProps) {
    const isText = 'text' in content;
    return (
        <SystemSheet title="Send to another app" onClose={closeShareSheet}>
            <GroupedList>
                <View className="flex-row items-center gap-3 p-3">
                    <IconTile icon={isText ? 'chatbubble-outline' : 'document-outline'} color="cyan" />
                    <View className="flex-1">
                        <AppText variant="title" numberOfLines={2}>
                            {isText ? content.text : content.fileName}
                        </AppText>
                        <AppText variant="caption" color="subtle">
                            On a phone, your apps are listed here.
                        </AppText>
                    </View>
                </View>
            </GroupedList>
            <GroupedList>
                <GroupedListRow
                    icon={isText ? 'clipboard-outline' : 'download-outline'}
                    color="accentText"
                    label={isText ? 'Put on the clipboard' : 'Download'}
                    onPress={() => exportContent(content)}
                />
            </GroupedList>
        </SystemSheet>
    );
}
