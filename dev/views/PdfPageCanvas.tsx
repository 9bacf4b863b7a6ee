import type { PDFDocumentProxy } from 'pdfjs-dist';
import { useEffect, useEffectEvent, useRef } from 'react';

interface PdfPageCanvasProps {
    pdfDocument: PDFDocumentProxy;
    pageNumber: number;
    maxWidth: number;
    maxHeight: number;
    onError: () => void;
}

/** Draws one page at the largest size that fits, with one canvas pixel per device pixel. */
export function PdfPageCanvas({ pdfDocument, pageNumber, maxWidth, maxHeight, onError }: PdfPageCanvasProps) {
    const canvasRef = useRef<HTMLCanvasElement>(null);
    const handleError = useEffectEvent(onError);

    useEffect(() => {
        const abortController = new AbortController();
        const { signal } = abortController;

        async function renderPage() {
            const page = await pdfDocument.getPage(pageNumber);
            const canvas = canvasRef.current;
            if (!canvas || signal.aborted) return;

            // A viewport includes the page's rotation.
            const { width, height } = page.getViewport({ scale: 1 });
            const scale = Math.min(maxWidth / width, maxHeight / height) * window.devicePixelRatio;
            const viewport = page.getViewport({ scale });
            canvas.width = Math.round(viewport.width);
            canvas.height = Math.round(viewport.height);
            canvas.style.width = `${canvas.width / window.devicePixelRatio}px`;

            const renderTask = page.render({ canvas, viewport });
            signal.addEventListener('abort', () => renderTask.cancel());
            await renderTask.promise;
        }

        renderPage().catch(() => {
            if (!signal.aborted) handleError();
        });
        return () => abortController.abort();
    }, [pdfDocument, pageNumber, maxWidth, maxHeight]);

    return <canvas ref={canvasRef} data-testid={`pdf-page-${pageNumber}`} className="rounded-md" />;
}
