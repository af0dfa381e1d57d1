import * as flags from 'country-flag-icons/string/3x2';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { useColors } from '../../theme/theme';

const FLAG_XML_BY_COUNTRY: Record<string, string | undefined> = flags;

/** Renders nothing for a null or unknown `country`. */
export function Flag({ country, width = 18 }: { country: string | null; width?: number }) {
    const colors = useColors();
    const xml = country && FLAG_XML_BY_COUNTRY[country];

    if (!xml) return null;

    return (
        <View aria-hidden style={[styles.frame, { borderColor: colors.outline }]}>
            <SvgXml xml={xml} width={width} height={(width * 2) / 3} />
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { overflow: 'hidden', borderRadius: 2, borderWidth: StyleSheet.hairlineWidth },
});
