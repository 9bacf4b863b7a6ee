import { useState } from 'react';
import { View } from 'react-native';

import { useAppContext } from '../../hooks/useAppContext';
import type { CaptureForm } from '../../hooks/useCaptureForm';
import type { SharedFile, SharePayload, TypedInput } from '../../utils/captureTypes';
import { KIND_APPEARANCES } from '../itemList/kindAppearances';
import { LabelButton } from '../ui/LabelButton';
import { Overlay } from '../ui/Overlay';
import { ProgressCover } from '../ui/ProgressCover';

const BUTTON_PROPS = { variant: 'secondary', shape: 'pill', className: 'grow' } as const;

/** A title typed for a text becomes its first line, so that neither replaces the other as a file's title. */
function mergeTitleIntoText({ text, title }: TypedInput): TypedInput {
    return text.trim() && title?.trim() ? { text: `${title}\n${text}` } : { text, title };
}

interface ContentSourceButtonsProps {
    form: CaptureForm;
    onPayloadPicked: (payload: SharePayload, typedInput: TypedInput) => void;
}

/** The alternatives to the clipboard that the "+" sheet offers. */
export function ContentSourceButtons({ form, onPayloadPicked }: ContentSourceButtonsProps) {
    const { adapters, runUserAction } = useAppContext();
    const { filePicker } = adapters;
    const [isPicking, setIsPicking] = useState(false);

    async function openPicker(failureTitle: string, pickFiles: () => Promise<SharedFile[]>) {
        setIsPicking(true);
        await runUserAction(failureTitle, async () => {
            const files = await pickFiles();
            const typedInput = form.hasTextField ? mergeTitleIntoText(form.typedInput) : form.typedInput;
            if (files.length > 0) onPayloadPicked({ files, text: typedInput.text }, typedInput);
        });
        setIsPicking(false);
    }

    return (
        <View className="flex-row flex-wrap gap-2">
            {!form.hasTextField && (
                <LabelButton {...BUTTON_PROPS} label="Type" icon="create-outline" onPress={form.showTextField} />
            )}
            <LabelButton
                {...BUTTON_PROPS}
                label="Photo"
                icon={KIND_APPEARANCES.image.icon}
                onPress={() => openPicker("Couldn't open your photos", () => filePicker.pickImages())}
            />
            <LabelButton
                {...BUTTON_PROPS}
                label="PDF"
                icon={KIND_APPEARANCES.pdf.icon}
                onPress={() => openPicker("Couldn't open your files", () => filePicker.pickPdfs())}
            />
            {/* A picker can take seconds to copy its files after it has closed. */}
            {isPicking && (
                <Overlay>
                    <ProgressCover title="Getting ready" />
                </Overlay>
            )}
        </View>
    );
}
