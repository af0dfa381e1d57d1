import { useWindowDimensions, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { Carousel, Pagination } from 'react-native-reanimated-carousel';

import { ExpandIcon } from '../../assets/icons';
import { Icon } from '../../components/atoms/Icon';
import { Tappable } from '../../components/atoms/Tappable';
import type { Page } from '../../domain/records';
import { RADII, SCREEN_MARGIN } from '../../theme/metrics';
import { createThemedStyles, useColors } from '../../theme/theme';
import { PageImage } from '../common/PageImage';

/** Keeps the status card on screen below a portrait page. */
const MAX_HEIGHT = 280;
const MIN_HEIGHT = 160;

/** Mounts, and so decrypts, only the current page and one on each side. */
const RENDER_WINDOW_SIZE = 2;

/** As a fraction of the page width. */
const RESTING_TOLERANCE = 0.02;

export function PageCarousel({ pages, onOpenPage }: { pages: Page[]; onOpenPage(pageIndex: number): void }) {
    const styles = useStyles();
    const colors = useColors();
    const progress = useSharedValue(0);
    const { width } = useWindowDimensions();
    const pageHeights = pages.map((page) => ((width - 2 * SCREEN_MARGIN) * page.height) / page.width);
    const height = Math.min(MAX_HEIGHT, Math.max(MIN_HEIGHT, ...pageHeights));
    const dotStyle = { width: pages.length > 8 ? 10 : 14, height: 6, borderRadius: 3 };

    // A press that ends a drag, or that stops a moving carousel, does not open the viewer.
    function handlePagePress(pageIndex: number) {
        if (Math.abs(progress.get() - pageIndex) < RESTING_TOLERANCE) onOpenPage(pageIndex);
    }

    return (
        <View style={styles.container}>
            <Carousel
                data={pages}
                keyExtractor={(page) => page.id}
                loop={false}
                scrollEnabled={pages.length > 1}
                // The default mode, `page`, returns to the old page after a slow drag of any length.
                snapMode="nearest"
                snapMomentum={0.2}
                overscrollEnabled={false}
                itemSize={width}
                renderWindowSize={RENDER_WINDOW_SIZE}
                progress={progress}
                style={{ width, height }}
                onConfigurePanGesture={(gesture) => gesture.activeOffsetX([-10, 10]).failOffsetY([-10, 10])}
                renderItem={({ item: page, index }) => (
                    <Tappable
                        aria-label={`Open page ${index + 1} of ${pages.length}`}
                        onPress={() => handlePagePress(index)}
                        style={styles.page}
                    >
                        <PageImage
                            filePath={page.filePath}
                            variant="image"
                            label={`Page ${index + 1}`}
                            style={styles.image}
                        />
                        <View style={styles.expandBadge}>
                            <Icon source={ExpandIcon} size={16} color={colors.onViewer} />
                        </View>
                    </Tappable>
                )}
            />
            {pages.length > 1 && (
                <Pagination
                    count={pages.length}
                    progress={progress}
                    containerStyle={styles.dots}
                    dotStyle={{ ...dotStyle, backgroundColor: colors.outline }}
                    activeDotStyle={{ ...dotStyle, backgroundColor: colors.primary }}
                />
            )}
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    container: { marginHorizontal: -SCREEN_MARGIN },
    page: {
        flex: 1,
        marginHorizontal: SCREEN_MARGIN,
        borderRadius: RADII.card,
        backgroundColor: colors.surfaceVariant,
    },
    image: { flex: 1 },
    expandBadge: {
        position: 'absolute',
        top: 8,
        right: 8,
        padding: 6,
        borderRadius: RADII.round,
        backgroundColor: colors.scrim,
    },
    dots: { alignSelf: 'center', gap: 6, marginTop: 10, marginBottom: -6 },
}));
