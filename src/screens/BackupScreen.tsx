import { BackupContainer } from '../containers/backup/BackupContainer';
import type { StackScreenProps } from '../types/navigation';

export function BackupScreen({ navigation }: StackScreenProps<'Backup'>) {
    return <BackupContainer onBack={navigation.goBack} onRestore={() => navigation.navigate('Restore')} />;
}
