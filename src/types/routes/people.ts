export type UpgradeReason = 'addPerson' | 'readOnly' | 'sync';

export type PeopleRoutes = {
    PersonDetail: { personId: string };
    /** Without `personId`, adds a person; at the free-tier limit it opens `Upgrade` first. */
    PersonForm: { personId?: string };
    Upgrade: { reason?: UpgradeReason };
};
