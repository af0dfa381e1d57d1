import { ScreenLayout } from '../components/molecules/ScreenLayout';
import type { StackScreenProps } from '../types/navigation';

export function SyncScreen({ navigation }: StackScreenProps<'Sync'>) {
    return <ScreenLayout header={{ title: 'Sync', onBack: navigation.goBack }}>{null}</ScreenLayout>;
}
