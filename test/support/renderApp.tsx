import { act, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { App } from '../../src/App';
import { createTestServices } from './testServices';

const appStateListeners = new Set<(state: string) => void>();

/** Launches the app. Calling it again with the same `services`, after `screen.unmountAsync()`, is a relaunch. */
export async function renderApp(services = createTestServices()) {
    AppState.currentState = 'active';

    AppState.addEventListener = (type, listener) => {
        if (type === 'change') appStateListeners.add(listener);

        return { remove: () => appStateListeners.delete(listener) };
    };

    await renderAsync(<App services={services} />);

    return services;
}

export async function setAppState(state: 'active' | 'inactive' | 'background') {
    AppState.currentState = state;
    await act(async () => [...appStateListeners].forEach((listener) => listener(state)));
}

export async function simulateAbsence({ clock }, durationMs: number) {
    await setAppState('background');
    clock.advanceTime(durationMs);
    await setAppState('active');
}

/** Presses the last enabled match, which is the one in an open dialog or sheet. */
export async function pressControl(role: string, name: string | RegExp) {
    await fireEventAsync.press((await screen.findAllByRole(role, { name, disabled: false })).at(-1));
}

export const pressButton = (name: string | RegExp) => pressControl('button', name);
export const openTab = (name: string) => pressControl('tab', name);

export async function fillField(label: string, text: string) {
    await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}
