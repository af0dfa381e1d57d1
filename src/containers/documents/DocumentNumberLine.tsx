import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/atoms/AppText';
import { Flag } from '../../components/atoms/Flag';
import { getCountryName } from '../../domain/countries';
import { maskDocumentNumber } from '../../domain/documentNumber';
import type { IdentityDocument } from '../../domain/records';

/** The characters that masking leaves visible; empty for a short number. */
export function getUnmaskedSuffix(docNumber: string): string {
    return maskDocumentNumber(docNumber).replace(/^•+/, '');
}

/** The flag and the masked number, or the country's name if the document has no number. */
export function DocumentNumberLine({ document: { country, docNumber } }: { document: IdentityDocument }) {
    if (!country && !docNumber) return null;

    return (
        <View style={styles.line}>
            <Flag country={country} />
            <AppText variant="hint" numberOfLines={1} maxFontSizeMultiplier={1.5} style={styles.text}>
                {docNumber ? `•••• ${getUnmaskedSuffix(docNumber)}` : country && getCountryName(country)}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    text: { flexShrink: 1 },
});
