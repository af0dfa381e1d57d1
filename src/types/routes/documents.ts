export type DocumentRoutes = {
    DocumentDetail: { documentId: string };
    PageViewer: { documentId: string; pageIndex: number };
    TripCheck: undefined;
};
