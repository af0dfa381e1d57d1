import { View } from 'react-native';

import { CheckIcon } from '../../assets/icons';
import { AppText } from '../../components/atoms/AppText';
import { Icon } from '../../components/atoms/Icon';
import { Tappable } from '../../components/atoms/Tappable';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/metrics';
import { createThemedStyles, useColors } from '../../theme/theme';
import type { ExportPage } from './useExportDraft';

interface PageStripProps {
    pages: ExportPage[];
    currentPageId: string;
    onSelect(pageId: string): void;
}

/** One button for each page, with a check mark once it is confirmed. */
export function PageStrip({ pages, currentPageId, onSelect }: PageStripProps) {
    const styles = useStyles();
    const colors = useColors();

    return (
        <View style={styles.strip}>
            {pages.map(({ id, pageNumber, isConfirmed }) => (
                <Tappable
                    key={id}
                    aria-label={`Page ${pageNumber}, ${isConfirmed ? 'checked' : 'not checked'}`}
                    onPress={() => onSelect(id)}
                    style={[styles.page, isConfirmed && styles.confirmed, id === currentPageId && styles.current]}
                >
                    {isConfirmed ? (
                        <Icon source={CheckIcon} size={22} color={colors.tones.success.text} />
                    ) : (
                        <AppText variant="badge" maxFontSizeMultiplier={1.5}>
                            {pageNumber}
                        </AppText>
                    )}
                </Tappable>
            ))}
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    strip: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 4 },
    page: {
        width: MIN_TOUCH_SIZE,
        height: MIN_TOUCH_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADII.round,
        borderWidth: 1,
        borderColor: colors.outline,
    },
    confirmed: { borderColor: colors.tones.success.fill, backgroundColor: colors.tones.success.fill },
    current: { borderWidth: 2, borderColor: colors.primary },
}));
