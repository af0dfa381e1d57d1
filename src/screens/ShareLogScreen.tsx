import { ShareLogContainer } from '../containers/export/ShareLogContainer';
import type { StackScreenProps } from '../types/navigation';

export function ShareLogScreen({ navigation, route }: StackScreenProps<'ShareLog'>) {
    return (
        <ShareLogContainer
            documentId={route.params.documentId}
            onExport={(documentId) => navigation.navigate('ExportPdf', { documentId })}
            onBack={navigation.goBack}
        />
    );
}
