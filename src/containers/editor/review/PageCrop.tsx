import { View } from 'react-native';

import type { Frame } from '../../../domain/image';
import type { PageContent } from '../../../domain/records';
import { RADII } from '../../../theme/metrics';
import { createThemedStyles } from '../../../theme/theme';
import { PageImage } from '../../common/PageImage';

/** Limits the magnification of a short value. */
const MIN_ASPECT_RATIO = 5;

function formatPercent(length: number, totalLength: number): `${number}%` {
    return `${(100 * length) / totalLength}%`;
}

/** Shows the surroundings of `frame` by clipping the decrypted page, so no cropped copy is written to disk. */
export function PageCrop({ page, frame, label }: { page: PageContent; frame: Frame; label: string }) {
    const styles = useStyles();
    const margin = Math.max(frame.height * 0.5, frame.width * 0.025, 8);
    const height = frame.height + 2 * margin;
    const width = Math.min(Math.max(frame.width + 2 * margin, height * MIN_ASPECT_RATIO), page.width);
    const left = Math.min(Math.max(frame.left + (frame.width - width) / 2, 0), page.width - width);

    return (
        <View style={[styles.crop, { aspectRatio: width / height }]}>
            <PageImage
                filePath={page.filePath}
                variant="image"
                label={`${label} on the page`}
                style={{
                    position: 'absolute',
                    left: formatPercent(-left, width),
                    top: formatPercent(margin - frame.top, height),
                    width: formatPercent(page.width, width),
                    height: formatPercent(page.height, height),
                }}
            />
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    crop: {
        marginTop: 4,
        overflow: 'hidden',
        borderWidth: 1,
        borderColor: colors.outline,
        borderRadius: RADII.control,
        backgroundColor: colors.surfaceVariant,
    },
}));
