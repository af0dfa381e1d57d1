import { ActivityIndicator, type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { XmarkIcon } from '../../../assets/icons';
import { AppText } from '../../../components/atoms/AppText';
import { Icon } from '../../../components/atoms/Icon';
import { Tappable } from '../../../components/atoms/Tappable';
import { type DraftPage, moveDraftPage } from '../../../domain/draft';
import { editDraft } from '../../../store/draft/draftStore';
import { MIN_TOUCH_SIZE, RADII } from '../../../theme/metrics';
import { createThemedStyles, useColors } from '../../../theme/theme';
import { PageImage } from '../../common/PageImage';

export const TILE_HEIGHT = 80;

const ACCESSIBILITY_ACTIONS = [
    { name: 'activate' },
    { name: 'moveEarlier', label: 'Move earlier' },
    { name: 'moveLater', label: 'Move later' },
];

interface PageTileProps {
    page: DraftPage;
    index: number;
    onOpen(): void;
    onRemove(): void;
}

export function PageTile({ page, index, onOpen, onRemove }: PageTileProps) {
    const styles = useStyles();
    const colors = useColors();

    function handleAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent) {
        if (actionName === 'activate') onOpen();
        else editDraft((draft) => moveDraftPage(draft, page.id, index + (actionName === 'moveLater' ? 1 : -1)));
    }

    return (
        <View>
            <Sortable.Touchable
                accessible
                role="button"
                aria-label={`Page ${index + 1}`}
                accessibilityActions={ACCESSIBILITY_ACTIONS}
                onAccessibilityAction={handleAccessibilityAction}
                onTap={onOpen}
                style={styles.tile}
            >
                <PageImage
                    filePath={page.filePath}
                    variant="thumbnail"
                    label="Thumbnail"
                    contentFit={page.height > page.width ? 'contain' : 'cover'}
                    style={StyleSheet.absoluteFill}
                />
                <View style={[styles.badge, styles.number]}>
                    {page.isRecognitionPending ? (
                        <ActivityIndicator size={14} color={colors.onPrimary} aria-hidden />
                    ) : (
                        <AppText variant="badge" color={colors.onPrimary} allowFontScaling={false}>
                            {index + 1}
                        </AppText>
                    )}
                </View>
            </Sortable.Touchable>
            <Tappable aria-label={`Remove page ${index + 1}`} onPress={onRemove} style={styles.removeButton}>
                <View style={[styles.badge, { backgroundColor: colors.viewerBackground }]}>
                    <Icon source={XmarkIcon} size={16} color={colors.onViewer} />
                </View>
            </Tappable>
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    tile: {
        height: TILE_HEIGHT,
        overflow: 'hidden',
        borderRadius: RADII.control,
        borderWidth: 1,
        borderColor: colors.outline,
        backgroundColor: colors.surfaceVariant,
    },
    badge: { width: 24, height: 24, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.round },
    number: { position: 'absolute', left: 4, bottom: 4, backgroundColor: colors.primary },
    removeButton: {
        position: 'absolute',
        top: 0,
        right: 0,
        width: MIN_TOUCH_SIZE,
        height: MIN_TOUCH_SIZE,
        alignItems: 'flex-end',
        padding: 4,
        borderRadius: RADII.control,
    },
}));
