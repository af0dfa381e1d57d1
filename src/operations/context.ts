import type { Services } from '../services/services';
import type { Storage } from '../storage/openStorage';

export interface OperationContext extends Storage {
    services: Services;
    /** Receives the failure of a step that runs after a commit, which must not make the write appear to have failed. */
    reportError(error: unknown): void;
}
