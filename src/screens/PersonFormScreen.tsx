import { PersonFormContainer } from '../containers/people/PersonFormContainer';
import type { StackScreenProps } from '../types/navigation';

export function PersonFormScreen({ navigation, route }: StackScreenProps<'PersonForm'>) {
    return (
        <PersonFormContainer
            personId={route.params.personId}
            onClose={navigation.goBack}
            onLimitReached={() => navigation.replace('Upgrade', { reason: 'addPerson' })}
        />
    );
}
