import { DocumentDetailContainer } from '../containers/detail/DocumentDetailContainer';
import type { StackScreenProps } from '../types/navigation';

export function DocumentDetailScreen({ navigation, route }: StackScreenProps<'DocumentDetail'>) {
    const { documentId } = route.params;

    return (
        <DocumentDetailContainer
            key={documentId}
            documentId={documentId}
            onBack={navigation.goBack}
            onEdit={() => navigation.navigate('DocumentEditor', { mode: 'edit', documentId })}
            onMarkRenewed={() => navigation.navigate('DocumentEditor', { mode: 'renew', documentId })}
            onExportPdf={() => navigation.navigate('ExportPdf', { documentId })}
            onOpenShareLog={() => navigation.navigate('ShareLog', { documentId })}
            onOpenPage={(pageIndex) => navigation.navigate('PageViewer', { documentId, pageIndex })}
            onOpenDocument={(otherDocumentId) => navigation.push('DocumentDetail', { documentId: otherDocumentId })}
            onCheckTrip={() => navigation.navigate('TripCheck')}
            onUpgrade={() => navigation.navigate('Upgrade', { reason: 'readOnly' })}
        />
    );
}
