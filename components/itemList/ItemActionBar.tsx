import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { FloatingBar } from '../ui/FloatingBar';
import { FloatingPill } from '../ui/FloatingPill';
import { IconButton } from '../ui/IconButton';
import { LabelButton } from '../ui/LabelButton';

/** The window width, at the default text size, that fits both labels with their icons. */
const MIN_WIDTH_FOR_ICONS = 320;

interface ItemActionBarProps {
    onDelete: () => void;
    children: ReactNode;
}

export function ItemActionBar({ onDelete, children }: ItemActionBarProps) {
    return (
        <FloatingBar position="bottom">
            <FloatingPill className="flex-1">{children}</FloatingPill>
            <FloatingPill>
                <IconButton icon="trash-outline" color="danger" accessibilityLabel="Delete" onPress={onDelete} />
            </FloatingPill>
        </FloatingBar>
    );
}

interface ActiveItemActionBarProps {
    onComplete: () => void;
    onSnooze: () => void;
    onDelete: () => void;
}

export function ActiveItemActionBar({ onComplete, onSnooze, onDelete }: ActiveItemActionBarProps) {
    const { width, fontScale } = useWindowDimensions();
    const hasIcons = width / fontScale >= MIN_WIDTH_FOR_ICONS;
    return (
        <ItemActionBar onDelete={onDelete}>
            <LabelButton
                label="Complete"
                icon={hasIcons ? 'checkmark' : undefined}
                shape="pill"
                className="grow-[4]"
                onPress={onComplete}
            />
            <LabelButton
                label="Snooze"
                icon={hasIcons ? 'alarm-outline' : undefined}
                variant="plain"
                shape="pill"
                className="grow"
                onPress={onSnooze}
            />
        </ItemActionBar>
    );
}
