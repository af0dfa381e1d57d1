export type EditorRoutes = {
    DocumentEditor:
        | { mode: 'add'; personId?: string }
        | { mode: 'scan' }
        | { mode: 'resume' }
        | { mode: 'edit' | 'renew'; documentId: string };
};
