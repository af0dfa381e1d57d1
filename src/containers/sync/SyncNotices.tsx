export function SyncNotices(_props: { onOpenSync(): void; onOpenDocument(documentId: string): void }) {
    return null;
}
