import type * as PdfJs from 'pdfjs-dist';
import { useEffect, useEffectEvent, useState } from 'react';

import type { PdfViewProps } from '../../services/interfaces/platformViews';
import { useDeviceStore } from '../runtime/deviceStore';

/** Defined by a script in public/index.html. */
declare const pdfjsLib: typeof PdfJs;

/** Returns null until the document at `uri`, an object URL, has loaded. */
export function usePdfDocument({ uri, password, onLoad, onError }: PdfViewProps): PdfJs.PDFDocumentProxy | null {
    const [pdfDocument, setPdfDocument] = useState<PdfJs.PDFDocumentProxy | null>(null);
    const stallsPdfLoad = useDeviceStore((state) => state.stallsPdfLoad);

    const handleLoad = useEffectEvent((loadedDocument: PdfJs.PDFDocumentProxy) => {
        setPdfDocument(loadedDocument);
        onLoad(loadedDocument.numPages);
    });
    const handleError = useEffectEvent((error: Error) => {
        onError(error.name === 'PasswordException' ? 'passwordRequired' : 'unreadable');
    });

    useEffect(() => {
        if (stallsPdfLoad) return;
        const loadingTask = pdfjsLib.getDocument({ url: uri, password, verbosity: pdfjsLib.VerbosityLevel.ERRORS });
        loadingTask.promise.then(
            (loadedDocument) => !loadingTask.destroyed && handleLoad(loadedDocument),
            (error: Error) => !loadingTask.destroyed && handleError(error),
        );
        return () => {
            setPdfDocument(null);
            void loadingTask.destroy();
        };
    }, [uri, password, stallsPdfLoad]);

    return pdfDocument;
}
