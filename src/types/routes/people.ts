export type PeopleRoutes = {
    /** Without `personId`, adds a person. */
    PersonForm: { personId?: string };
    Upgrade: { reason?: 'addPerson' | 'readOnly' | 'sync' };
};
