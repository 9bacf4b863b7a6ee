import type { OutgoingShare } from '../../services/interfaces/sharing';

export type OutgoingContent = { text: string } | { uri: string; fileName: string; mimeType: string };

export interface FakeOutgoingShare extends OutgoingShare {
    sharedContents: OutgoingContent[];
}

export function createFakeOutgoingShare(): FakeOutgoingShare {
    const sharedContents: OutgoingContent[] = [];

    return {
        sharedContents,
        async shareText(text) {
            sharedContents.push({ text });
        },
        async shareFile(file) {
            sharedContents.push(file);
        },
    };
}
