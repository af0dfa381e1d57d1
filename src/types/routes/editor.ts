export type EditorRoutes = {
    DocumentEditor:
        | { mode: 'add'; personId?: string }
        | { mode: 'scan' | 'resume' }
        | { mode: 'edit' | 'renew'; documentId: string };
};
