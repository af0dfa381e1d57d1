import type { Trip } from '../../domain/trip/trip';

export type DocumentRoutes = {
    DocumentDetail: { documentId: string };
    PageViewer: { documentId: string; pageIndex: number };
    TripCheck: { destination: string } | undefined;
    TripDestination: undefined;
    TripResult: Trip;
};
