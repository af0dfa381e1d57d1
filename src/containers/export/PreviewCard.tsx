import { useWindowDimensions, View } from 'react-native';

import { ExpandIcon } from '../../assets/icons';
import { Icon } from '../../components/atoms/Icon';
import { Tappable } from '../../components/atoms/Tappable';
import { RADII } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { SheetPreview } from './SheetPreview';
import type { ExportDraft } from './useExportDraft';

const MAX_SHEET_WIDTH = 264;

/** The upper part of the first sheet. */
export function PreviewCard({
    draft,
    isDisabled,
    onPress,
}: {
    draft: ExportDraft;
    isDisabled: boolean;
    onPress(): void;
}) {
    const styles = useStyles();
    const sheetWidth = Math.min(MAX_SHEET_WIDTH, useWindowDimensions().height * 0.33);

    return (
        <Tappable
            aria-label="Preview the PDF"
            disabled={isDisabled}
            onPress={() => onPress()}
            style={[styles.card, { height: sheetWidth + 12 }]}
        >
            <SheetPreview draft={draft} sheetIndex={0} width={sheetWidth} />
            <View style={styles.expandBadge}>
                <Icon source={ExpandIcon} size={18} />
            </View>
        </Tappable>
    );
}

const useStyles = createThemedStyles((colors) => ({
    card: { paddingTop: 16, borderRadius: RADII.card, backgroundColor: colors.surfaceVariant },
    expandBadge: {
        position: 'absolute',
        right: 6,
        bottom: 6,
        padding: 8,
        borderRadius: RADII.round,
        backgroundColor: colors.background,
    },
}));
