import { clsx } from 'clsx';
import { useImperativeHandle, useState, type PointerEvent } from 'react';
import { View } from 'react-native';

import type { PdfViewProps } from '../../services/interfaces/platformViews';
import { PdfPageCanvas } from './PdfPageCanvas';
import { usePdfDocument } from './usePdfDocument';

const PAGE_MARGIN = 12;
const PAGE_TURN_DISTANCE = 48;

/** The pdf.js counterpart of NativePdfView. Only the current page and its two neighbors are drawn. */
export function PreviewPdfView({ ref, onPageChange, ...documentProps }: PdfViewProps) {
    const pdfDocument = usePdfDocument(documentProps);
    const [size, setSize] = useState({ width: 0, height: 0 });
    const [currentPageNumber, setCurrentPageNumber] = useState(1);
    const [drag, setDrag] = useState<{ startX: number; offsetX: number } | null>(null);
    const maxWidth = size.width - 2 * PAGE_MARGIN;
    const maxHeight = size.height - 2 * PAGE_MARGIN;

    function hasPage(pageNumber: number) {
        return pageNumber >= 1 && pageNumber <= (pdfDocument?.numPages ?? 0);
    }

    function showPage(pageNumber: number) {
        if (!hasPage(pageNumber)) return;
        setCurrentPageNumber(pageNumber);
        onPageChange?.(pageNumber);
    }

    function handlePointerDown(event: PointerEvent) {
        event.currentTarget.setPointerCapture(event.pointerId);
        setDrag({ startX: event.clientX, offsetX: 0 });
    }

    function handlePointerUp(event: PointerEvent) {
        const offsetX = drag ? event.clientX - drag.startX : 0;
        if (Math.abs(offsetX) >= PAGE_TURN_DISTANCE) showPage(currentPageNumber - Math.sign(offsetX));
        setDrag(null);
    }

    useImperativeHandle(ref, () => ({ showPage }));

    return (
        <View className="flex-1 overflow-hidden" onLayout={(event) => setSize(event.nativeEvent.layout)}>
            {pdfDocument && maxWidth > 0 && maxHeight > 0 && (
                <div
                    className="absolute inset-0 cursor-grab touch-none select-none active:cursor-grabbing"
                    onPointerDown={handlePointerDown}
                    onPointerMove={({ clientX }) =>
                        setDrag((current) => current && { ...current, offsetX: clientX - current.startX })
                    }
                    onPointerUp={handlePointerUp}
                    onPointerCancel={() => setDrag(null)}
                >
                    {[currentPageNumber - 1, currentPageNumber, currentPageNumber + 1]
                        .filter(hasPage)
                        .map((pageNumber) => (
                            <div
                                key={pageNumber}
                                className={clsx(
                                    'absolute inset-0 flex items-center justify-center',
                                    !drag && 'motion-safe:transition-transform motion-safe:duration-300',
                                )}
                                style={{
                                    transform: `translateX(calc(${(pageNumber - currentPageNumber) * 100}% + ${drag?.offsetX ?? 0}px))`,
                                }}
                            >
                                <PdfPageCanvas
                                    pdfDocument={pdfDocument}
                                    pageNumber={pageNumber}
                                    maxWidth={maxWidth}
                                    maxHeight={maxHeight}
                                    onError={() => documentProps.onError('unreadable')}
                                />
                            </div>
                        ))}
                </div>
            )}
        </View>
    );
}
