export function useSyncLifecycle(): void {}
