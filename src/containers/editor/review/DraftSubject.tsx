import { StyleSheet, View } from 'react-native';

import { NavArrowDownIcon } from '../../../assets/icons';
import { Avatar } from '../../../components/atoms/Avatar';
import { ChoiceChip } from '../../../components/atoms/ChoiceChip';
import { Flag } from '../../../components/atoms/Flag';
import type { Substep } from '../steps/StepLayout';
import type { ResolvedDraft } from '../useResolvedDraft';

/** Shows whose document it is and which, and lets the user change either. */
export function DraftSubject({
    resolved,
    onSubstepChange,
}: {
    resolved: ResolvedDraft;
    onSubstepChange(substep: Substep): void;
}) {
    return (
        <View style={styles.chips}>
            <ChoiceChip
                label={resolved.person.name}
                leading={<Avatar person={resolved.person} size={22} />}
                trailingIcon={NavArrowDownIcon}
                isSelected={false}
                onPress={() => onSubstepChange('person')}
            />
            <ChoiceChip
                label={resolved.template.name}
                leading={<Flag country={resolved.country} />}
                trailingIcon={NavArrowDownIcon}
                isSelected={false}
                onPress={() => onSubstepChange('template')}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
