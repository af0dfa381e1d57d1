import { StyleSheet, View } from 'react-native';

import { NavArrowRightIcon, WarningTriangleIcon } from '../../assets/icons';
import { AppText } from '../../components/atoms/AppText';
import { Avatar } from '../../components/atoms/Avatar';
import { DividedCard } from '../../components/atoms/Card';
import { Flag } from '../../components/atoms/Flag';
import { Icon } from '../../components/atoms/Icon';
import { IconBadge } from '../../components/atoms/IconBadge';
import { Pill } from '../../components/atoms/Pill';
import { Tappable } from '../../components/atoms/Tappable';
import { ListRow } from '../../components/molecules/ListRow';
import type { Person } from '../../domain/records';
import type { TravellerCheck, Verdict } from '../../domain/trip/travellerCheck';
import type { Trip } from '../../domain/trip/trip';
import {
    formatDocumentName,
    formatPermitProblem,
    formatTravellerExplanation,
    VERDICT_LABELS,
} from '../../domain/trip/tripLabels';
import type { Tone } from '../../theme/colors';
import { useColors } from '../../theme/theme';

const VERDICT_TONES: Record<Verdict, Tone> = {
    fine: 'success',
    unknown: 'warning',
    renew: 'danger',
    noPassport: 'neutral',
};

interface TravellerCardProps {
    person: Person;
    check: TravellerCheck;
    trip: Trip;
    onOpenDocument(documentId: string): void;
    onAddDocument(personId: string): void;
}

export function TravellerCard({ person, check, trip, onOpenDocument, onAddDocument }: TravellerCardProps) {
    const colors = useColors();
    const { verdict, selectedCheck, permitProblems } = check;
    const document = selectedCheck?.document;
    const documentName = document ? formatDocumentName(document) : 'Add a passport';
    const details = formatTravellerExplanation(check, trip);

    return (
        <DividedCard>
            <Tappable
                aria-label={`${person.name}: ${VERDICT_LABELS[verdict]}. ${documentName}. ${details}`}
                onPress={() => (document ? onOpenDocument(document.id) : onAddDocument(person.id))}
                style={styles.traveller}
            >
                <View style={styles.heading}>
                    <View style={[styles.row, styles.shrinking]}>
                        <Avatar person={person} size={32} />
                        <AppText variant="label" style={styles.shrinking}>
                            {person.name}
                        </AppText>
                    </View>
                    <Pill label={VERDICT_LABELS[verdict]} tone={VERDICT_TONES[verdict]} />
                </View>
                <View style={styles.row}>
                    <View style={styles.details}>
                        <View style={styles.row}>
                            <Flag country={document?.country ?? null} />
                            <AppText
                                variant="smallLabel"
                                color={document ? colors.text : colors.primary}
                                style={styles.shrinking}
                            >
                                {documentName}
                            </AppText>
                        </View>
                        <AppText variant="hint">{details}</AppText>
                    </View>
                    <Icon source={NavArrowRightIcon} size={20} color={colors.textSecondary} />
                </View>
            </Tappable>
            {permitProblems.map((permitProblem) => (
                <ListRow
                    key={`${permitProblem.document.id}:${permitProblem.problem}`}
                    leading={<IconBadge icon={WarningTriangleIcon} shape="disc" tone="urgent" size={32} />}
                    title={formatDocumentName(permitProblem.document)}
                    subtitle={formatPermitProblem(permitProblem)}
                    onPress={() => onOpenDocument(permitProblem.document.id)}
                />
            ))}
        </DividedCard>
    );
}

const styles = StyleSheet.create({
    traveller: { gap: 10, padding: 12 },
    heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', gap: 8 },
    row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
    shrinking: { flexShrink: 1 },
    details: { flex: 1, gap: 4 },
});
