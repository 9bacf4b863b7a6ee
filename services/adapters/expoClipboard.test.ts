import { clipboard, describeOnPlatform } from '../../test/nativeMocks';
import { expoClipboard } from './expoClipboard';

it('reads copied text', async () => {
    clipboard.text = 'Buy milk';

    expect(await expoClipboard.readText()).toBe('Buy milk');
});

it('reads an empty clipboard as empty text', async () => {
    expect(await expoClipboard.readText()).toBe('');
});

it('writes text', async () => {
    await expoClipboard.writeText('Buy milk');

    expect(clipboard.text).toBe('Buy milk');
});

describeOnPlatform('android', () => {
    it('does not read a copied image as its content URI', async () => {
        clipboard.uri = 'content://media/external/images/1';

        expect(await expoClipboard.readText()).toBe('');
    });
});

describeOnPlatform('ios', () => {
    it('reads an item that holds only a URL', async () => {
        clipboard.uri = 'https://example.com/';

        expect(await expoClipboard.readText()).toBe('https://example.com/');
    });

    it.each(['text', 'uri'] as const)('reads a denied paste of a %s item as empty text', async (itemType) => {
        clipboard[itemType] = 'https://example.com/';
        clipboard.isPasteAllowed = false;

        expect(await expoClipboard.readText()).toBe('');
    });
});
