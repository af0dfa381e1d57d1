export function LockOfferNotice() {
    return null;
}
