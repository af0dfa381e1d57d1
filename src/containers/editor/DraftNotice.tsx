export function DraftNotice(_props: { onResume(): void }) {
    return null;
}
