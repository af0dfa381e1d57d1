import { type ReactNode, Suspense } from 'react';

import { LoadingView } from '../components/atoms/LoadingView';

/** Gives each screen its own loading state, so a suspended screen does not hide the navigator. */
export function renderScreenLayout({ children }: { children: ReactNode }) {
    return <Suspense fallback={<LoadingView />}>{children}</Suspense>;
}
