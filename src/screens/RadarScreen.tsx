import { RadarContainer } from '../containers/radar/RadarContainer';
import type { TabScreenProps } from '../types/navigation';

export function RadarScreen({ navigation }: TabScreenProps<'Radar'>) {
    return (
        <RadarContainer
            onOpenDocument={(documentId) => navigation.navigate('DocumentDetail', { documentId })}
            onAddDocument={() => navigation.navigate('DocumentEditor', { mode: 'add' })}
            onResumeDraft={() => navigation.navigate('DocumentEditor', { mode: 'resume' })}
            onCheckTrip={() => navigation.navigate('TripCheck')}
            onOpenBackup={() => navigation.navigate('Backup')}
            onRestore={() => navigation.navigate('Restore')}
            onOpenSync={() => navigation.navigate('Sync')}
        />
    );
}
