import { fireEventAsync, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import Toast from 'react-native-toast-message';
import { renderApp } from '../support/renderApp';
import { getButton, getHeading, type ScreenElement } from '../support/screenQueries';
import { advanceTimers, swipeRow } from '../support/userActions';

// Reanimated reads the system setting from this global once, when it loads.
jest.mock('react-native-reanimated', () => {
    Object.assign(globalThis, { _REANIMATED_IS_REDUCED_MOTION: true });
    return jest.requireActual('react-native-reanimated');
});

/** Far shorter than any animation. */
const FEW_FRAMES_MS = 50;

function getVerticalOffset(element: ScreenElement | null): number {
    if (!element) throw new Error('element has no ancestor with an animated translateY');
    const style = element.props.jestAnimatedStyle ? getAnimatedStyle(element) : {};
    return style.transform?.[0]?.translateY ?? getVerticalOffset(element.parent);
}

beforeEach(() => renderApp((app) => app.saveLink({ title: 'Tides' })));

it('opens a sheet without sliding', async () => {
    await fireEventAsync.press(getButton('Add item'));
    await advanceTimers(FEW_FRAMES_MS);

    expect(getVerticalOffset(getHeading('Save for later'))).toBe(0);
});

it('shows toasts without sliding', () => {
    expect(screen.UNSAFE_getByType(Toast).props.animationConfig).toMatchObject({ duration: 0 });
});

it('still completes a swiped row', async () => {
    await swipeRow('Tides', 'right');

    expect(getHeading('Inbox zero')).toBeOnTheScreen();
});
