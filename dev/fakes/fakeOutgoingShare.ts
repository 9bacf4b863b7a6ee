import type { OutgoingShare } from '../../services/interfaces/sharing';

export type OutgoingContent = { text: string } | { uri: string; fileName: string; mimeType: string };

export interface FakeOutgoingShare extends OutgoingShare {
    sharedContents: OutgoingContent[];
}

export function createFakeOutgoingShare(onShare?: (content: OutgoingContent) => void): FakeOutgoingShare {
    const sharedContents: OutgoingContent[] = [];

    async function shareContent(content: OutgoingContent) {
        sharedContents.push(content);
        onShare?.(content);
    }

    return { sharedContents, shareText: (text) => shareContent({ text }), shareFile: shareContent };
}
