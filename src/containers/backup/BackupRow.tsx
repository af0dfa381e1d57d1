export function BackupRow(_props: { onOpen(): void }) {
    return null;
}
