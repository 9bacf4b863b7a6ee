import prettyBytes from 'pretty-bytes';
import { useCallback, useState } from 'react';
import { View } from 'react-native';

import { useAppContext } from '../../hooks/useAppContext';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import type { CaptureEntry, FileEntry, TextEntry } from '../../utils/captureTypes';
import { formatCount } from '../../utils/countLabels';
import { splitNonBlankLines, truncateText } from '../../utils/text';
import { KIND_APPEARANCES, KIND_NAMES } from '../itemList/kindAppearances';
import { AppText } from '../ui/AppText';
import { IconTile } from '../ui/IconTile';
import { ImageThumbnail } from '../ui/ImageThumbnail';
import { layoutSizes } from '../ui/themeTokens';
import { PreviewRow } from './PreviewRow';

const TEXT_PREVIEW_LENGTH = 200;

function formatFileDetail({ kind, fileSize }: FileEntry): string {
    return fileSize === null ? KIND_NAMES[kind] : prettyBytes(fileSize);
}

function TextPreview({ entry }: { entry: TextEntry }) {
    const excerpt = truncateText(entry.text, TEXT_PREVIEW_LENGTH);
    // Only the first line break is kept, so that a list of short lines does not push the presets off screen.
    const [firstLine, ...laterLines] = splitNonBlankLines(excerpt);
    return (
        <View className="flex-1 flex-row gap-3">
            <IconTile {...KIND_APPEARANCES.text} />
            <AppText variant="caption" color="muted" className="flex-1 self-center text-left">
                {`${firstLine ?? ''}\n${laterLines.join(' ')}`.trim()}
                {excerpt.length < entry.text.length && '…'}
            </AppText>
        </View>
    );
}

function ImagePreview({ entry }: { entry: FileEntry }) {
    const { adapters, services } = useAppContext();
    const createThumbnail = useCallback(() => services.captureService.createPreviewThumbnail(entry), [entry, services]);
    const [result] = useAsyncResult(createThumbnail, adapters.logError);
    const thumbnailUri = result.status === 'loaded' ? result.value : null;
    return (
        <PreviewRow
            tile={
                thumbnailUri ? (
                    <ImageThumbnail uri={thumbnailUri} size={layoutSizes.touch} />
                ) : (
                    <IconTile {...KIND_APPEARANCES.image} />
                )
            }
            heading={entry.fileName}
            detail={formatFileDetail(entry)}
        />
    );
}

function PdfPreview({ entry }: { entry: FileEntry }) {
    const { platformViews } = useAppContext();
    const [pageLabel, setPageLabel] = useState<string | null>(null);
    return (
        <>
            <PreviewRow
                tile={<IconTile {...KIND_APPEARANCES.pdf} />}
                heading={entry.fileName}
                detail={[pageLabel, formatFileDetail(entry)].filter(Boolean).join(' · ')}
            />
            {/* The PDF library reports a page count only from a mounted view with a nonzero size. */}
            {pageLabel === null && (
                <View className="absolute h-touch w-touch opacity-0" pointerEvents="none" aria-hidden>
                    <platformViews.PdfView
                        uri={entry.sourceUri}
                        onLoad={(pageCount) => setPageLabel(formatCount(pageCount, 'page'))}
                        onError={(code) => setPageLabel(code === 'passwordRequired' ? 'Locked' : '')}
                    />
                </View>
            )}
        </>
    );
}

interface EntryPreviewProps {
    entry: CaptureEntry;
}

/** Fills the width of a parent with row direction. */
export function EntryPreview({ entry }: EntryPreviewProps) {
    switch (entry.kind) {
        case 'link':
            return (
                <PreviewRow
                    tile={<IconTile {...KIND_APPEARANCES.link} />}
                    heading={entry.sourceHost}
                    detail={entry.url}
                />
            );
        case 'text':
            return <TextPreview entry={entry} />;
        case 'image':
            return <ImagePreview entry={entry} />;
        case 'pdf':
            return <PdfPreview entry={entry} />;
    }
}
