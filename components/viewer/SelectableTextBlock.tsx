import { Platform, Text, TextInput, View } from 'react-native';

import { useContentActions } from '../../hooks/useContentActions';
import type { TextSegment } from '../../utils/textBlocks';
import { KIND_APPEARANCES } from '../itemList/kindAppearances';
import { AppText } from '../ui/AppText';
import { GroupedList } from '../ui/GroupedList';
import { GroupedListRow } from '../ui/GroupedListRow';
import { colors } from '../ui/themeTokens';

interface SelectableTextBlockProps {
    segments: TextSegment[];
}

/** The next block starts on a new line, so a final line break would add an empty one. */
function removeFinalLineBreak(text: string): string {
    return text.replace(/\r?\n$/, '');
}

function InlineLinkBlock({ segments }: SelectableTextBlockProps) {
    const { openLink } = useContentActions();
    return (
        <AppText variant="reading" selectable>
            {segments.map(({ startIndex, text, isLink }, index) => {
                if (!isLink) return index === segments.length - 1 ? removeFinalLineBreak(text) : text;
                return (
                    <Text key={startIndex} role="link" onPress={() => openLink(text)} className="text-cyan underline">
                        {text}
                    </Text>
                );
            })}
        </AppText>
    );
}

/**
 * On iOS only a TextInput selects a range of text. Its content receives no taps, and its data detectors
 * would open any URL scheme, so the links are listed under it.
 */
function ListedLinkBlock({ segments }: SelectableTextBlockProps) {
    const { openLink } = useContentActions();
    const urls = [...new Set(segments.filter(({ isLink }) => isLink).map(({ text }) => text))];
    return (
        <>
            <TextInput
                readOnly
                multiline
                scrollEnabled={false}
                selectionColor={colors.accent}
                value={removeFinalLineBreak(segments.map(({ text }) => text).join(''))}
                className="py-0 font-medium text-reading text-foreground"
            />
            {urls.length > 0 && (
                <View className="py-4">
                    <GroupedList>
                        {urls.map((url) => (
                            <GroupedListRow
                                key={url}
                                {...KIND_APPEARANCES.link}
                                label={url}
                                labelColor="cyan"
                                onPress={() => openLink(url)}
                            />
                        ))}
                    </GroupedList>
                </View>
            )}
        </>
    );
}

export function SelectableTextBlock({ segments }: SelectableTextBlockProps) {
    return Platform.OS === 'ios' ? <ListedLinkBlock segments={segments} /> : <InlineLinkBlock segments={segments} />;
}
