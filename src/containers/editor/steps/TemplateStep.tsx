import { FlashList } from '@shopify/flash-list';
import { useLocales } from 'expo-localization';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PagePlusIcon, SearchIcon } from '../../../assets/icons';
import { Card, DividedCard, Divider } from '../../../components/atoms/Card';
import { ChoiceChip } from '../../../components/atoms/ChoiceChip';
import { Flag } from '../../../components/atoms/Flag';
import { IconBadge } from '../../../components/atoms/IconBadge';
import { EmptyState } from '../../../components/molecules/EmptyState';
import { ListRow } from '../../../components/molecules/ListRow';
import { ScreenLayout } from '../../../components/molecules/ScreenLayout';
import { SearchField } from '../../../components/molecules/SearchField';
import { Section } from '../../../components/molecules/Section';
import { COUNTRIES, getCountryName } from '../../../domain/countries';
import { useDocuments } from '../../../store/documents';
import { CUSTOM_TEMPLATE_ID, listCountryTemplates } from '../../../templates/lookup';
import { listTemplateChoices, searchTemplates, type TemplateChoice } from '../../../templates/templateSearch';
import { SCREEN_MARGIN } from '../../../theme/metrics';
import { CountryList } from '../../common/CountryList';
import { StepLayout, type StepProps } from './StepLayout';
import { TemplateRow } from './TemplateRow';

const MAX_CHIP_COUNT = 2;

/** The device's region, then the countries of the saved documents. */
function useSuggestedCountries(): string[] {
    const [{ regionCode }] = useLocales();
    const codes = new Set([regionCode, ...useDocuments().map((document) => document.country)]);

    return [...codes].filter((code): code is string => COUNTRIES.some((country) => country.code === code));
}

interface TemplateStepProps extends StepProps {
    /** The flow holds this state, because it handles the system's back action. */
    isCountryListOpen: boolean;
    onToggleCountryList(isOpen: boolean): void;
    onSelect(choice: TemplateChoice): void;
}

export function TemplateStep({ isCountryListOpen, onToggleCountryList, onSelect, ...stepProps }: TemplateStepProps) {
    const insets = useSafeAreaInsets();
    const suggestedCountries = useSuggestedCountries();
    const [country, setCountry] = useState(stepProps.draft.country ?? suggestedCountries[0] ?? null);
    const [query, setQuery] = useState('');
    const chipCountries = suggestedCountries.slice(0, MAX_CHIP_COUNT);
    const listStyle = { paddingHorizontal: SCREEN_MARGIN, paddingBottom: insets.bottom + SCREEN_MARGIN };

    if (isCountryListOpen) {
        return (
            <ScreenLayout
                header={{ title: 'Issuing country', onBack: () => onToggleCountryList(false) }}
                isScrollable={false}
            >
                <CountryList
                    pinnedCodes={suggestedCountries}
                    onSelect={(code) => {
                        setCountry(code);
                        onToggleCountryList(false);
                    }}
                />
            </ScreenLayout>
        );
    }

    const renderChoices = (issuer: string | null) => (
        <DividedCard>
            {listTemplateChoices(issuer).map((choice) => (
                <TemplateRow key={choice.templateId} choice={choice} hasCountry={!issuer} onPress={onSelect} />
            ))}
        </DividedCard>
    );
    const customCard = (
        <Card>
            <ListRow
                title="Other / custom"
                subtitle="Choose your own fields"
                leading={<IconBadge icon={PagePlusIcon} shape="tile" />}
                onPress={() => onSelect({ templateId: CUSTOM_TEMPLATE_ID, country: null })}
            />
        </Card>
    );

    return (
        <StepLayout {...stepProps} stepNumber={2} question="Which document?" isScrollable={false}>
            <View style={styles.search}>
                <SearchField placeholder="Search countries and documents" value={query} onChangeText={setQuery} />
            </View>
            {query.trim() === '' ? (
                <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[listStyle, styles.groups]}>
                    <View style={styles.chips}>
                        {[...new Set(country ? [...chipCountries, country] : chipCountries)].map((code) => (
                            <ChoiceChip
                                key={code}
                                role="radio"
                                label={getCountryName(code)}
                                leading={<Flag country={code} />}
                                isSelected={code === country}
                                onPress={() => setCountry(code)}
                            />
                        ))}
                        <ChoiceChip
                            label="All countries"
                            isSelected={false}
                            onPress={() => onToggleCountryList(true)}
                        />
                    </View>
                    {renderChoices(country)}
                    {customCard}
                    {country && listCountryTemplates(country).length > 0 && (
                        <Section title="General forms">{renderChoices(null)}</Section>
                    )}
                </ScrollView>
            ) : (
                <FlashList
                    data={searchTemplates(query, country)}
                    keyExtractor={(choice) => `${choice.templateId} ${choice.country}`}
                    maintainVisibleContentPosition={{ disabled: true }}
                    keyboardShouldPersistTaps="handled"
                    keyboardDismissMode="on-drag"
                    contentContainerStyle={listStyle}
                    ItemSeparatorComponent={Divider}
                    ListEmptyComponent={
                        <EmptyState
                            icon={SearchIcon}
                            title="Nothing found"
                            message="Try a country, or make your own."
                        />
                    }
                    ListFooterComponent={customCard}
                    ListFooterComponentStyle={styles.footer}
                    renderItem={({ item }) => <TemplateRow choice={item} hasCountry onPress={onSelect} />}
                />
            )}
        </StepLayout>
    );
}

const styles = StyleSheet.create({
    search: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 12, paddingBottom: 8 },
    groups: { gap: 12, paddingTop: 4 },
    chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
    footer: { marginTop: 12 },
});
