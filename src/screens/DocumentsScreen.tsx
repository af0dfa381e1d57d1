import { DocumentsContainer } from '../containers/documents/DocumentsContainer';
import type { TabScreenProps } from '../types/navigation';

export function DocumentsScreen({ navigation }: TabScreenProps<'Documents'>) {
    return (
        <DocumentsContainer
            onOpenDocument={(documentId) => navigation.navigate('DocumentDetail', { documentId })}
            onAddDocument={() => navigation.navigate('DocumentEditor', { mode: 'add' })}
        />
    );
}
