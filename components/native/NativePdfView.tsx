import { useImperativeHandle, useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Pdf, { type PdfRef } from 'react-native-pdf';
import type { PdfViewProps } from '../../services/interfaces/platformViews';
import { colors } from '../ui/themeTokens';

/** Both platforms report a missing or wrong password with this message and no error code. */
const PASSWORD_ERROR_MESSAGE = 'Password required or incorrect password.';

const MAX_ZOOM_SCALE = 5;

// The iOS view has no intrinsic size.
const styles = StyleSheet.create({ pdf: { flex: 1, width: '100%', backgroundColor: colors.backdrop } });

/**
 * The library percent-decodes `source.uri`, and Android parses the result as a URI again. Without one more level of
 * encoding, a content URI no longer matches its grant, which crashes the app, and a `:` in a file name reads as
 * a scheme.
 */
function encodeSourceUri(uri: string): string {
    return Platform.OS === 'android' ? encodeURIComponent(uri) : uri;
}

/** A change to any native prop reloads the document, so the page is set by a command and never by the `page` prop. */
export function NativePdfView({ ref, uri, password, onLoad, onError, onPageChange, onLinkPress }: PdfViewProps) {
    const pdfRef = useRef<PdfRef>(null);

    useImperativeHandle(ref, () => ({ showPage: (pageNumber) => pdfRef.current?.setPage(pageNumber) }), []);

    return (
        <Pdf
            ref={pdfRef}
            source={{ uri: encodeSourceUri(uri) }}
            password={password}
            style={styles.pdf}
            horizontal
            enablePaging
            enableDoubleTapZoom
            maxScale={MAX_ZOOM_SCALE}
            showsHorizontalScrollIndicator={false}
            // The default is a download percentage. The caller shows its own loading state.
            renderActivityIndicator={() => <View />}
            onLoadComplete={(pageCount) => onLoad(pageCount)}
            onPageChanged={(pageNumber) => onPageChange?.(pageNumber)}
            onPressLink={onLinkPress}
            onError={({ message }) => onError(message === PASSWORD_ERROR_MESSAGE ? 'passwordRequired' : 'unreadable')}
        />
    );
}
