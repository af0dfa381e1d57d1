import { PeopleContainer } from '../containers/people/PeopleContainer';
import type { TabScreenProps } from '../types/navigation';

export function PeopleScreen({ navigation }: TabScreenProps<'People'>) {
    return (
        <PeopleContainer
            onOpenPerson={(personId) => navigation.navigate('PersonDetail', { personId })}
            onOpenDocument={(documentId) => navigation.navigate('DocumentDetail', { documentId })}
            onAddPerson={() => navigation.navigate('PersonForm', {})}
            onUpgrade={(reason) => navigation.navigate('Upgrade', { reason })}
        />
    );
}
