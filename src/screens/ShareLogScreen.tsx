import { ScreenLayout } from '../components/molecules/ScreenLayout';
import type { StackScreenProps } from '../types/navigation';

export function ShareLogScreen({ navigation }: StackScreenProps<'ShareLog'>) {
    return <ScreenLayout header={{ title: 'ShareLog', onBack: navigation.goBack }}>{null}</ScreenLayout>;
}
