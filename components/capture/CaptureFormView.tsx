import type { CaptureForm } from '../../hooks/useCaptureForm';
import type { SharePayload, TypedInput } from '../../utils/captureTypes';
import type { ReminderChoice } from '../../utils/presetLabels';
import { PresetList } from '../scheduling/PresetList';
import { LabelButton } from '../ui/LabelButton';
import { NoticeBanner } from '../ui/NoticeBanner';
import { SheetContent } from '../ui/SheetContent';
import { CAPTURE_ERROR_MESSAGES } from './captureErrorMessages';
import { CaptureFormFields } from './CaptureFormFields';
import { ContentSourceButtons } from './ContentSourceButtons';

interface CaptureFormViewProps {
    form: CaptureForm;
    onPayloadPicked?: (payload: SharePayload, typedInput: TypedInput) => void;
    onTimeSelect: (reminder: ReminderChoice) => void;
    onCustomPress: () => void;
    onClose: () => void;
}

/** The first step of the capture sheet: the content and the presets. */
export function CaptureFormView({ form, onPayloadPicked, onTimeSelect, onCustomPress, onClose }: CaptureFormViewProps) {
    const errorBanner = form.errorCode && (
        <NoticeBanner icon="alert-circle-outline" color="danger" {...CAPTURE_ERROR_MESSAGES[form.errorCode]} />
    );
    return (
        <SheetContent
            footer={form.canSave ? errorBanner : <LabelButton label="Close" variant="secondary" onPress={onClose} />}
        >
            <CaptureFormFields form={form} />
            {onPayloadPicked && <ContentSourceButtons form={form} onPayloadPicked={onPayloadPicked} />}
            {form.canSave && <PresetList onSelect={onTimeSelect} onCustomPress={onCustomPress} />}
        </SheetContent>
    );
}
