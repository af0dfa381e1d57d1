import { ScreenLayout } from '../components/molecules/ScreenLayout';
import type { StackScreenProps } from '../types/navigation';

export function UpgradeScreen({ navigation }: StackScreenProps<'Upgrade'>) {
    return <ScreenLayout header={{ title: 'Upgrade', onBack: navigation.goBack }}>{null}</ScreenLayout>;
}
