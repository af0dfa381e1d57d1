export function useEntitlementLifecycle(): void {}
