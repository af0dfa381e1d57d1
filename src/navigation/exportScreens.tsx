import { ExportPdfScreen } from '../screens/ExportPdfScreen';
import { ShareLogScreen } from '../screens/ShareLogScreen';
import { Stack } from './stack';

export const exportScreens = (
    <Stack.Group>
        {/* Limits the iOS back swipe to the edge, where it does not compete with dragging a box. */}
        <Stack.Screen name="ExportPdf" component={ExportPdfScreen} options={{ fullScreenGestureEnabled: false }} />
        <Stack.Screen name="ShareLog" component={ShareLogScreen} />
    </Stack.Group>
);
