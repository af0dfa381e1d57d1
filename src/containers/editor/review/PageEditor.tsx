import { useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';
import Sortable, { type SortableGridRenderItem } from 'react-native-sortables';

import { CameraIcon, MediaImageIcon, PlusIcon } from '../../../assets/icons';
import { AppText } from '../../../components/atoms/AppText';
import { Icon } from '../../../components/atoms/Icon';
import { ProgressBar } from '../../../components/atoms/ProgressBar';
import { Tappable } from '../../../components/atoms/Tappable';
import { ConfirmDialog } from '../../../components/molecules/MessageDialog';
import { OptionSheet } from '../../../components/molecules/OptionSheet';
import { type DraftPage, moveDraftPage } from '../../../domain/draft';
import { MAX_PAGE_COUNT } from '../../../domain/limits';
import { PAGE_LIMIT_MESSAGE, removePage, usePickPhotos } from '../../../store/draft/draftPages';
import { editDraft } from '../../../store/draft/draftStore';
import { RADII } from '../../../theme/metrics';
import { createThemedStyles, useColors } from '../../../theme/theme';
import type { PageProgress } from '../usePageProgress';
import { PageSheet } from './PageSheet';
import { PageTile, TILE_HEIGHT } from './PageTile';

/** The last grid item, which cannot be dragged. */
const ADD_TILE = { id: 'add' };

type GridItem = DraftPage | typeof ADD_TILE;

interface PageEditorProps {
    pages: DraftPage[];
    progress: PageProgress | null;
    onOpenCamera(): void;
}

function AddPageTile({ onPress }: { onPress(): void }) {
    const styles = useStyles();
    const colors = useColors();

    return (
        <Tappable onPress={onPress} style={styles.addTile}>
            <Icon source={PlusIcon} />
            <AppText variant="smallLabel" color={colors.primary} maxFontSizeMultiplier={1.3} isCentered>
                Add page
            </AppText>
        </Tappable>
    );
}

export function PageEditor({ pages, progress, onOpenCamera }: PageEditorProps) {
    const styles = useStyles();
    const pickPhotos = usePickPhotos();
    const [isChoosingSource, setIsChoosingSource] = useState(false);
    const [openIndex, setOpenIndex] = useState<number | null>(null);
    const [removalIndex, setRemovalIndex] = useState<number | null>(null);
    const isFull = pages.length >= MAX_PAGE_COUNT;
    // Stable `items` and `renderItem` keep the grid from rendering again on every keystroke in the form.
    const items = useMemo<GridItem[]>(() => (isFull ? pages : [...pages, ADD_TILE]), [isFull, pages]);
    const renderItem = useCallback<SortableGridRenderItem<GridItem>>(
        ({ item, index }) =>
            'filePath' in item ? (
                <Sortable.Handle>
                    <PageTile
                        page={item}
                        index={index}
                        onOpen={() => setOpenIndex(index)}
                        onRemove={() => setRemovalIndex(index)}
                    />
                </Sortable.Handle>
            ) : (
                <Sortable.Handle mode="fixed-order">
                    <AddPageTile onPress={() => setIsChoosingSource(true)} />
                </Sortable.Handle>
            ),
        []
    );
    const pageToRemove = removalIndex === null ? undefined : pages[removalIndex];

    return (
        <View style={styles.editor}>
            {pages.length === 0 ? (
                <AddPageTile onPress={() => setIsChoosingSource(true)} />
            ) : (
                <Sortable.Grid
                    data={items}
                    renderItem={renderItem}
                    columns={3}
                    columnGap={8}
                    rowGap={8}
                    customHandle
                    onDragEnd={({ key, fromIndex, toIndex }) => {
                        if (fromIndex !== toIndex) editDraft((draft) => moveDraftPage(draft, key, toIndex));
                    }}
                />
            )}
            {progress && <ProgressBar {...progress} />}
            {pages.length > 1 && !progress && (
                <AppText variant="hint">{isFull ? PAGE_LIMIT_MESSAGE : 'Hold and drag a page to reorder.'}</AppText>
            )}
            {isChoosingSource && (
                <OptionSheet
                    title="Add page"
                    options={[
                        { label: 'Camera', icon: CameraIcon, onPress: onOpenCamera },
                        { label: 'Photo library', icon: MediaImageIcon, onPress: () => pickPhotos.mutate() },
                    ]}
                    onClose={() => setIsChoosingSource(false)}
                />
            )}
            {openIndex !== null && (
                <PageSheet pages={pages} index={openIndex} onMoved={setOpenIndex} onClose={() => setOpenIndex(null)} />
            )}
            {pageToRemove && (
                <ConfirmDialog
                    title={`Remove page ${pages.indexOf(pageToRemove) + 1}?`}
                    message="The details in the form stay as they are."
                    confirmLabel="Remove"
                    isDestructive
                    onConfirm={() => {
                        setRemovalIndex(null);
                        removePage(pageToRemove.id);
                    }}
                    onCancel={() => setRemovalIndex(null)}
                />
            )}
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    editor: { gap: 8 },
    addTile: {
        height: TILE_HEIGHT,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADII.control,
        borderWidth: 1,
        borderStyle: 'dashed',
        borderColor: colors.outline,
    },
}));
