import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Commands } from 'react-native-pdf/fabric/RNPDFPdfNativeComponent';
import type { PdfViewHandle, PdfViewProps } from '../../services/interfaces/platformViews';
import { describeOnPlatform } from '../../test/nativeMocks/platform';
import { NativePdfView } from './NativePdfView';

jest.mock('react-native-blob-util', () => ({ fs: { dirs: { CacheDir: '/cache' }, unlink: jest.fn() } }));
jest.mock('react-native-pdf/fabric/RNPDFPdfNativeComponent', () => ({
    __esModule: true,
    default: 'RNPDFPdfView',
    Commands: { setNativePage: jest.fn() },
}));

function renderPdfView(overrides: Partial<PdfViewProps> = {}) {
    const props = { onLoad: jest.fn(), onError: jest.fn(), onPageChange: jest.fn(), onLinkPress: jest.fn() };
    render(<NativePdfView uri="file:///items/a.pdf" {...props} {...overrides} />, { createNodeMock: () => ({}) });
    return props;
}

function getNativeView() {
    return screen.root.findByType('RNPDFPdfView');
}

function emitNativeMessage(message: string): void {
    fireEvent(getNativeView(), 'change', { nativeEvent: { message } });
}

beforeAll(() => {
    // The library sends view commands only when it detects the Fabric renderer.
    Object.assign(globalThis, { nativeFabricUIManager: {} });
});

it('pages horizontally through the whole document', () => {
    renderPdfView();

    expect(getNativeView().props).toMatchObject({ horizontal: true, enablePaging: true, singlePage: false });
});

it('fills its parent', () => {
    renderPdfView();

    expect(getNativeView()).toHaveStyle({ flex: 1, width: '100%' });
});

it('passes the password', () => {
    renderPdfView({ password: 'secret' });

    expect(getNativeView()).toHaveProp('password', 'secret');
});

it('reports the page count', () => {
    const { onLoad } = renderPdfView();

    emitNativeMessage('loadComplete|3|595|842');

    expect(onLoad.mock.calls).toEqual([[3]]);
});

it('reports the current page', () => {
    const { onPageChange } = renderPdfView();

    emitNativeMessage('pageChanged|2|3');

    expect(onPageChange.mock.calls).toEqual([[2]]);
});

it('reports a pressed link', () => {
    const { onLinkPress } = renderPdfView();

    emitNativeMessage('linkPressed|https://example.com/');

    expect(onLinkPress).toHaveBeenCalledWith('https://example.com/');
});

it.each([
    { message: 'Password required or incorrect password.', expected: 'passwordRequired' },
    { message: 'File not in PDF format or corrupted.', expected: 'unreadable' },
    { message: 'Load pdf failed. path=/cache/Password list.pdf', expected: 'unreadable' },
])('reports the error "$message" as $expected', ({ message, expected }) => {
    const { onError } = renderPdfView();

    emitNativeMessage(`error|${message}`);

    expect(onError).toHaveBeenCalledWith(expected);
});

it('shows a page through a view command', () => {
    const ref = createRef<PdfViewHandle>();
    renderPdfView({ ref });

    ref.current?.showPage(3);

    expect(Commands.setNativePage).toHaveBeenCalledWith(expect.anything(), 3);
});

describeOnPlatform('android', () => {
    it.each(['content://com.example.drive/document/acc%3D1%3Bdoc%2F7', 'file:///cache/Report%3A%20100%25.pdf'])(
        'gives the native view %s unchanged',
        (uri) => {
            renderPdfView({ uri });

            expect(getNativeView()).toHaveProp('path', uri);
        },
    );
});

describeOnPlatform('ios', () => {
    it('gives the native view a file path', () => {
        renderPdfView();

        expect(getNativeView()).toHaveProp('path', '/items/a.pdf');
    });
});
