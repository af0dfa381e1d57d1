import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../../theme/theme';
import { AppText } from '../atoms/AppText';
import type { IconSource } from '../atoms/Icon';
import { IconBadge } from '../atoms/IconBadge';

interface StepIntroProps {
    /** Give `illustration` or `icon`. */
    illustration?: ReactNode;
    icon?: IconSource;
    title: string;
    message: string;
}

/** The picture, title and explanation at the top of one step of a flow. */
export function StepIntro({ illustration, icon, title, message }: StepIntroProps) {
    const colors = useColors();

    return (
        <View style={styles.intro}>
            {icon ? <IconBadge icon={icon} shape="disc" size={56} /> : illustration}
            <AppText variant="title" role="heading" isCentered>
                {title}
            </AppText>
            <AppText color={colors.textSecondary} isCentered>
                {message}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    intro: { alignItems: 'center', gap: 8, paddingTop: 4 },
});
