import { create, type StateCreator } from 'zustand';

const resetFunctions: (() => void)[] = [];

/** Creates a zustand store that returns to its initial state whenever storage opens: at launch and after an erase. */
export function createSessionStore<State>(initializer: StateCreator<State>) {
    const store = create<State>(initializer);

    resetFunctions.push(() => store.setState(store.getInitialState(), true));

    return store;
}

export function resetSessionStores(): void {
    for (const resetStore of resetFunctions) resetStore();
}
