import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/atoms/AppText';
import { DocumentTypeIcon } from '../../../components/atoms/DocumentTypeIcon';
import { Flag } from '../../../components/atoms/Flag';
import { ListRow } from '../../../components/molecules/ListRow';
import { getCountryName } from '../../../domain/countries';
import type { Template } from '../../../domain/template';
import { getTemplate } from '../../../templates/lookup';
import type { TemplateChoice } from '../../../templates/templateSearch';

interface TemplateRowProps {
    choice: TemplateChoice;
    /** Names the country instead of describing the template. */
    hasCountry?: boolean;
    onPress?(choice: TemplateChoice): void;
}

function describeTemplate({ name, localName, hasMrz, pageCount }: Template): string {
    if (localName && localName !== name) return localName;
    if (pageCount === 2) return 'Front and back';

    return hasMrz ? 'Fills in from a scan' : 'A photo, or details only';
}

export function TemplateRow({ choice, hasCountry, onPress }: TemplateRowProps) {
    const template = getTemplate(choice.templateId);
    const countryLine = (
        <View style={styles.country}>
            <Flag country={choice.country} width={16} />
            <AppText variant="hint" style={styles.countryName}>
                {choice.country ? getCountryName(choice.country) : 'Any country'}
            </AppText>
        </View>
    );

    return (
        <ListRow
            title={template.name}
            subtitle={hasCountry ? countryLine : describeTemplate(template)}
            leading={<DocumentTypeIcon docType={template.docType} />}
            onPress={onPress && (() => onPress(choice))}
        />
    );
}

const styles = StyleSheet.create({
    country: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    countryName: { flexShrink: 1 },
});
