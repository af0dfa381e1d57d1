import { Stack } from './stack';
import { BackupScreen } from '../screens/BackupScreen';
import { RestoreScreen } from '../screens/RestoreScreen';

export const backupScreens = (
    <Stack.Group>
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="Restore" component={RestoreScreen} />
    </Stack.Group>
);
