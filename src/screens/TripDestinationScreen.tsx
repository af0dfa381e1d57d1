import { TripDestinationContainer } from '../containers/trip/TripDestinationContainer';
import type { StackScreenProps } from '../types/navigation';

export function TripDestinationScreen({ navigation }: StackScreenProps<'TripDestination'>) {
    return (
        <TripDestinationContainer
            onBack={navigation.goBack}
            onSelect={(destination) => navigation.popTo('TripCheck', { destination })}
        />
    );
}
