import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { RootNavigator } from './navigation/RootNavigator';
import { AppLifecycle } from './providers/AppLifecycle';
import { ErrorBoundary } from './providers/ErrorBoundary';
import { LockGate } from './providers/LockGate';
import { OverlayHost } from './providers/OverlayHost';
import { SessionProvider } from './providers/SessionProvider';
import { ThemeProvider } from './providers/ThemeProvider';
import type { Services } from './services/services';
import { ServicesContext } from './services/useServices';

export function App({ services }: { services: Services }) {
    return (
        <ServicesContext value={services}>
            <GestureHandlerRootView>
                <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                    <KeyboardProvider>
                        <ThemeProvider>
                            <ErrorBoundary>
                                <SessionProvider>
                                    <AppLifecycle />
                                    <LockGate>
                                        <OverlayHost>
                                            <RootNavigator />
                                        </OverlayHost>
                                    </LockGate>
                                </SessionProvider>
                            </ErrorBoundary>
                        </ThemeProvider>
                    </KeyboardProvider>
                </SafeAreaProvider>
            </GestureHandlerRootView>
        </ServicesContext>
    );
}
