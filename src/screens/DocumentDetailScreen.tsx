import { ScreenLayout } from '../components/molecules/ScreenLayout';
import type { StackScreenProps } from '../types/navigation';

export function DocumentDetailScreen({ navigation }: StackScreenProps<'DocumentDetail'>) {
    return <ScreenLayout header={{ title: 'DocumentDetail', onBack: navigation.goBack }}>{null}</ScreenLayout>;
}
