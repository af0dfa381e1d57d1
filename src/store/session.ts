import { createContext, use } from 'react';

import type { OperationContext } from '../operations/context';

/** Exists while storage is open. */
export interface Session {
    context: OperationContext;
    /** Closes storage, erases everything on the device and starts a new session. */
    eraseAndRestart(): Promise<void>;
}

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
    const session = use(SessionContext);

    if (!session) throw new Error('useSession was called outside SessionContext');

    return session;
}

export function useOperationContext(): OperationContext {
    return useSession().context;
}
