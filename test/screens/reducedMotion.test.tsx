import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import {
    configureReanimatedLogger,
    getAnimatedStyle,
    ReanimatedLogLevel,
    ReducedMotionConfig,
    ReduceMotion,
} from 'react-native-reanimated';
import Toast from 'react-native-toast-message';
import { renderApp } from '../support/renderApp';
import { getButton, getHeading, type ScreenElement } from '../support/screenQueries';
import { advanceTimers, swipeRow } from '../support/userActions';

// ReducedMotionConfig applies to animations only. This hook always reports the system setting.
jest.mock('react-native-reanimated', () => ({
    __esModule: true,
    ...jest.requireActual('react-native-reanimated'),
    useReducedMotion: () => true,
}));

/** Far shorter than any animation. */
const FEW_FRAMES_MS = 50;

function getVerticalOffset(element: ScreenElement | null): number {
    if (!element) throw new Error('element has no ancestor with an animated translateY');
    const style = element.props.jestAnimatedStyle ? getAnimatedStyle(element) : {};
    return style.transform?.[0]?.translateY ?? getVerticalOffset(element.parent);
}

/** ReducedMotionConfig logs a notice when it mounts, so the log level is raised for that render only. */
async function enableReducedMotion(): Promise<void> {
    configureReanimatedLogger({ level: ReanimatedLogLevel.error });
    await renderAsync(<ReducedMotionConfig mode={ReduceMotion.Always} />);
    configureReanimatedLogger({ level: ReanimatedLogLevel.warn });
}

beforeEach(async () => {
    await enableReducedMotion();
    await renderApp((app) => app.saveLink({ title: 'Tides' }));
});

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
