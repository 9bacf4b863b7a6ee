import prettyBytes from 'pretty-bytes';

import { useOverlayState } from '../../hooks/useOverlayState';
import { useStorageUsage } from '../../hooks/useStorageUsage';
import { GroupedList } from '../ui/GroupedList';
import { GroupedListRow } from '../ui/GroupedListRow';
import { Overlay } from '../ui/Overlay';
import { SectionHeading } from '../ui/SectionHeading';
import { ValueBadge } from '../ui/ValueBadge';
import { DeleteAllDialog } from './DeleteAllDialog';

export function StorageSection() {
    const usageResult = useStorageUsage();
    const usage = usageResult.status === 'loaded' ? usageResult.value : null;
    const [isDialogOpen, setIsDialogOpen] = useOverlayState(false);
    return (
        <>
            <SectionHeading title="Storage" />
            <GroupedList>
                <GroupedListRow
                    icon="phone-portrait-outline"
                    color="cyan"
                    label="Storage used"
                    trailing={
                        usageResult.status !== 'loading' && (
                            <ValueBadge label={usage ? prettyBytes(usage.usedBytes) : 'Unknown'} />
                        )
                    }
                />
                <GroupedListRow
                    icon="trash-outline"
                    color="danger"
                    label="Delete all items"
                    labelColor="danger"
                    onPress={() => setIsDialogOpen(true)}
                />
            </GroupedList>
            {isDialogOpen && (
                <Overlay>
                    <DeleteAllDialog itemCount={usage?.itemCount} onClose={() => setIsDialogOpen(false)} />
                </Overlay>
            )}
        </>
    );
}
