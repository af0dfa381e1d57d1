export interface Clipboard {
    /** Copies `text` as local and sensitive. Native code clears it after `timeoutMs`, unless it has been replaced. */
    copyText(text: string, timeoutMs: number): Promise<void>;
}
