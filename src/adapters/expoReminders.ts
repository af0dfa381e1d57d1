import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { getReminderSettingsModule } from '../../modules/reminder-settings';
import type { ReminderPermission, Reminders } from '../services/reminders';

const CHANNEL_ID = 'expiry-reminders';

/** Android only. Creates the channel if it is absent and keeps the user's changes to an existing one. */
function createChannel(): Promise<Notifications.NotificationChannel | null> {
    return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: 'Expiry reminders',
        importance: Notifications.AndroidImportance.HIGH,
    });
}

function createTrigger(fireAt: Date): Notifications.SchedulableNotificationTriggerInput {
    if (Platform.OS === 'android') {
        return { type: Notifications.SchedulableTriggerInputTypes.DATE, date: fireAt, channelId: CHANNEL_ID };
    }

    // iOS turns a DATE trigger into a fixed interval. Date components without `timezone` denote local time.
    return {
        type: Notifications.SchedulableTriggerInputTypes.CALENDAR,
        year: fireAt.getFullYear(),
        month: fireAt.getMonth() + 1,
        day: fireAt.getDate(),
        hour: fireAt.getHours(),
        minute: fireAt.getMinutes(),
        second: fireAt.getSeconds(),
    };
}

async function getPermission(): Promise<ReminderPermission> {
    const { status, canAskAgain } = await Notifications.getPermissionsAsync();

    if (Platform.OS === 'ios') return status;

    if (status === 'granted') {
        const channel = await createChannel();

        return channel?.importance === Notifications.AndroidImportance.NONE ? 'denied' : 'granted';
    }

    // Android 13+ reports `denied` with `canAskAgain` both before the first prompt and after the first refusal.
    const isRefused = !canAskAgain || (await getReminderSettingsModule().shouldShowPermissionRationale());

    return isRefused ? 'denied' : 'undetermined';
}

function addTapListener(listener: (docId: string) => void): () => void {
    function reportResponse(response: Notifications.NotificationResponse | null) {
        if (!response) return;

        // The library retains the last response, which would reach the next listener again.
        Notifications.clearLastNotificationResponse();

        const docId = response.notification.request.content.data?.docId;

        if (typeof docId === 'string') listener(docId);
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(reportResponse);

    reportResponse(Notifications.getLastNotificationResponse());

    return () => subscription.remove();
}

export function createExpoReminders(): Reminders {
    // Without a handler, a reminder that fires while the app is in the foreground is discarded.
    Notifications.setNotificationHandler({
        handleNotification: async () => ({
            shouldShowBanner: true,
            shouldShowList: true,
            shouldPlaySound: true,
            shouldSetBadge: false,
        }),
    });

    return {
        async schedule(docId, fireAt, text) {
            if (Platform.OS === 'android') await createChannel();

            return Notifications.scheduleNotificationAsync({
                content: { body: text, sound: true, data: docId === null ? {} : { docId } },
                trigger: createTrigger(fireAt),
            });
        },

        cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

        async cancelAll() {
            await Notifications.cancelAllScheduledNotificationsAsync();
            await Notifications.dismissAllNotificationsAsync();
        },

        async listScheduled() {
            const requests = await Notifications.getAllScheduledNotificationsAsync();

            return requests.map(({ identifier }) => identifier);
        },

        permission: getPermission,

        async requestPermission() {
            if (Platform.OS === 'android') await createChannel();

            await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });

            return getPermission();
        },

        onTap: addTapListener,

        isHibernationEnabled: async () =>
            Platform.OS === 'android' && getReminderSettingsModule().isHibernationEnabled(),

        async openHibernationSettings() {
            if (Platform.OS === 'android') await getReminderSettingsModule().openHibernationSettings();
        },
    };
}
