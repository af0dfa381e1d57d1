export function useDraftLifecycle(): void {}
