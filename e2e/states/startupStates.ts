import type { DeviceFaults } from '../../dev/controls/devControlsTypes';
import type { ScreenState } from './screenState';

function buildFaultState(name: string, faults: Partial<DeviceFaults>, expectedText: string | RegExp): ScreenState {
    return {
        name,
        expectedText,
        expectedError: /database|user_version|failsRender/i,
        async enterState({ devControls }) {
            await devControls.seedSampleItems();
            await devControls.setFaults(faults);
            await devControls.relaunchApp();
        },
    };
}

export const STARTUP_STATES: ScreenState[] = [
    buildFaultState('startup-database-unavailable', { databaseErrorCode: 'unavailable' }, /Nothing was deleted/),
    buildFaultState('startup-database-damaged', { databaseErrorCode: 'damaged' }, /is damaged/),
    buildFaultState('startup-database-newer', { databaseErrorCode: 'newerVersion' }, /newer version/),
    buildFaultState('startup-render-error', { failsRender: true }, 'Something went wrong'),
];
