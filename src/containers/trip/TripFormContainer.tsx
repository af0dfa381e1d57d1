import { useRef, useState } from 'react';
import { Keyboard, StyleSheet, type TextInput } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { ActionButton } from '../../components/atoms/ActionButton';
import { AppText } from '../../components/atoms/AppText';
import { Avatar } from '../../components/atoms/Avatar';
import { DividedCard } from '../../components/atoms/Card';
import { Flag } from '../../components/atoms/Flag';
import { SelectionMark } from '../../components/atoms/SelectionMark';
import { DateField } from '../../components/molecules/DateField';
import { ListRow } from '../../components/molecules/ListRow';
import { ScreenLayout } from '../../components/molecules/ScreenLayout';
import { Section } from '../../components/molecules/Section';
import { SelectField } from '../../components/molecules/SelectField';
import { getCountryName } from '../../domain/countries';
import { getDeviceDateOrder } from '../../domain/dateFormat';
import { parseTripInput, type Trip } from '../../domain/trip/trip';
import { usePeople } from '../../store/people';
import { useToday } from '../../store/todayStore';
import { useColors } from '../../theme/theme';
import { TripBanner } from './TripBanner';

interface TripFormContainerProps {
    destination: string | undefined;
    onBack(): void;
    onChooseDestination(): void;
    onSubmit(trip: Trip): void;
}

export function TripFormContainer({ destination, onBack, onChooseDestination, onSubmit }: TripFormContainerProps) {
    const colors = useColors();
    const people = usePeople();
    const today = useToday();
    const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
    const departureRef = useRef<TextInput>(null);
    const [dateOrder] = useState(getDeviceDateOrder);
    const [arrivalText, setArrivalText] = useState('');
    const [departureText, setDepartureText] = useState('');
    const [excludedIds, setExcludedIds] = useState<string[]>([]);
    const [hasSubmitted, setHasSubmitted] = useState(false);
    const personIds = people.map(({ id }) => id).filter((id) => !excludedIds.includes(id));
    const { trip, errors } = parseTripInput({ destination, arrivalText, departureText, personIds }, dateOrder, today);
    const shownErrors = hasSubmitted ? errors : {};

    function togglePerson(personId: string) {
        setExcludedIds((ids) => (ids.includes(personId) ? ids.filter((id) => id !== personId) : [...ids, personId]));
    }

    function submitTrip() {
        Keyboard.dismiss();
        setHasSubmitted(true);
        if (trip) onSubmit(trip);
        else scrollRef.current?.scrollTo({ y: 0 });
    }

    return (
        <ScreenLayout
            header={{ title: 'Trip check', onBack }}
            scrollRef={scrollRef}
            footer={<ActionButton label="Check passports" isDisabled={personIds.length === 0} onPress={submitTrip} />}
        >
            <TripBanner title="Can we all travel?" message="A passport can be refused months before it expires." />
            <SelectField
                label="Destination"
                placeholder="Choose a country"
                value={destination && getCountryName(destination)}
                leading={<Flag country={destination ?? null} width={24} />}
                error={shownErrors.destination}
                onPress={onChooseDestination}
            />
            <DateField
                label="Arriving on"
                value={arrivalText}
                error={shownErrors.arrivalText}
                returnKeyType="next"
                submitBehavior="submit"
                onSubmitEditing={() => departureRef.current?.focus()}
                onChangeText={setArrivalText}
            />
            <DateField
                ref={departureRef}
                label="Leaving on"
                value={departureText}
                error={shownErrors.departureText}
                returnKeyType="done"
                onChangeText={setDepartureText}
            />
            <Section title="Who’s travelling">
                <DividedCard>
                    {people.map((person) => (
                        <ListRow
                            key={person.id}
                            role="checkbox"
                            aria-label={person.name}
                            aria-checked={personIds.includes(person.id)}
                            leading={<Avatar person={person} size={32} />}
                            title={person.name}
                            trailing={<SelectionMark role="checkbox" isSelected={personIds.includes(person.id)} />}
                            onPress={() => togglePerson(person.id)}
                        />
                    ))}
                </DividedCard>
                {errors.personIds && (
                    <AppText variant="hint" role="alert" color={colors.danger} style={styles.error}>
                        {errors.personIds}
                    </AppText>
                )}
            </Section>
        </ScreenLayout>
    );
}

const styles = StyleSheet.create({
    error: { marginTop: 4 },
});
