import { Platform } from 'react-native';

import { createExpoReminders } from '../../src/adapters/expoReminders';

const mockSettings = { shouldShowPermissionRationale: jest.fn(), isHibernationEnabled: async () => true };

jest.mock('../../modules/reminder-settings', () => ({ getReminderSettingsModule: () => mockSettings }));
jest.mock('expo-notifications', () => ({
    AndroidImportance: { NONE: 2, HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: 'date', CALENDAR: 'calendar' },
    addNotificationResponseReceivedListener: jest.fn(),
    cancelAllScheduledNotificationsAsync: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
    dismissAllNotificationsAsync: jest.fn(),
    getAllScheduledNotificationsAsync: jest.fn(),
    getLastNotificationResponse: jest.fn(),
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    scheduleNotificationAsync: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
}));

const library = jest.requireMock<Record<string, jest.Mock>>('expo-notifications');
const FIRE_AT = new Date(2031, 0, 9, 9);

function createReminders(platform: 'ios' | 'android') {
    jest.replaceProperty(Platform, 'OS', platform);

    return createExpoReminders();
}

function createResponse(data: object) {
    return { notification: { request: { content: { data } } } };
}

beforeEach(() => {
    jest.resetAllMocks();
    library.setNotificationChannelAsync.mockResolvedValue({ importance: 6 });
    library.addNotificationResponseReceivedListener.mockReturnValue({ remove: jest.fn() });
    library.clearLastNotificationResponse.mockImplementation(() => library.getLastNotificationResponse.mockReset());
});

describe('scheduling', () => {
    it('uses local date components without a time zone on iOS', async () => {
        library.scheduleNotificationAsync.mockResolvedValue('notification-1');

        expect(await createReminders('ios').schedule('document-1', FIRE_AT, 'Text')).toBe('notification-1');
        expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
            content: { body: 'Text', sound: true, data: { docId: 'document-1' } },
            trigger: { type: 'calendar', year: 2031, month: 1, day: 9, hour: 9, minute: 0, second: 0 },
        });
    });

    it('uses an instant and the reminder channel on Android', async () => {
        await createReminders('android').schedule(null, FIRE_AT, 'Text');

        expect(library.setNotificationChannelAsync).toHaveBeenCalledWith('expiry-reminders', expect.anything());
        expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
            content: { body: 'Text', sound: true, data: {} },
            trigger: { type: 'date', date: FIRE_AT, channelId: 'expiry-reminders' },
        });
    });

    it('lists the identifiers of the scheduled notifications', async () => {
        library.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: 'a' }, { identifier: 'b' }]);

        expect(await createReminders('ios').listScheduled()).toEqual(['a', 'b']);
    });

    it('also removes delivered notifications in cancelAll', async () => {
        await createReminders('ios').cancelAll();

        expect(library.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
        expect(library.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
    });

    it('shows a reminder that fires in the foreground', async () => {
        createReminders('ios');

        const [handler] = library.setNotificationHandler.mock.lastCall;

        expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
    });
});

describe('permission', () => {
    it.each(['granted', 'denied', 'undetermined'])('reports the iOS status %s unchanged', async (status) => {
        library.getPermissionsAsync.mockResolvedValue({ status, canAskAgain: status !== 'denied' });

        expect(await createReminders('ios').permission()).toBe(status);
    });

    it.each([
        { phase: 'before the first prompt', canAskAgain: true, hasRationale: false, expected: 'undetermined' },
        { phase: 'after the first refusal', canAskAgain: true, hasRationale: true, expected: 'denied' },
        { phase: 'after the final refusal', canAskAgain: false, hasRationale: false, expected: 'denied' },
    ])('is $expected on Android $phase', async ({ canAskAgain, hasRationale, expected }) => {
        library.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain });
        mockSettings.shouldShowPermissionRationale.mockResolvedValue(hasRationale);

        expect(await createReminders('android').permission()).toBe(expected);
    });

    it('is denied on Android when the user turned off the channel', async () => {
        library.getPermissionsAsync.mockResolvedValue({ status: 'granted', canAskAgain: true });
        library.setNotificationChannelAsync.mockResolvedValue({ importance: 2 });

        expect(await createReminders('android').permission()).toBe('denied');
    });

    it('creates the Android channel before the prompt', async () => {
        library.getPermissionsAsync.mockResolvedValue({ status: 'granted', canAskAgain: true });

        expect(await createReminders('android').requestPermission()).toBe('granted');
        expect(library.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
            library.requestPermissionsAsync.mock.invocationCallOrder[0]
        );
    });
});

describe('taps', () => {
    it('reports the tap that launched the app once', () => {
        const reminders = createReminders('ios');
        const listener = jest.fn();

        library.getLastNotificationResponse.mockReturnValue(createResponse({ docId: 'document-1' }));
        reminders.onTap(listener)();
        reminders.onTap(listener);

        expect(listener.mock.calls).toEqual([['document-1']]);
    });

    it('reports only the later taps that name a document', () => {
        const listener = jest.fn();

        createReminders('android').onTap(listener);

        const [emitResponse] = library.addNotificationResponseReceivedListener.mock.lastCall;

        emitResponse(createResponse({}));
        emitResponse(createResponse({ docId: 'document-2' }));

        expect(listener.mock.calls).toEqual([['document-2']]);
    });
});

it.each([
    ['android', true],
    ['ios', false],
] as const)('reports hibernation on %s as %s', async (platform, expected) => {
    expect(await createReminders(platform).isHibernationEnabled()).toBe(expected);
});
