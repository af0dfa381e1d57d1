export function BackupNotice(_props: { onOpenBackup(): void }) {
    return null;
}
