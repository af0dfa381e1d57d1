import { DefaultRemindersContainer } from '../containers/reminders/DefaultRemindersContainer';
import type { StackScreenProps } from '../types/navigation';

export function DefaultRemindersScreen({ navigation }: StackScreenProps<'DefaultReminders'>) {
    return <DefaultRemindersContainer onBack={navigation.goBack} />;
}
