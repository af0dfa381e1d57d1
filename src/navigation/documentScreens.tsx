import { Stack } from './stack';
import { DocumentDetailScreen } from '../screens/DocumentDetailScreen';
import { TripCheckScreen } from '../screens/TripCheckScreen';

export const documentScreens = (
    <Stack.Group>
        <Stack.Screen name="DocumentDetail" component={DocumentDetailScreen} />
        <Stack.Screen name="TripCheck" component={TripCheckScreen} />
    </Stack.Group>
);
