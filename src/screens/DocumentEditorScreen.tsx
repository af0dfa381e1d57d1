import { EditorContainer } from '../containers/editor/EditorContainer';
import type { StackScreenProps } from '../types/navigation';

export function DocumentEditorScreen({ navigation, route: { params } }: StackScreenProps<'DocumentEditor'>) {
    return (
        <EditorContainer
            request={params.mode === 'resume' ? null : params}
            onClose={navigation.goBack}
            // `popTo` reuses the detail screen that opened the editor, and otherwise replaces the editor.
            onSaved={(documentId) => navigation.popTo('DocumentDetail', { documentId })}
            onAddPerson={() => navigation.navigate('PersonForm', {})}
            onUpgrade={(reason) => navigation.navigate('Upgrade', { reason })}
        />
    );
}
