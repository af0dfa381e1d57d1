import { ScreenLayout } from '../components/molecules/ScreenLayout';
import type { StackScreenProps } from '../types/navigation';

export function RestoreScreen({ navigation }: StackScreenProps<'Restore'>) {
    return <ScreenLayout header={{ title: 'Restore', onBack: navigation.goBack }}>{null}</ScreenLayout>;
}
