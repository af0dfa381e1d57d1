import { ScreenLayout } from '../components/molecules/ScreenLayout';
import type { StackScreenProps } from '../types/navigation';

export function TripCheckScreen({ navigation }: StackScreenProps<'TripCheck'>) {
    return <ScreenLayout header={{ title: 'TripCheck', onBack: navigation.goBack }}>{null}</ScreenLayout>;
}
