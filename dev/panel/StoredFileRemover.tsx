import { useState } from 'react';
import { View } from 'react-native';

import { AppIcon } from '../../components/ui/AppIcon';
import { AppText } from '../../components/ui/AppText';
import { GroupedListRow } from '../../components/ui/GroupedListRow';
import { IconButton } from '../../components/ui/IconButton';

interface NamedFile {
    path: string;
    fileName: string;
}

async function listNamedFiles(): Promise<NamedFile[]> {
    const items = await window.devControls.listItems();
    const paths = await window.devControls.listStoredFiles();
    return paths.map((path) => ({ path, fileName: items.find((item) => item.filePath === path)?.fileName ?? path }));
}

/** A row that expands into the stored files. Removing one leaves its item without a file. */
export function StoredFileRemover() {
    const [files, setFiles] = useState<NamedFile[] | null>(null);

    async function toggleList() {
        setFiles(files ? null : await listNamedFiles());
    }

    async function removeFile(path: string) {
        await window.devControls.removeStoredFile(path);
        setFiles(await listNamedFiles());
    }

    return (
        <View>
            <GroupedListRow
                icon="cut-outline"
                color="orange"
                label="Erase a stored file"
                trailing={<AppIcon name={files ? 'chevron-up' : 'chevron-down'} size={18} />}
                onPress={toggleList}
            />
            {files?.map(({ path, fileName }) => (
                <View key={path} className="flex-row items-center pl-14">
                    <AppText variant="caption" color="muted" numberOfLines={1} className="flex-1">
                        {fileName}
                    </AppText>
                    <IconButton
                        icon="close-circle-outline"
                        color="danger"
                        accessibilityLabel={`Erase ${fileName}`}
                        onPress={() => removeFile(path)}
                    />
                </View>
            ))}
            {files?.length === 0 && (
                <AppText variant="caption" color="subtle" className="pb-3 pl-14">
                    No files are stored.
                </AppText>
            )}
        </View>
    );
}
