import { View } from 'react-native';

import { RotateCameraRightIcon } from '../../../assets/icons';
import { ActionButton } from '../../../components/atoms/ActionButton';
import { BottomSheet } from '../../../components/molecules/BottomSheet';
import { type DraftPage, moveDraftPage } from '../../../domain/draft';
import { useRotatePage } from '../../../store/draft/draftPages';
import { editDraft } from '../../../store/draft/draftStore';
import { RADII } from '../../../theme/metrics';
import { createThemedStyles } from '../../../theme/theme';
import { PageImage } from '../../common/PageImage';

interface PageSheetProps {
    pages: DraftPage[];
    /** The sheet follows an index, because rotating gives the page a new id. */
    index: number;
    onMoved(index: number): void;
    onClose(): void;
}

export function PageSheet({ pages, index, onMoved, onClose }: PageSheetProps) {
    const styles = useStyles();
    const rotatePage = useRotatePage();
    const page = pages[index];

    if (!page) return null;

    const movePage = (toIndex: number) => {
        editDraft((draft) => moveDraftPage(draft, page.id, toIndex));
        onMoved(toIndex);
    };

    return (
        <BottomSheet title={`Page ${index + 1} of ${pages.length}`} onClose={onClose}>
            <PageImage filePath={page.filePath} variant="image" label={`Page ${index + 1}`} style={styles.image} />
            <View style={styles.actions}>
                <ActionButton
                    label="Rotate"
                    variant="outlined"
                    icon={RotateCameraRightIcon}
                    isBusy={rotatePage.isPending}
                    onPress={() => rotatePage.mutate(page)}
                />
                {pages.length > 1 && (
                    <View style={styles.moveButtons}>
                        <ActionButton
                            label="Move earlier"
                            variant="text"
                            isDisabled={index === 0}
                            onPress={() => movePage(index - 1)}
                        />
                        <ActionButton
                            label="Move later"
                            variant="text"
                            isDisabled={index === pages.length - 1}
                            onPress={() => movePage(index + 1)}
                        />
                    </View>
                )}
            </View>
        </BottomSheet>
    );
}

const useStyles = createThemedStyles((colors) => ({
    image: { aspectRatio: 1, borderRadius: RADII.card, backgroundColor: colors.surfaceVariant },
    actions: { gap: 4, marginTop: 16 },
    moveButtons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around' },
}));
