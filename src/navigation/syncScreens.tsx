import { Stack } from './stack';
import { SyncScreen } from '../screens/SyncScreen';

export const syncScreens = (
    <Stack.Group>
        <Stack.Screen name="Sync" component={SyncScreen} />
    </Stack.Group>
);
