import type { CaptureForm } from '../../hooks/useCaptureForm';
import { MAX_TITLE_LENGTH } from '../../utils/captureLimits';
import type { CaptureRefusal } from '../../utils/captureTypes';
import { formatCount } from '../../utils/countLabels';
import { GroupedList } from '../ui/GroupedList';
import { NoticeBanner } from '../ui/NoticeBanner';
import { StatusMessage } from '../ui/StatusMessage';
import { TextField } from '../ui/TextField';
import { ValueBadge } from '../ui/ValueBadge';
import { CAPTURE_ERROR_MESSAGES } from './captureErrorMessages';
import { EntryPreviewList } from './EntryPreviewList';

function RefusalMessage({ code, fileName }: CaptureRefusal) {
    return (
        <StatusMessage icon="alert-circle-outline" color="danger" {...CAPTURE_ERROR_MESSAGES[code]}>
            {fileName !== null && <ValueBadge size="small" icon="document-outline" color="muted" label={fileName} />}
        </StatusMessage>
    );
}

interface CaptureFormFieldsProps {
    form: CaptureForm;
}

/** The part of the capture sheet above the presets: the preview or text field, and the title. */
export function CaptureFormFields({ form }: CaptureFormFieldsProps) {
    const { entries, refusals, hasTextField } = form;
    const soleRefusal = entries.length === 0 && refusals.length === 1 ? refusals[0] : undefined;
    return (
        <>
            {form.savedCount > 0 && (
                <NoticeBanner
                    icon="checkmark"
                    color="success"
                    title={`${formatCount(form.savedCount, 'item')} saved`}
                    description="What you see below is not saved."
                />
            )}
            {soleRefusal ? (
                <RefusalMessage {...soleRefusal} />
            ) : (
                <GroupedList>
                    {!hasTextField ? (
                        <EntryPreviewList entries={entries} refusals={refusals} onRemoveEntry={form.removeEntry} />
                    ) : (
                        <TextField
                            variant="row"
                            label="Link or text"
                            placeholder="Paste or type a link or text"
                            multiline
                            autoCapitalize="none"
                            value={form.typedInput.text}
                            onChangeText={form.changeTypedText}
                        />
                    )}
                    {(hasTextField || entries.length === 1) && (
                        <TextField
                            variant="row"
                            label="Title (optional)"
                            placeholder={entries[0]?.defaultTitle ?? 'Add a title'}
                            maxLength={MAX_TITLE_LENGTH}
                            enterKeyHint="done"
                            value={form.title}
                            onChangeText={form.changeTitle}
                        />
                    )}
                </GroupedList>
            )}
        </>
    );
}
