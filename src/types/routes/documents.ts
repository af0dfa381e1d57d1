export type DocumentRoutes = {
    DocumentDetail: { documentId: string };
    TripCheck: undefined;
};
