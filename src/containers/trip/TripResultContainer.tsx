import { StyleSheet, View } from 'react-native';

import { InfoCircleIcon } from '../../assets/icons';
import { AppText } from '../../components/atoms/AppText';
import { Card } from '../../components/atoms/Card';
import { Flag } from '../../components/atoms/Flag';
import { Notice } from '../../components/molecules/Notice';
import { ScreenLayout } from '../../components/molecules/ScreenLayout';
import { Section } from '../../components/molecules/Section';
import { getCountryName } from '../../domain/countries';
import { formatDate } from '../../domain/dateFormat';
import { checkTraveller } from '../../domain/trip/travellerCheck';
import type { Trip } from '../../domain/trip/trip';
import { describeEntryRule, formatTripSummary } from '../../domain/trip/tripLabels';
import { useDocuments } from '../../store/documents';
import { usePeople } from '../../store/people';
import { getTemplate } from '../../templates/lookup';
import { useColors } from '../../theme/theme';
import { TravellerCard } from './TravellerCard';
import { TripBanner } from './TripBanner';

interface TripResultContainerProps {
    trip: Trip;
    onBack(): void;
    onOpenDocument(documentId: string): void;
    onAddDocument(personId: string): void;
}

export function TripResultContainer({ trip, onBack, ...cardCallbacks }: TripResultContainerProps) {
    const colors = useColors();
    const documents = useDocuments();
    const travellers = usePeople()
        .filter(({ id }) => trip.personIds.includes(id))
        .map((person) => {
            const personDocuments = documents
                .filter(({ personId }) => personId === person.id)
                .map((document) => ({ document, template: getTemplate(document.templateId) }));

            return { person, check: checkTraveller(personDocuments, trip) };
        });
    const rule = describeEntryRule(trip.destination);

    return (
        <ScreenLayout header={{ title: 'Trip check', onBack }}>
            <TripBanner
                title={formatTripSummary(travellers.map(({ check }) => check))}
                message={`${formatDate(trip.arrivalDate)} to ${formatDate(trip.departureDate)}`}
            >
                <View style={styles.destination}>
                    <Flag country={trip.destination} width={24} />
                    <AppText variant="smallLabel" color={colors.onBrand} style={styles.countryName}>
                        {getCountryName(trip.destination)}
                    </AppText>
                </View>
            </TripBanner>
            <View style={styles.travellers}>
                {travellers.map(({ person, check }) => (
                    <TravellerCard key={person.id} person={person} check={check} trip={trip} {...cardCallbacks} />
                ))}
            </View>
            <Section title="The rule used">
                <Card style={styles.rule}>
                    <AppText variant="label">{rule.title}</AppText>
                    <AppText variant="hint" color={colors.text}>
                        {rule.requirement}
                    </AppText>
                    <AppText variant="hint">{rule.source}</AppText>
                </Card>
            </Section>
            <Notice
                icon={InfoCircleIcon}
                title="Confirm with the destination"
                message="This checks passport validity, not whether you need a visa. Rules change and can differ by nationality."
            />
        </ScreenLayout>
    );
}

const styles = StyleSheet.create({
    destination: { flexDirection: 'row', alignItems: 'center', gap: 8, marginBottom: 2 },
    countryName: { flexShrink: 1 },
    travellers: { gap: 12 },
    rule: { gap: 6, padding: 12 },
});
