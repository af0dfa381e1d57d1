import { Stack } from './stack';
import { DocumentEditorScreen } from '../screens/DocumentEditorScreen';

export const editorScreens = (
    <Stack.Group>
        <Stack.Screen name="DocumentEditor" component={DocumentEditorScreen} />
    </Stack.Group>
);
