import type { ItemKind } from '../../utils/itemTypes';
import type { IconAppearance } from '../ui/AppIcon';

export const KIND_APPEARANCES: Record<ItemKind, IconAppearance> = {
    link: { icon: 'link', color: 'cyan' },
    text: { icon: 'reader-outline', color: 'accentText' },
    image: { icon: 'image-outline', color: 'pink' },
    pdf: { icon: 'document-text-outline', color: 'orange' },
};

export const KIND_NAMES: Record<ItemKind, string> = { link: 'Link', text: 'Text', image: 'Image', pdf: 'PDF' };
