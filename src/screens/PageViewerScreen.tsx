import { PageViewerContainer } from '../containers/detail/PageViewerContainer';
import type { StackScreenProps } from '../types/navigation';

export function PageViewerScreen({ navigation, route: { params } }: StackScreenProps<'PageViewer'>) {
    return (
        <PageViewerContainer
            documentId={params.documentId}
            initialPageIndex={params.pageIndex}
            onClose={navigation.goBack}
        />
    );
}
