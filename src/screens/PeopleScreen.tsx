import { ScreenLayout } from '../components/molecules/ScreenLayout';

export function PeopleScreen() {
    return <ScreenLayout header={{ title: 'People' }}>{null}</ScreenLayout>;
}
