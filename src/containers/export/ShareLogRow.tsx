export function ShareLogRow(_props: { onOpen(): void }) {
    return null;
}
