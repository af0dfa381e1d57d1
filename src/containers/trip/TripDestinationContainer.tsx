import { ScreenLayout } from '../../components/molecules/ScreenLayout';
import { useDocuments } from '../../store/documents';
import { CountryList } from '../common/CountryList';

export function TripDestinationContainer({ onBack, onSelect }: { onBack(): void; onSelect(code: string): void }) {
    const documentCountries = new Set(useDocuments().flatMap(({ country }) => country ?? []));

    return (
        <ScreenLayout header={{ title: 'Destination', onBack }} isScrollable={false}>
            <CountryList pinnedCodes={[...documentCountries]} onSelect={onSelect} />
        </ScreenLayout>
    );
}
