import { ScreenLayout } from '../components/molecules/ScreenLayout';
import type { StackScreenProps } from '../types/navigation';

export function PersonFormScreen({ navigation }: StackScreenProps<'PersonForm'>) {
    return <ScreenLayout header={{ title: 'PersonForm', onBack: navigation.goBack }}>{null}</ScreenLayout>;
}
