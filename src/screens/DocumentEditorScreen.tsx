import { ScreenLayout } from '../components/molecules/ScreenLayout';
import type { StackScreenProps } from '../types/navigation';

export function DocumentEditorScreen({ navigation }: StackScreenProps<'DocumentEditor'>) {
    return <ScreenLayout header={{ title: 'DocumentEditor', onBack: navigation.goBack }}>{null}</ScreenLayout>;
}
