import { act, fireEvent, screen } from '@testing-library/react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { getButton, getRow, type ScreenElement } from './screenQueries';

const TIMER_STEP_MS = 100;
/** Longer than any sheet or swipe animation and the search debounce, and shorter than a toast. */
const TRANSITION_DURATION_MS = 400;
const SUCCESS_TOAST_DURATION_MS = 1000;
const FULL_SWIPE_DISTANCE = 200;

/** Runs timeouts and animations in steps, so that React renders between them. */
export async function advanceTimers(durationMs: number): Promise<void> {
    for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= TIMER_STEP_MS) {
        await act(async () => jest.advanceTimersByTime(Math.min(remainingMs, TIMER_STEP_MS)));
    }
}

/** Runs `interaction`, then the promises and transitions that it starts. */
export async function runInteraction(interaction: () => unknown): Promise<void> {
    await act(async () => void (await interaction()));
    await advanceTimers(TRANSITION_DURATION_MS);
}

/** On Android the capture activity finishes with the toast. */
export function waitForToastTimeout(): Promise<void> {
    return advanceTimers(SUCCESS_TOAST_DURATION_MS);
}

export function dispatchEvent(element: ScreenElement, eventName: string, ...parameters: unknown[]): Promise<void> {
    return runInteraction(() => void fireEvent(element, eventName, ...parameters));
}

export function pressButton(name: string | RegExp): Promise<void> {
    return dispatchEvent(getButton(name), 'press');
}

/** Delivers both presses before React renders again. */
export function doublePressButton(name: string | RegExp): Promise<void> {
    const button = getButton(name);
    return runInteraction(() => {
        fireEvent.press(button);
        fireEvent.press(button);
    });
}

export function pressRadio(name: string): Promise<void> {
    return dispatchEvent(screen.getByRole('radio', { name }), 'press');
}

export function openTab(name: 'Inbox' | 'Done' | 'Settings'): Promise<void> {
    return dispatchEvent(screen.getByRole('tab', { name }), 'press');
}

export function pressRow(title: string): Promise<void> {
    return dispatchEvent(getRow(title), 'press');
}

export function longPressRow(title: string): Promise<void> {
    return dispatchEvent(getRow(title), 'longPress');
}

export function enterText(label: string, text: string): Promise<void> {
    return dispatchEvent(screen.getByLabelText(label), 'changeText', text);
}

export function enterDateTime(isoTime: string): Promise<void> {
    return dispatchEvent(screen.getByTestId('date-time-input'), 'change', Date.parse(isoTime));
}

export async function chooseCustomTime(isoTime: string): Promise<void> {
    await pressButton('Custom');
    await enterDateTime(isoTime);
    await pressButton('Confirm');
}

function findGestureDetector(element: ScreenElement | null): ScreenElement {
    if (!element) throw new Error('element has no GestureDetector ancestor');
    return element.type === GestureDetector ? element : findGestureDetector(element.parent);
}

/** Drags a row through each horizontal offset in `offsets`, in points, and ends the gesture at the last. */
export function dragRow(title: string, offsets: number[], outcome: 'end' | 'cancel' = 'end'): Promise<void> {
    const controller = createGestureController(findGestureDetector(getRow(title)).props.gesture);
    return runInteraction(() => {
        controller.begin();
        controller.activate();
        for (const translationX of offsets) controller.update({ translationX });
        controller[outcome]({ translationX: offsets.at(-1) });
    });
}

export function swipeRow(title: string, direction: 'left' | 'right'): Promise<void> {
    return dragRow(title, [direction === 'right' ? FULL_SWIPE_DISTANCE : -FULL_SWIPE_DISTANCE]);
}
