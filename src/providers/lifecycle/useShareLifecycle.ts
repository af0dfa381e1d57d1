export function useShareLifecycle(): void {}
