import { ScreenLayout } from '../components/molecules/ScreenLayout';
import type { StackScreenProps } from '../types/navigation';

export function ExportPdfScreen({ navigation }: StackScreenProps<'ExportPdf'>) {
    return <ScreenLayout header={{ title: 'ExportPdf', onBack: navigation.goBack }}>{null}</ScreenLayout>;
}
