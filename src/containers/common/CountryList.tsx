import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GlobeIcon } from '../../assets/icons';
import { Divider } from '../../components/atoms/Card';
import { Flag } from '../../components/atoms/Flag';
import { EmptyState } from '../../components/molecules/EmptyState';
import { ListRow } from '../../components/molecules/ListRow';
import { SearchField } from '../../components/molecules/SearchField';
import { getCountryName } from '../../domain/countries';
import { searchCountries } from '../../domain/countrySearch';
import { SCREEN_MARGIN } from '../../theme/metrics';

interface CountryListProps {
    onSelect(code: string): void;
    /** Listed first, in this order. */
    pinnedCodes?: string[];
}

/** A search field over a virtualized list. It fills the body of a `ScreenLayout` with `isScrollable={false}`. */
export function CountryList({ onSelect, pinnedCodes = [] }: CountryListProps) {
    const insets = useSafeAreaInsets();
    const [query, setQuery] = useState('');

    return (
        <>
            <View style={styles.search}>
                <SearchField placeholder="Search countries" value={query} onChangeText={setQuery} />
            </View>
            <FlashList
                key={query}
                data={searchCountries(query, pinnedCodes)}
                keyExtractor={(code) => code}
                keyboardShouldPersistTaps="handled"
                keyboardDismissMode="on-drag"
                contentContainerStyle={{ paddingBottom: insets.bottom }}
                ItemSeparatorComponent={Divider}
                ListEmptyComponent={
                    <EmptyState icon={GlobeIcon} title="No country found" message="Try its English name." />
                }
                renderItem={({ item: code }) => (
                    <ListRow
                        title={getCountryName(code)}
                        leading={<Flag country={code} width={30} />}
                        trailing={null}
                        style={styles.row}
                        onPress={() => onSelect(code)}
                    />
                )}
            />
        </>
    );
}

const styles = StyleSheet.create({
    search: { padding: SCREEN_MARGIN, paddingBottom: 8 },
    row: { minHeight: 52, paddingHorizontal: SCREEN_MARGIN },
});
