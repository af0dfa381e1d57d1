import { SyncContainer } from '../containers/sync/SyncContainer';
import type { StackScreenProps } from '../types/navigation';

export function SyncScreen({ navigation }: StackScreenProps<'Sync'>) {
    return (
        <SyncContainer
            onBack={navigation.goBack}
            onUpgrade={() => navigation.navigate('Upgrade', { reason: 'sync' })}
        />
    );
}
