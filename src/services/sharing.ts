export type ShareResult = { isCompleted: true; destination: string | null } | { isCompleted: false };

export interface Sharing {
    /**
     * Opens the share sheet for a temporary file. `destination` is a display name, or null if the system reports none.
     * On Android the receiver reads the file after this resolves. On iOS the promise may never settle if the user
     * cancels inside the receiving app.
     */
    shareFile(uri: string, mimeType: string): Promise<ShareResult>;
}
