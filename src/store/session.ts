import { createContext, use } from 'react';

import type { OperationContext } from '../operations/context';
import { createSessionStore } from './sessionStore';

/** Exists while storage is open. */
export interface Session {
    context: OperationContext;
    /** Erases everything on the device but the entitlement, and starts a new session. If it rejects, nothing is erased. */
    eraseAndRestart(): Promise<void>;
}

/** Set when the recovery screen asks for a restore, until the navigator is mounted and opens it. */
export const useRestoreRequestStore = createSessionStore(() => ({ isRestoreRequested: false }));

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
    const session = use(SessionContext);

    if (!session) throw new Error('useSession was called outside SessionContext');

    return session;
}

export function useOperationContext(): OperationContext {
    return useSession().context;
}
