import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitContainer, Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { NavArrowLeftIcon, NavArrowRightIcon, XmarkIcon } from '../../assets/icons';
import { AppText } from '../../components/atoms/AppText';
import { IconButton } from '../../components/atoms/IconButton';
import { usePages } from '../../store/pages';
import { createThemedStyles, useColors } from '../../theme/theme';
import { PageImage } from '../common/PageImage';

/** Mounts, and so decrypts, only the current page and one on each side. */
const WINDOW_SIZE = 3;

interface PageViewerContainerProps {
    documentId: string;
    initialPageIndex: number;
    onClose(): void;
}

export function PageViewerContainer({ documentId, initialPageIndex, onClose }: PageViewerContainerProps) {
    const styles = useStyles();
    const { onViewer } = useColors();
    const insets = useSafeAreaInsets();
    const { data: pages = [] } = usePages(documentId);
    const galleryRef = useRef<GalleryRefType>(null);
    const [pageIndex, setPageIndex] = useState(initialPageIndex);
    const [gallerySize, setGallerySize] = useState({ width: 0, height: 0 });

    return (
        <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
            <StatusBar style="light" />
            <View style={styles.bar}>
                <IconButton icon={XmarkIcon} label="Close" color={onViewer} onPress={onClose} />
                <AppText variant="hint" color={onViewer} isCentered style={styles.hint}>
                    Pinch or double-tap to zoom
                </AppText>
            </View>
            <View style={styles.gallery} onLayout={(event) => setGallerySize(event.nativeEvent.layout)}>
                {pages.length > 0 && (
                    <Gallery
                        ref={galleryRef}
                        data={pages}
                        keyExtractor={(page) => page.id}
                        initialIndex={initialPageIndex}
                        windowSize={WINDOW_SIZE}
                        gap={16}
                        tapOnEdgeToItem={false}
                        onIndexChange={setPageIndex}
                        renderItem={(page, index) => (
                            <PageImage
                                filePath={page.filePath}
                                variant="image"
                                label={`Page ${index + 1}`}
                                isZoomable
                                style={[styles.page, fitContainer(page.width / page.height, gallerySize)]}
                            />
                        )}
                    />
                )}
            </View>
            <View style={styles.bar}>
                {pages.length > 1 && (
                    <>
                        <IconButton
                            icon={NavArrowLeftIcon}
                            label="Previous page"
                            color={onViewer}
                            isDisabled={pageIndex === 0}
                            onPress={() => galleryRef.current?.setIndex(pageIndex - 1)}
                        />
                        <AppText variant="label" color={onViewer} aria-live="polite">
                            {`Page ${pageIndex + 1} of ${pages.length}`}
                        </AppText>
                        <IconButton
                            icon={NavArrowRightIcon}
                            label="Next page"
                            color={onViewer}
                            isDisabled={pageIndex >= pages.length - 1}
                            onPress={() => galleryRef.current?.setIndex(pageIndex + 1)}
                        />
                    </>
                )}
            </View>
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    screen: { flex: 1, backgroundColor: colors.viewerBackground },
    bar: { minHeight: 56, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', padding: 4 },
    hint: { flex: 1, marginRight: 44 },
    gallery: { flex: 1 },
    page: { backgroundColor: colors.surfaceVariant },
}));
