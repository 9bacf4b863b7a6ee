import { useRef, useState, type ComponentProps } from 'react';
import { View } from 'react-native';

import { useAppContext, type PlatformViews } from '../../hooks/useAppContext';
import { useContentActions } from '../../hooks/useContentActions';
import { ProgressMessage } from '../ui/ProgressMessage';
import { layoutSizes } from '../ui/themeTokens';
import { useScreenInsets } from '../ui/useScreenInsets';
import { PdfPageIndicator } from './PdfPageIndicator';
import { PdfPasswordPrompt } from './PdfPasswordPrompt';

type PdfViewRef = NonNullable<ComponentProps<PlatformViews['PdfView']>['ref']>;

interface PdfContentProps {
    uri: string;
    onUnreadable: () => void;
}

export function PdfContent({ uri, onUnreadable }: PdfContentProps) {
    const { PdfView } = useAppContext().platformViews;
    const { openLink } = useContentActions();
    const { contentTop, contentBottom } = useScreenInsets();
    const pdfViewRef: PdfViewRef = useRef(null);
    const [password, setPassword] = useState<string>();
    const [isLocked, setIsLocked] = useState(false);
    const [pageCount, setPageCount] = useState<number | null>(null);
    const [pageNumber, setPageNumber] = useState(1);

    function handlePasswordSubmit(newPassword: string) {
        setPassword(newPassword);
        setIsLocked(false);
    }

    // The prompt replaces PdfView, which therefore mounts again with each new password.
    if (isLocked)
        return <PdfPasswordPrompt hasFailedAttempt={password !== undefined} onSubmit={handlePasswordSubmit} />;
    return (
        <>
            <View
                className="flex-1"
                style={{
                    marginTop: contentTop + layoutSizes.rowGap,
                    marginBottom: contentBottom + layoutSizes.control + layoutSizes.rowGap,
                }}
            >
                <PdfView
                    ref={pdfViewRef}
                    uri={uri}
                    password={password}
                    onLoad={setPageCount}
                    onPageChange={setPageNumber}
                    onError={(code) => (code === 'passwordRequired' ? setIsLocked(true) : onUnreadable())}
                    onLinkPress={openLink}
                />
            </View>
            {pageCount === null ? (
                <View className="absolute inset-0 justify-center bg-backdrop">
                    <ProgressMessage title="Opening PDF" />
                </View>
            ) : (
                <PdfPageIndicator
                    pageNumber={pageNumber}
                    pageCount={pageCount}
                    onPageRequest={(requestedPage) => pdfViewRef.current?.showPage(requestedPage)}
                />
            )}
        </>
    );
}
