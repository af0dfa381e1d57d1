import type { Clock } from '../src/services/clock';
import type { ReminderPermission, Reminders } from '../src/services/reminders';

const IOS_PENDING_LIMIT = 64;

interface FakeNotification {
    id: string;
    docId: string | null;
    fireAt: Date;
    text: string;
}

export interface FakeReminders extends Reminders {
    currentPermission: ReminderPermission;
    /** The user's answer to the permission prompt. */
    promptAnswer: ReminderPermission;
    isHibernating: boolean;
    /** The notifications that `clock` has not reached, soonest first. */
    listPending(): FakeNotification[];
    tapNotification(docId: string): void;
}

export function createFakeReminders(clock: Clock): FakeReminders {
    const notifications = new Map<string, FakeNotification>();
    let scheduleCount = 0;
    let tapListener: ((docId: string) => void) | null = null;
    let launchTapDocId: string | null = null;

    const fake: FakeReminders = {
        currentPermission: 'undetermined',
        promptAnswer: 'granted',
        isHibernating: false,
        listPending: () =>
            [...notifications.values()]
                .filter(({ fireAt }) => fireAt > clock.getNow())
                .sort((left, right) => left.fireAt.getTime() - right.fireAt.getTime()),
        tapNotification(docId) {
            if (tapListener) tapListener(docId);
            else launchTapDocId = docId;
        },
        async schedule(docId, fireAt, text) {
            if (fireAt <= clock.getNow()) throw new RangeError(`fireAt ${fireAt.toISOString()} is not in the future`);
            if (fake.listPending().length >= IOS_PENDING_LIMIT)
                throw new RangeError(`Pending count exceeds ${IOS_PENDING_LIMIT}`);

            const id = `notification-${++scheduleCount}`;

            notifications.set(id, { id, docId, fireAt, text });

            return id;
        },
        cancel: async (id) => void notifications.delete(id),
        cancelAll: async () => notifications.clear(),
        listScheduled: async () => fake.listPending().map(({ id }) => id),
        permission: async () => fake.currentPermission,
        async requestPermission() {
            if (fake.currentPermission === 'undetermined') fake.currentPermission = fake.promptAnswer;

            return fake.currentPermission;
        },
        onTap(listener) {
            tapListener = listener;
            if (launchTapDocId) listener(launchTapDocId);
            launchTapDocId = null;

            return () => void (tapListener = null);
        },
        isHibernationEnabled: async () => fake.isHibernating,
        openHibernationSettings: async () => void (fake.isHibernating = false),
    };

    return fake;
}
