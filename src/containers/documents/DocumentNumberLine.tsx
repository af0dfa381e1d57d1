import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/atoms/AppText';
import { Flag } from '../../components/atoms/Flag';
import { getCountryName } from '../../domain/countries';
import { maskDocumentNumber } from '../../domain/documentNumber';
import type { IdentityDocument } from '../../domain/records';

/** `•••• 1372`. The mask has a fixed length, so a long number does not push the visible characters out of the row. */
export function formatShortNumber(docNumber: string): string {
    return maskDocumentNumber(docNumber).replace(/^•+/, '•••• ').trim();
}

/** The flag and the masked number, or the country's name if the document has no number. */
export function DocumentNumberLine({ document: { country, docNumber } }: { document: IdentityDocument }) {
    if (!country && !docNumber) return null;

    return (
        <View style={styles.line}>
            <Flag country={country} />
            <AppText variant="hint" numberOfLines={1} maxFontSizeMultiplier={1.5} style={styles.text}>
                {docNumber ? formatShortNumber(docNumber) : country && getCountryName(country)}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    text: { flexShrink: 1 },
});
