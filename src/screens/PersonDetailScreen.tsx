import { PersonDetailContainer } from '../containers/people/PersonDetailContainer';
import type { StackScreenProps } from '../types/navigation';

export function PersonDetailScreen({ navigation, route }: StackScreenProps<'PersonDetail'>) {
    const { personId } = route.params;

    return (
        <PersonDetailContainer
            personId={personId}
            onBack={navigation.goBack}
            onEdit={() => navigation.navigate('PersonForm', { personId })}
            onAddDocument={() => navigation.navigate('DocumentEditor', { mode: 'add', personId })}
            onOpenDocument={(documentId) => navigation.navigate('DocumentDetail', { documentId })}
            onUpgrade={() => navigation.navigate('Upgrade', { reason: 'readOnly' })}
        />
    );
}
