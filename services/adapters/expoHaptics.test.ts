import { describeOnPlatform, IS_ANDROID, nativeModules } from '../../test/nativeMocks';
import { flushPromises } from '../../test/support/flushPromises';
import { expoHaptics } from './expoHaptics';

const { impactAsync, performHapticsAsync } = nativeModules.ExpoHaptics;

it('logs a failed tick', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    (IS_ANDROID ? performHapticsAsync : impactAsync).mockRejectedValueOnce(new Error('No haptic engine'));

    expoHaptics.playTick();
    await flushPromises();

    expect(consoleError).toHaveBeenCalledWith(new Error('No haptic engine'));
});

describeOnPlatform('android', () => {
    it('plays view feedback, which needs no permission', () => {
        expoHaptics.playTick();

        expect(performHapticsAsync).toHaveBeenCalledWith('context-click');
    });
});

describeOnPlatform('ios', () => {
    it('plays a light impact', () => {
        expoHaptics.playTick();

        expect(impactAsync).toHaveBeenCalledWith('light');
    });
});
