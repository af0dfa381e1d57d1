export type BackupErrorCode = 'notBackup' | 'newerVersion' | 'damaged';

/** Why a file cannot be restored. */
export class BackupError extends Error {
    readonly code: BackupErrorCode;

    constructor(code: BackupErrorCode, message: string, options?: ErrorOptions) {
        super(message, options);
        this.code = code;
    }
}
