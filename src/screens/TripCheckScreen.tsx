import { TripFormContainer } from '../containers/trip/TripFormContainer';
import type { StackScreenProps } from '../types/navigation';

export function TripCheckScreen({ navigation, route }: StackScreenProps<'TripCheck'>) {
    return (
        <TripFormContainer
            destination={route.params?.destination}
            onBack={navigation.goBack}
            onChooseDestination={() => navigation.navigate('TripDestination')}
            onSubmit={(trip) => navigation.navigate('TripResult', trip)}
        />
    );
}
