import type { ItemKind } from '../../utils/itemTypes';
import { KIND_APPEARANCES } from '../itemList/kindAppearances';
import { LabelButton } from '../ui/LabelButton';
import { ScreenScrollView } from '../ui/ScreenScrollView';
import { StatusMessage } from '../ui/StatusMessage';

interface MissingFileMessageProps {
    kind: ItemKind;
    onDelete: () => void;
}

export function MissingFileMessage({ kind, onDelete }: MissingFileMessageProps) {
    return (
        <ScreenScrollView>
            <StatusMessage
                icon="document-outline"
                color={KIND_APPEARANCES[kind].color}
                title="File no longer available"
                description="It was removed from this phone. Share it again to get it back."
            >
                <LabelButton label="Delete" icon="trash-outline" variant="danger" onPress={onDelete} />
            </StatusMessage>
        </ScreenScrollView>
    );
}
