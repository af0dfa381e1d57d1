import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

const backListeners = new Set<() => boolean | null | undefined>();

BackHandler.addEventListener = (_type, listener) => {
    backListeners.add(listener);

    return { remove: () => backListeners.delete(listener) };
};

/** Calls the listeners from the newest until one handles the press, as Android does. */
export function pressSystemBack() {
    return act(async () => void [...backListeners].reverse().some((listener) => listener()));
}
