import { useState } from 'react';
import { View } from 'react-native';

import type { CaptureDraft } from '../../utils/captureTypes';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { LabelButton } from '../ui/LabelButton';
import { CAPTURE_ERROR_MESSAGES } from './captureErrorMessages';
import { EntryPreview } from './EntryPreview';
import { PreviewRow } from './PreviewRow';

/** Keeps the presets on screen, and defers the thumbnails and page counts of the remaining entries. */
const MAX_COLLAPSED_ENTRY_COUNT = 5;

interface EntryPreviewListProps extends CaptureDraft {
    onRemoveEntry: (entryId: string) => void;
}

export function EntryPreviewList({ entries, refusals, onRemoveEntry }: EntryPreviewListProps) {
    const [isExpanded, setIsExpanded] = useState(entries.length <= MAX_COLLAPSED_ENTRY_COUNT);
    const visibleEntries = isExpanded ? entries : entries.slice(0, MAX_COLLAPSED_ENTRY_COUNT - 1);
    const hiddenCount = entries.length - visibleEntries.length;

    return (
        <View className="gap-3 p-3">
            {visibleEntries.map((entry) => (
                <View key={entry.id} className="flex-row items-center">
                    <EntryPreview entry={entry} />
                    {entries.length > 1 && (
                        <IconButton
                            icon="remove-circle-outline"
                            color="subtle"
                            accessibilityLabel={`Remove ${entry.defaultTitle}`}
                            onPress={() => onRemoveEntry(entry.id)}
                        />
                    )}
                </View>
            ))}
            {hiddenCount > 0 && (
                <LabelButton
                    label={`Show ${hiddenCount} more`}
                    variant="link"
                    shape="pill"
                    className="-my-2"
                    onPress={() => setIsExpanded(true)}
                />
            )}
            {refusals.map(({ code, fileName }, index) => (
                <View key={index} className="flex-row">
                    <PreviewRow
                        tile={<IconTile icon="alert-circle-outline" color="danger" />}
                        heading={fileName ?? 'Shared content'}
                        detail={CAPTURE_ERROR_MESSAGES[code].title}
                        detailColor="danger"
                    />
                </View>
            ))}
        </View>
    );
}
