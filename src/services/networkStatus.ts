export interface NetworkStatus {
    isOnline(): Promise<boolean>;
    /** Returns a function that removes the listener. */
    onOnlineChange(listener: (isOnline: boolean) => void): () => void;
}
