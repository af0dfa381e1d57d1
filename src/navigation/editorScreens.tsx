import { DocumentEditorScreen } from '../screens/DocumentEditorScreen';
import { FLOW_OPTIONS, Stack } from './stack';

export const editorScreens = (
    <Stack.Group screenOptions={FLOW_OPTIONS}>
        <Stack.Screen name="DocumentEditor" component={DocumentEditorScreen} />
    </Stack.Group>
);
