export function SyncRow(_props: { onOpen(): void; onUpgrade(): void }) {
    return null;
}
