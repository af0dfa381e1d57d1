import { ScreenLayout } from '../components/molecules/ScreenLayout';
import type { StackScreenProps } from '../types/navigation';

export function BackupScreen({ navigation }: StackScreenProps<'Backup'>) {
    return <ScreenLayout header={{ title: 'Backup', onBack: navigation.goBack }}>{null}</ScreenLayout>;
}
