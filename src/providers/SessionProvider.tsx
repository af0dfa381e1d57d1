import { QueryClientProvider } from '@tanstack/react-query';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { type PropsWithChildren, Suspense, useEffect, useState } from 'react';

import { LoadingView } from '../components/atoms/LoadingView';
import { RecoveryContainer } from '../containers/recovery/RecoveryContainer';
import { useServices } from '../services/useServices';
import { writeEraseMarker } from '../storage/eraseStorage';
import { readSetting } from '../storage/repositories/settingRepository';
import { entitlementSetting } from '../storage/settings/entitlementSetting';
import { SessionContext, useRestoreRequestStore } from '../store/session';
import { closeSession, type OpenSession, openSession } from './openSession';

type SessionState =
    { status: 'opening' | 'erasing' } | { status: 'failed'; error: unknown } | ({ status: 'open' } & OpenSession);

// At module scope, because the splash screen would otherwise hide with the first native view.
void preventAutoHideAsync();

/** Renders `children` while storage is open, and the recovery screen if it cannot be opened. */
export function SessionProvider({ children }: PropsWithChildren) {
    const services = useServices();
    const [state, setState] = useState<SessionState>({ status: 'opening' });
    // Each new object opens a session.
    const [attempt, setAttempt] = useState({ isRestoreRequested: false });

    useEffect(() => {
        const opening = openSession(services);

        opening.then(
            (session) => {
                useRestoreRequestStore.setState(attempt);
                setState({ status: 'open', ...session });
            },
            (error) => setState({ status: 'failed', error })
        );

        return () =>
            void opening.then(
                ({ context }) => closeSession(context),
                () => undefined
            );
    }, [services, attempt]);

    useEffect(() => {
        if (state.status !== 'opening') hideSplashScreen();
    }, [state.status]);

    function retryOpening() {
        setState({ status: 'opening' });
        setAttempt({ ...attempt });
    }

    async function eraseAndRestart({ isRestoreRequested = false } = {}) {
        const context = state.status === 'open' ? state.context : null;
        const entitlement = await context?.database.read((manager) => readSetting(manager, entitlementSetting));

        await writeEraseMarker(services.fileStore, entitlement ?? entitlementSetting.defaultValue);
        setState({ status: 'erasing' });
        if (context) await closeSession(context);
        setAttempt({ isRestoreRequested });
    }

    if (state.status === 'failed') {
        return <RecoveryContainer error={state.error} onRetry={retryOpening} onErase={eraseAndRestart} />;
    }

    if (state.status !== 'open') {
        return <LoadingView message={state.status === 'erasing' ? 'Deleting your data…' : undefined} />;
    }

    return (
        <SessionContext value={{ context: state.context, eraseAndRestart }}>
            <QueryClientProvider client={state.queryClient}>
                <Suspense fallback={<LoadingView />}>{children}</Suspense>
            </QueryClientProvider>
        </SessionContext>
    );
}
