import { FLOW_OPTIONS, Stack } from './stack';
import { DocumentEditorScreen } from '../screens/DocumentEditorScreen';

export const editorScreens = (
    <Stack.Group screenOptions={FLOW_OPTIONS}>
        <Stack.Screen name="DocumentEditor" component={DocumentEditorScreen} />
    </Stack.Group>
);
