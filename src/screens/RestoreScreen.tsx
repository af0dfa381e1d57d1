import { useEffect } from 'react';

import { RestoreContainer } from '../containers/backup/RestoreContainer';
import { dismissRestore } from '../store/restore';
import type { StackScreenProps } from '../types/navigation';

export function RestoreScreen({ navigation }: StackScreenProps<'Restore'>) {
    // The event fires when the user leaves, but not when the lock unmounts the navigator.
    useEffect(() => navigation.addListener('beforeRemove', dismissRestore), [navigation]);

    return <RestoreContainer onBack={navigation.goBack} onDone={() => navigation.popTo('Tabs', { screen: 'Radar' })} />;
}
