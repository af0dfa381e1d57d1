import { PersonDetailScreen } from '../screens/PersonDetailScreen';
import { PersonFormScreen } from '../screens/PersonFormScreen';
import { UpgradeScreen } from '../screens/UpgradeScreen';
import { FLOW_OPTIONS, Stack } from './stack';

export const peopleScreens = (
    <Stack.Group>
        <Stack.Screen name="PersonDetail" component={PersonDetailScreen} />
        <Stack.Screen name="PersonForm" component={PersonFormScreen} options={FLOW_OPTIONS} />
        <Stack.Screen name="Upgrade" component={UpgradeScreen} options={FLOW_OPTIONS} />
    </Stack.Group>
);
