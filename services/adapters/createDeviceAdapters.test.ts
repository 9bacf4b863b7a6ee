import { describeOnPlatform, nativeModules } from '../../test/nativeMocks';
import { createDeviceAdapters } from './createDeviceAdapters';

it('generates UUIDs', () => {
    expect(createDeviceAdapters().generateId()).toMatch(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/);
});

it('writes errors to the device log', () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();

    createDeviceAdapters().logError(new Error('Copy failed'));

    expect(consoleError).toHaveBeenCalledWith(new Error('Copy failed'));
});

describeOnPlatform('android', () => {
    it('provides the capture activity module', () => {
        expect(createDeviceAdapters().captureActivity).toBe(nativeModules.CaptureActivity);
    });
});

describeOnPlatform('ios', () => {
    it('provides no capture activity', () => {
        expect(createDeviceAdapters().captureActivity).toBeNull();
    });
});
