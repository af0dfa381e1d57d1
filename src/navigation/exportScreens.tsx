import { Stack } from './stack';
import { ExportPdfScreen } from '../screens/ExportPdfScreen';
import { ShareLogScreen } from '../screens/ShareLogScreen';

export const exportScreens = (
    <Stack.Group>
        <Stack.Screen name="ExportPdf" component={ExportPdfScreen} />
        <Stack.Screen name="ShareLog" component={ShareLogScreen} />
    </Stack.Group>
);
