import { Stack } from './stack';
import { PersonFormScreen } from '../screens/PersonFormScreen';
import { UpgradeScreen } from '../screens/UpgradeScreen';

export const peopleScreens = (
    <Stack.Group>
        <Stack.Screen name="PersonForm" component={PersonFormScreen} />
        <Stack.Screen name="Upgrade" component={UpgradeScreen} />
    </Stack.Group>
);
