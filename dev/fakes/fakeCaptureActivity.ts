import type { CaptureActivity } from '../../services/interfaces/sharing';

export interface FakeCaptureActivity extends CaptureActivity {
    finishCount: number;
    isSaveInProgress: boolean;
}

export function createFakeCaptureActivity(): FakeCaptureActivity {
    const captureActivity: FakeCaptureActivity = {
        finishCount: 0,
        isSaveInProgress: false,
        finishActivity() {
            captureActivity.finishCount += 1;
        },
        setSaveInProgress(isSaveInProgress) {
            captureActivity.isSaveInProgress = isSaveInProgress;
        },
    };
    return captureActivity;
}
