import { BackupScreen } from '../screens/BackupScreen';
import { RestoreScreen } from '../screens/RestoreScreen';
import { Stack } from './stack';

export const backupScreens = (
    <Stack.Group>
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="Restore" component={RestoreScreen} />
    </Stack.Group>
);
