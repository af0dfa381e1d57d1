import { ExportPdfContainer } from '../containers/export/ExportPdfContainer';
import type { StackScreenProps } from '../types/navigation';

export function ExportPdfScreen({ navigation, route }: StackScreenProps<'ExportPdf'>) {
    return <ExportPdfContainer documentId={route.params.documentId} onClose={navigation.goBack} />;
}
