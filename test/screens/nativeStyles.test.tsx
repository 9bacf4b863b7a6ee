import { act, renderAsync } from '@testing-library/react-native';
import { Dimensions, Pressable, Text } from 'react-native';
import { listScreenViolations } from '../support/screenAudit';
import { renderScreenState, SCREEN_STATE_NAMES } from '../support/screenStates';
import { listSourceClassNames } from '../support/sourceClassNames';
import { compileNativeStyles, registerNativeStyles } from '../support/tailwindStyles';

const compiledStyles = compileNativeStyles();

function setFontScale(fontScale: number) {
    const dimensions = { width: 390, height: 844, scale: 3, fontScale };
    Dimensions.set({ window: dimensions, screen: dimensions });
}

beforeEach(() => {
    registerNativeStyles(compiledStyles);
    setFontScale(1);
});

describe('Tailwind classes in the source', () => {
    const classNames = listSourceClassNames();

    it('each compile to a native rule', () => {
        expect(classNames).toContain('min-h-touch');
        expect(classNames.filter((className) => !compiledStyles.rules?.[className])).toEqual([]);
    });

    it('use no property or value that React Native lacks', () => {
        expect(classNames.filter((className) => compiledStyles.rules?.[className]?.warnings?.length)).toEqual([]);
    });
});

describe('roles, labels, 44-point targets and Manrope text, at 100% and 200% text size', () => {
    it.each(SCREEN_STATE_NAMES)('have no violation in: %s', async (stateName) => {
        await renderScreenState(stateName);
        expect(listScreenViolations(1)).toEqual([]);

        await act(async () => setFontScale(2));

        expect(listScreenViolations(2)).toEqual([]);
    });

    it('are each reported for a faulty control', async () => {
        await renderAsync(
            <Pressable className="h-8 w-8">
                <Text className="text-title">Go</Text>
            </Pressable>,
        );

        expect(listScreenViolations(2)).toEqual([
            "'Go' has no label",
            "'Go' has no role",
            "'Go' has height 32",
            "'Go' has width 32",
            "'Go' has fontFamily undefined and fontWeight undefined",
            "'Go' does not fit at fontScale 2",
        ]);
    });
});
