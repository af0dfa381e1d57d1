import { ScreenLayout } from '../components/molecules/ScreenLayout';

export function DocumentsScreen() {
    return <ScreenLayout header={{ title: 'Documents' }}>{null}</ScreenLayout>;
}
