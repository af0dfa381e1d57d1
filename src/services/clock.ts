export interface Clock {
    getNow(): Date;
    /** Never decreases, but may pause while the device sleeps. */
    getMonotonicMs(): number;
}
