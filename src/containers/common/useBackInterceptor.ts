import { usePreventRemove } from '@react-navigation/native';

/**
 * Makes the Android back button and the iOS back swipe call `onBack` instead of leaving the screen. Every active
 * interceptor is called, so it belongs in the innermost step.
 */
export function useBackInterceptor(onBack: () => void, isActive = true): void {
    usePreventRemove(isActive, () => onBack());
}
