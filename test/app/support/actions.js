import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { AppState, BackHandler, DeviceEventEmitter, Platform } from 'react-native';
import { CREDENTIALS } from '../../standIn/household';

const user = userEvent.setup({ advanceTimers: (durationMs) => jest.advanceTimersByTime(durationMs) });

export function findButton(name, state) {
    return screen.findByRole('button', { name, ...state });
}

export function findSwitch(name, state) {
    return screen.findByRole('switch', { name, ...state });
}

export function findHeading(name) {
    return screen.findByRole('heading', { name });
}

export async function pressButton(name) {
    await user.press(await findButton(name, { disabled: false }));
}

export async function pressSwitch(name) {
    await user.press(await findSwitch(name, { disabled: false }));
}

export async function fillField(label, text) {
    await user.paste(await screen.findByLabelText(label), text);
}

/** Sends the event of the platform's native picker: a wheel on iOS, a spinner on Android. */
export function selectPickerOption(label, optionLabel) {
    const picker = screen.getByLabelText(label);
    const index = picker.props.items.findIndex((item) => item.label === optionLabel);
    const [eventName, nativeEvent] = Platform.select({
        ios: ['change', { newIndex: index, newValue: picker.props.items[index].value }],
        android: ['select', { position: index }],
    });
    fireEvent(picker, eventName, { nativeEvent });
}

export async function enterPin(pin) {
    for (const keyName of [...pin, 'Enter']) {
        await pressButton(keyName);
    }
}

export async function signIn() {
    await fillField('E-mail', CREDENTIALS.email);
    await fillField('Password', CREDENTIALS.password);
    await pressButton('Sign in');
}

export async function advanceClock(durationMs) {
    await act(async () => jest.advanceTimersByTime(durationMs));
}

/** Calls each listener that was passed to the mock `addListener` and has not been removed. */
export function emitNativeEvent(addListener, payload) {
    const { calls, results } = addListener.mock;
    const activeCalls = calls.filter((_call, index) => results[index].value.remove.mock.calls.length === 0);
    act(() => activeCalls.forEach((call) => call.at(-1)(payload)));
}

export function setAppState(appState) {
    emitNativeEvent(AppState.addEventListener, appState);
}

/** Presses Android's back button, and returns whether the press went unhandled and so left the app. */
export function pressHardwareBack() {
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockClear();
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    return { hasLeftApp: exitApp.mock.calls.length > 0 };
}

/** Jest computes no layout, so a chart draws only after its container under `element` is given a size. */
export function reportLayout(element) {
    const nativeEvent = { layout: { x: 0, y: 0, width: 360, height: 240 } };
    element
        .findAll(({ type, props }) => type === 'View' && props.onLayout !== undefined)
        .forEach((view) => fireEvent(view, 'layout', { nativeEvent, persist: () => {} }));
}
