import { SyncScreen } from '../screens/SyncScreen';
import { Stack } from './stack';

export const syncScreens = (
    <Stack.Group>
        <Stack.Screen name="Sync" component={SyncScreen} />
    </Stack.Group>
);
