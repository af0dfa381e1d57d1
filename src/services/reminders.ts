export type ReminderPermission = 'granted' | 'denied' | 'undetermined';

export interface Reminders {
    /** Returns the `systemNotificationId`. A null `docId` opens the app without a document. `fireAt` must be in the future. */
    schedule(docId: string | null, fireAt: Date, text: string): Promise<string>;
    cancel(id: string): Promise<void>;
    /** Also removes delivered notifications. */
    cancelAll(): Promise<void>;
    /** Returns the `systemNotificationId` of each pending notification. */
    listScheduled(): Promise<string[]>;
    /** `denied` is a real refusal; a permission that was never requested is `undetermined`. */
    permission(): Promise<ReminderPermission>;
    requestPermission(): Promise<ReminderPermission>;
    /** Also reports, once, the tap that launched the app. Returns a function that removes the listener. */
    onTap(listener: (docId: string) => void): () => void;
    /** True if Android may hibernate the app after months without use, which drops its alarms. */
    isHibernationEnabled(): Promise<boolean>;
    openHibernationSettings(): Promise<void>;
}
