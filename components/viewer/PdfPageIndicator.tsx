import { AppText } from '../ui/AppText';
import { FloatingBar } from '../ui/FloatingBar';
import { FloatingPill } from '../ui/FloatingPill';
import { IconButton } from '../ui/IconButton';

interface PdfPageIndicatorProps {
    pageNumber: number;
    pageCount: number;
    onPageRequest: (pageNumber: number) => void;
}

export function PdfPageIndicator({ pageNumber, pageCount, onPageRequest }: PdfPageIndicatorProps) {
    return (
        <FloatingBar position="aboveBottomBar">
            <FloatingPill className="mx-auto">
                <IconButton
                    icon="chevron-back"
                    accessibilityLabel="Previous page"
                    disabled={pageNumber <= 1}
                    onPress={() => onPageRequest(pageNumber - 1)}
                />
                <AppText variant="title" aria-live="polite" className="px-1">
                    {`${pageNumber} / ${pageCount}`}
                </AppText>
                <IconButton
                    icon="chevron-forward"
                    accessibilityLabel="Next page"
                    disabled={pageNumber >= pageCount}
                    onPress={() => onPageRequest(pageNumber + 1)}
                />
            </FloatingPill>
        </FloatingBar>
    );
}
