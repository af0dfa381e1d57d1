import { SettingsContainer } from '../containers/settings/SettingsContainer';
import type { TabScreenProps } from '../types/navigation';

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>) {
    return (
        <SettingsContainer
            onUpgrade={(reason) => navigation.navigate('Upgrade', { reason })}
            onOpenShareLog={() => navigation.navigate('ShareLog', {})}
            onOpenDefaultReminders={() => navigation.navigate('DefaultReminders')}
            onOpenSync={() => navigation.navigate('Sync')}
            onOpenBackup={() => navigation.navigate('Backup')}
        />
    );
}
