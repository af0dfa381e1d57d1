import { TripResultContainer } from '../containers/trip/TripResultContainer';
import type { StackScreenProps } from '../types/navigation';

export function TripResultScreen({ navigation, route }: StackScreenProps<'TripResult'>) {
    return (
        <TripResultContainer
            trip={route.params}
            onBack={navigation.goBack}
            onOpenDocument={(documentId) => navigation.navigate('DocumentDetail', { documentId })}
            onAddDocument={(personId) => navigation.navigate('DocumentEditor', { mode: 'add', personId })}
        />
    );
}
