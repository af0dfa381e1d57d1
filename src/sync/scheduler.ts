import { Mutex } from 'async-mutex';

import type { OperationContext } from '../operations/context';
import { listPendingRecords } from '../storage/repositories/syncedVersionRepository';
import type { SyncListeners } from './engine/syncRun';
import { runSync, type SyncOptions } from './runSync';
import { readSyncState } from './syncState';

const FIRST_RETRY_DELAY_MS = 5_000;
const MAX_RETRY_DELAY_MS = 15 * 60_000;

interface SchedulerListeners extends SyncListeners {
    onRunStart(): void;
    onRunEnd(): Promise<void>;
}

/** Keeps runs from overlapping, and retries a failed run with exponential backoff. */
export interface SyncScheduler {
    /** Runs as soon as the current run ends. Requests that arrive before then share one run. */
    requestRun(options?: Pick<SyncOptions, 'shouldDeleteRejected'>): Promise<void>;
    /** Runs only if there is something to upload and no retry is scheduled. */
    notifyWrite(): Promise<void>;
    /** Aborts the current run, performs `task` while no run is active, then requests a run. */
    interruptWith<Result>(task: () => Promise<Result>): Promise<Result>;
    /** Aborts the current run and prevents further ones. */
    stop(): void;
}

export function createSyncScheduler(context: OperationContext, listeners: SchedulerListeners): SyncScheduler {
    const mutex = new Mutex();
    let abortController = new AbortController();
    let queuedRun: Promise<void> | null = null;
    let retryTimer: ReturnType<typeof setTimeout> | null = null;
    let retryDelayMs = FIRST_RETRY_DELAY_MS;
    let isStopped = false;

    function cancelRetry(): void {
        if (retryTimer) clearTimeout(retryTimer);
        retryTimer = null;
    }

    function scheduleRetry(): void {
        retryTimer = setTimeout(requestRun, retryDelayMs);
        retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
    }

    async function performRun(options: SyncOptions): Promise<void> {
        cancelRetry();
        if (isStopped || !(await readSyncState(context)).enabled) return;
        listeners.onRunStart();

        try {
            const { onProgress, onMerge } = listeners;
            const { shouldRetry } = await runSync(context, { ...options, onProgress, onMerge });

            if (shouldRetry && !isStopped) scheduleRetry();
            else retryDelayMs = FIRST_RETRY_DELAY_MS;
        } finally {
            if (!isStopped) await listeners.onRunEnd();
        }
    }

    /** A run stores its own failures, so this receives only those of the database, which may be closing for an erase. */
    function handleFailure(): void {
        if (!isStopped && !retryTimer) scheduleRetry();
    }

    function requestRun(options: Pick<SyncOptions, 'shouldDeleteRejected'> = {}): Promise<void> {
        const { signal } = abortController;

        queuedRun ??= mutex
            .runExclusive(() => {
                queuedRun = null;

                return performRun({ ...options, signal });
            })
            .catch(handleFailure);

        return queuedRun;
    }

    async function requestRunIfPending(): Promise<void> {
        if (retryTimer || !(await readSyncState(context)).enabled) return;
        if ((await context.database.read(listPendingRecords)).length > 0) await requestRun();
    }

    return {
        requestRun,
        notifyWrite: () => requestRunIfPending().catch(handleFailure),
        async interruptWith(task) {
            abortController.abort();
            abortController = new AbortController();

            try {
                return await mutex.runExclusive(task);
            } finally {
                void requestRun();
            }
        },
        stop() {
            isStopped = true;
            abortController.abort();
            cancelRetry();
        },
    };
}
