import { ParseSpeeds, PDFDocument } from '@cantoo/pdf-lib';
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';
import type { FakeFileStorage } from '../../dev/fakes/fakeFileStorage';
import type { PdfViewProps } from '../../services/interfaces/platformViews';

interface FakePdfViewProps extends PdfViewProps {
    fileStorage: FakeFileStorage;
}

/** Parses the file at `uri` and reports its page count or its error. It draws nothing. */
export function FakePdfView({ ref, fileStorage, uri, password, onLoad, onError, onPageChange }: FakePdfViewProps) {
    const loadDocument = useEffectEvent(async () => {
        try {
            const { bytes } = fileStorage.getFileByUri(uri);
            const document = await PDFDocument.load(bytes, { password, parseSpeed: ParseSpeeds.Fastest });
            onLoad(document.getPageCount());
        } catch (error) {
            onError(/encrypted|password/i.test(String(error)) ? 'passwordRequired' : 'unreadable');
        }
    });

    useEffect(() => void loadDocument(), []);
    useImperativeHandle(ref, () => ({ showPage: (pageNumber) => onPageChange?.(pageNumber) }));

    return <View testID="pdf-view" />;
}
