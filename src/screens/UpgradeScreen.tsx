import { UpgradeContainer } from '../containers/billing/UpgradeContainer';
import type { StackScreenProps } from '../types/navigation';

export function UpgradeScreen({ navigation, route }: StackScreenProps<'Upgrade'>) {
    const { reason } = route.params;
    const continuations = {
        addPerson: () => navigation.replace('PersonForm', {}),
        readOnly: navigation.goBack,
        sync: () => navigation.popTo('Sync'),
    };

    return (
        <UpgradeContainer reason={reason} onClose={navigation.goBack} onContinue={reason && continuations[reason]} />
    );
}
