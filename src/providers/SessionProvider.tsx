import { QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, Suspense, useEffect, useState } from 'react';

import { type OpenSession, openSession } from './openSession';
import { LoadingView } from '../components/atoms/LoadingView';
import { RecoveryContainer } from '../containers/recovery/RecoveryContainer';
import { useServices } from '../services/useServices';
import { eraseStorage } from '../storage/eraseStorage';
import { SessionContext } from '../store/session';

type SessionState = { status: 'opening' } | { status: 'failed'; error: unknown } | ({ status: 'open' } & OpenSession);

export function SessionProvider({ children }: PropsWithChildren) {
    const services = useServices();
    const [state, setState] = useState<SessionState>({ status: 'opening' });

    useEffect(() => {
        if (state.status !== 'opening') return;

        openSession(services).then(
            (session) => setState({ status: 'open', ...session }),
            (error) => setState({ status: 'failed', error })
        );
    }, [services, state]);

    async function eraseAndRestart() {
        if (state.status === 'open') await state.context.database.close();
        await eraseStorage(services);
        setState({ status: 'opening' });
    }

    if (state.status === 'opening') return <LoadingView />;

    if (state.status === 'failed') {
        return <RecoveryContainer onRetry={() => setState({ status: 'opening' })} onErase={eraseAndRestart} />;
    }

    return (
        <SessionContext value={{ context: state.context, eraseAndRestart }}>
            <QueryClientProvider client={state.queryClient}>
                <Suspense fallback={<LoadingView />}>{children}</Suspense>
            </QueryClientProvider>
        </SessionContext>
    );
}
