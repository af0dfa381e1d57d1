export function ProBanner(_props: { onUpgrade(): void }) {
    return null;
}
