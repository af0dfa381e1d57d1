import { DocumentDetailScreen } from '../screens/DocumentDetailScreen';
import { PageViewerScreen } from '../screens/PageViewerScreen';
import { TripCheckScreen } from '../screens/TripCheckScreen';
import { TripDestinationScreen } from '../screens/TripDestinationScreen';
import { TripResultScreen } from '../screens/TripResultScreen';
import { Stack } from './stack';

export const documentScreens = (
    <Stack.Group>
        <Stack.Screen name="DocumentDetail" component={DocumentDetailScreen} />
        {/* The back swipe would compete with panning a page. */}
        <Stack.Screen
            name="PageViewer"
            component={PageViewerScreen}
            options={{ animation: 'fade', gestureEnabled: false }}
        />
        <Stack.Screen name="TripCheck" component={TripCheckScreen} />
        <Stack.Screen name="TripDestination" component={TripDestinationScreen} />
        <Stack.Screen name="TripResult" component={TripResultScreen} />
    </Stack.Group>
);
