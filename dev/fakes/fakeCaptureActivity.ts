import type { CaptureActivity } from '../../services/interfaces/sharing';

export interface FakeCaptureActivity extends CaptureActivity {
    finishCount: number;
}

export function createFakeCaptureActivity(): FakeCaptureActivity {
    const captureActivity: FakeCaptureActivity = {
        finishCount: 0,
        finishActivity() {
            captureActivity.finishCount += 1;
        },
        setSaveInProgress: () => undefined,
    };
    return captureActivity;
}
