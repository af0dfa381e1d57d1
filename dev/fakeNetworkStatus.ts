import type { NetworkStatus } from '../src/services/networkStatus';

export interface FakeNetworkStatus extends NetworkStatus {
    isConnected: boolean;
    setOnline(isOnline: boolean): void;
}

export function createFakeNetworkStatus(): FakeNetworkStatus {
    const listeners = new Set<(isOnline: boolean) => void>();
    const fake: FakeNetworkStatus = {
        isConnected: true,
        setOnline(isOnline) {
            fake.isConnected = isOnline;
            for (const listener of listeners) listener(isOnline);
        },
        isOnline: async () => fake.isConnected,
        onOnlineChange(listener) {
            listeners.add(listener);

            return () => void listeners.delete(listener);
        },
    };

    return fake;
}
