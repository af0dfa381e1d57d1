import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/atoms/AppText';
import { ScreenLayout } from '../../../components/molecules/ScreenLayout';
import type { Draft } from '../../../domain/draft';
import { RADII, SCREEN_MARGIN } from '../../../theme/metrics';
import { createThemedStyles } from '../../../theme/theme';

const STEP_NUMBERS = [1, 2, 3, 4];

/** A step that is opened from the review form and returns to it. */
export type Substep = 'person' | 'template' | 'country' | 'camera';

export interface StepProps {
    draft: Draft;
    /** Undefined on the first step. */
    onBack?(): void;
    onClose(): void;
}

interface StepLayoutProps extends StepProps, Omit<ComponentProps<typeof ScreenLayout>, 'header'> {
    title?: string;
    question?: string;
    /** The position among the four steps of adding a document. Other flows show no step indicator. */
    stepNumber: number;
}

const TITLES = { add: 'Add document', scan: 'Add document', edit: 'Edit document', renew: 'Mark renewed' };

export function StepLayout({
    draft,
    onBack,
    onClose,
    title = TITLES[draft.mode],
    question,
    stepNumber,
    children,
    ...layoutProps
}: StepLayoutProps) {
    const styles = useStyles();

    return (
        <ScreenLayout header={{ title, onBack, onClose }} {...layoutProps}>
            {(draft.mode === 'add' || question) && (
                <View style={[styles.heading, layoutProps.isScrollable === false && styles.inset]}>
                    {draft.mode === 'add' && (
                        <View accessible role="img" aria-label={`Step ${stepNumber} of 4`} style={styles.steps}>
                            {STEP_NUMBERS.map((number) => (
                                <View key={number} style={[styles.step, number <= stepNumber && styles.reachedStep]} />
                            ))}
                        </View>
                    )}
                    {question && (
                        <AppText variant="title" role="heading" maxFontSizeMultiplier={1.4}>
                            {question}
                        </AppText>
                    )}
                </View>
            )}
            {children}
        </ScreenLayout>
    );
}

const useStyles = createThemedStyles((colors) => ({
    heading: { gap: 16 },
    inset: { padding: SCREEN_MARGIN, paddingBottom: 0 },
    steps: { flexDirection: 'row', gap: 6 },
    step: { flex: 1, height: 4, borderRadius: RADII.round, backgroundColor: colors.outline },
    reachedStep: { backgroundColor: colors.primary },
}));
