import { View } from 'react-native';

import { SparksIcon } from '../../../assets/icons';
import { ProgressBar } from '../../../components/atoms/ProgressBar';
import { EmptyState } from '../../../components/molecules/EmptyState';
import { RADII } from '../../../theme/metrics';
import { createThemedStyles } from '../../../theme/theme';
import { PageImage } from '../../common/PageImage';
import type { PageProgress } from '../usePageProgress';
import { StepLayout, type StepProps } from './StepLayout';

/** Shown while the pages may still reveal the template and the person. */
export function ReadingStep({ progress, ...stepProps }: StepProps & { progress: PageProgress }) {
    const styles = useStyles();
    const page = stepProps.draft.pages.find(({ isRecognitionPending }) => isRecognitionPending);

    return (
        <StepLayout {...stepProps} stepNumber={4}>
            <EmptyState
                icon={page ? undefined : SparksIcon}
                illustration={
                    page && (
                        <PageImage
                            filePath={page.filePath}
                            variant="thumbnail"
                            label="The page being read"
                            contentFit="cover"
                            style={styles.page}
                        />
                    )
                }
                title={progress.label}
                message="This happens on your phone. Nothing is sent anywhere."
            >
                <View style={styles.progress}>
                    <ProgressBar {...progress} />
                </View>
            </EmptyState>
        </StepLayout>
    );
}

const useStyles = createThemedStyles((colors) => ({
    page: { width: 200, height: 140, borderRadius: RADII.card, backgroundColor: colors.surfaceVariant },
    progress: { width: 200, alignSelf: 'center' },
}));
